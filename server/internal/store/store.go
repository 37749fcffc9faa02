// Package store reads and writes PostgreSQL. No other package uses GORM.
package store

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

const (
	connectTimeout = 5 * time.Second
	// poolSize has room to spare: a server runs one insert and one poll at a time.
	poolSize = 4
)

// ErrNotFound is wrapped by the errors of methods that get one absent row.
var ErrNotFound = errors.New("not found")

// Store is a connection pool.
type Store struct {
	db   *gorm.DB
	pool *sql.DB
}

// Transaction has the read methods of Store, and the methods that write the
// working tables.
type Transaction struct {
	Store
	connection *sql.Conn
}

// Open returns a connection pool that connects on first use.
func Open(databaseURL string) (*Store, error) {
	pool, err := openPool(databaseURL)
	if err != nil {
		return nil, err
	}
	// With fewer idle than open connections, the pool reconnects constantly under load.
	pool.SetMaxOpenConns(poolSize)
	pool.SetMaxIdleConns(poolSize)
	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		// GORM's logger prints statement parameters, which include e-mail addresses.
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
		DisableAutomaticPing:   true,
	})
	if err != nil {
		return nil, err
	}
	return &Store{db: db, pool: pool}, nil
}

func openPool(databaseURL string) (*sql.DB, error) {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("DATABASE_URL: %w", err)
	}
	if config.ConnectTimeout == 0 {
		config.ConnectTimeout = connectTimeout
	}
	return stdlib.OpenDB(*config, stdlib.OptionAfterConnect(scanTimestampsInUTC)), nil
}

// scanTimestampsInUTC keeps the host's time zone out of snapshots and output.
func scanTimestampsInUTC(_ context.Context, connection *pgx.Conn) error {
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	return nil
}

// Close closes every connection.
func (store *Store) Close() error {
	return store.pool.Close()
}

// RunTransaction calls edit in a transaction, and commits if it returns nil.
// It first waits for other writers of the working tables and then blocks them,
// so what edit reads stays current. It blocks no reader and no new submission.
func (store *Store) RunTransaction(ctx context.Context, edit func(transaction *Transaction) error) error {
	return store.db.WithContext(ctx).Connection(func(session *gorm.DB) error {
		connection := session.Statement.ConnPool.(*sql.Conn)
		return session.Session(&gorm.Session{NewDB: true}).Transaction(func(db *gorm.DB) error {
			if err := db.Exec("LOCK TABLE places, iqamah_times IN SHARE ROW EXCLUSIVE MODE").Error; err != nil {
				return err
			}
			return edit(&Transaction{Store: Store{db: db}, connection: connection})
		})
	})
}

// copyRows inserts rowCount rows into table with COPY, which GORM lacks.
func (transaction *Transaction) copyRows(
	ctx context.Context, table string, columns []string, rowCount int, getValues func(index int) []any,
) error {
	rows := pgx.CopyFromSlice(rowCount, func(index int) ([]any, error) { return getValues(index), nil })
	return transaction.connection.Raw(func(driverConnection any) error {
		_, err := driverConnection.(*stdlib.Conn).Conn().CopyFrom(ctx, pgx.Identifier{table}, columns, rows)
		return err
	})
}

// scanRows runs query and calls scan for each row. For a whole table it is
// several times faster than GORM's reflection.
func scanRows[T any](query *gorm.DB, scan func(rows *sql.Rows, value *T) error) ([]T, error) {
	rows, err := query.Rows()
	if err != nil {
		return nil, err
	}
	defer rows.Close()
	values := []T{}
	for rows.Next() {
		values = append(values, *new(T))
		if err := scan(rows, &values[len(values)-1]); err != nil {
			return nil, err
		}
	}
	return values, rows.Err()
}

// toNullable returns nil, which is stored as NULL, for an empty text.
func toNullable(text string) any {
	if text == "" {
		return nil
	}
	return text
}
