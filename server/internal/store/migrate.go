package store

import (
	"context"
	"errors"
	"fmt"
	"io/fs"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"

	"gabayhalal/server/api"
	"gabayhalal/server/migrations"
)

// Migrate applies the pending migrations and returns the schema version.
func Migrate(ctx context.Context, databaseURL string) (uint, error) {
	pool, err := openPool(databaseURL)
	if err != nil {
		return 0, err
	}
	defer pool.Close()
	driver, err := migratepgx.WithInstance(pool, &migratepgx.Config{})
	if err != nil {
		return 0, err
	}
	defer driver.Close()
	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return 0, err
	}
	migrator, err := migrate.NewWithInstance("iofs", source, "pgx", driver)
	if err != nil {
		return 0, err
	}
	if err := migrator.Up(); err != nil && !errors.Is(err, migrate.ErrNoChange) {
		return 0, err
	}
	_, err = pool.ExecContext(ctx,
		"INSERT INTO provinces SELECT unnest($1::text[]) ON CONFLICT DO NOTHING", api.ListEnum[string]("Province"))
	if err != nil {
		return 0, err
	}
	version, _, err := migrator.Version()
	return version, err
}

// CheckSchema returns an error unless every embedded migration is applied.
func (store *Store) CheckSchema(ctx context.Context) error {
	db := store.db.WithContext(ctx)
	var hasMigrationTable bool
	if err := db.Raw("SELECT to_regclass('schema_migrations') IS NOT NULL").Scan(&hasMigrationTable).Error; err != nil {
		return err
	}
	var version int
	if hasMigrationTable {
		if err := db.Raw("SELECT version FROM schema_migrations WHERE NOT dirty").Scan(&version).Error; err != nil {
			return err
		}
	}
	// Migrations are numbered from 1 without gaps.
	fileNames, err := fs.Glob(migrations.Files, "*.up.sql")
	if err != nil {
		return err
	}
	if version < len(fileNames) {
		return fmt.Errorf("the database schema is at version %d of %d; run `gabay migrate`", version, len(fileNames))
	}
	return nil
}
