// Package storetest gives each test its own database on a real PostgreSQL server.
package storetest

import (
	"cmp"
	"context"
	"crypto/rand"
	"flag"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"gabayhalal/server/internal/directory"
	"gabayhalal/server/internal/store"
)

const defaultServerURL = "postgres://postgres@127.0.0.1:5432/postgres?sslmode=disable"

// Database is a temporary database.
type Database struct {
	*store.Store
	URL string
}

// LimitParallelism keeps a machine with many cores within PostgreSQL's default
// max_connections. Call it in TestMain; the -parallel flag still overrides it.
func LimitParallelism() {
	if err := flag.Set("test.parallel", "4"); err != nil {
		panic(err)
	}
}

// CreateDatabase creates an empty database on the server at TEST_DATABASE_URL.
// It returns the database's URL and a function that drops it.
func CreateDatabase(ctx context.Context) (databaseURL string, drop func() error, err error) {
	serverURL := cmp.Or(os.Getenv("TEST_DATABASE_URL"), defaultServerURL)
	parsedURL, err := url.Parse(serverURL)
	if err != nil {
		return "", nil, err
	}
	name := "gabay_test_" + strings.ToLower(rand.Text())
	if err := executeStatement(ctx, serverURL, "CREATE DATABASE "+name+" TEMPLATE template0 ENCODING 'UTF8'"); err != nil {
		return "", nil, err
	}
	parsedURL.Path = "/" + name
	return parsedURL.String(), func() error {
		return executeStatement(context.WithoutCancel(ctx), serverURL, "DROP DATABASE "+name+" WITH (FORCE)")
	}, nil
}

// NewEmptyDatabase returns a database without tables, which is dropped after the test.
func NewEmptyDatabase(t testing.TB) *Database {
	t.Helper()
	databaseURL, drop, err := CreateDatabase(t.Context())
	require.NoError(t, err, "the tests need a PostgreSQL server at TEST_DATABASE_URL (default %s)", defaultServerURL)
	t.Cleanup(func() { require.NoError(t, drop()) })
	pool, err := store.Open(databaseURL)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, pool.Close()) })
	return &Database{Store: pool, URL: databaseURL}
}

// NewDatabase returns a migrated database, which is dropped after the test.
func NewDatabase(t testing.TB) *Database {
	t.Helper()
	database := NewEmptyDatabase(t)
	_, err := store.Migrate(t.Context(), database.URL)
	require.NoError(t, err)
	return database
}

// SeedPlaces inserts or updates places.
func (database *Database) SeedPlaces(t testing.TB, places ...directory.Place) {
	t.Helper()
	require.NoError(t, database.RunTransaction(t.Context(), func(transaction *store.Transaction) error {
		_, err := transaction.SavePlaces(t.Context(), places)
		return err
	}))
}

// SeedIqamahTimes inserts rows.
func (database *Database) SeedIqamahTimes(t testing.TB, rows ...directory.IqamahTime) {
	t.Helper()
	require.NoError(t, database.RunTransaction(t.Context(), func(transaction *store.Transaction) error {
		return transaction.ReplaceIqamahTimes(t.Context(), nil, rows)
	}))
}

// RequirePlace returns the place with id, or fails the test.
func (database *Database) RequirePlace(t testing.TB, id string) directory.Place {
	t.Helper()
	place, err := database.GetPlace(t.Context(), id)
	require.NoError(t, err)
	return place
}

// Execute runs statement as an editor would in a database console.
func (database *Database) Execute(t testing.TB, statement string) error {
	return executeStatement(t.Context(), database.URL, statement)
}

// QueryColumn returns the only column of the rows that query selects.
func QueryColumn[T any](t testing.TB, database *Database, query string) []T {
	t.Helper()
	connection, err := pgx.Connect(t.Context(), database.URL)
	require.NoError(t, err)
	defer connection.Close(t.Context())
	rows, err := connection.Query(t.Context(), query)
	require.NoError(t, err)
	values, err := pgx.CollectRows(rows, pgx.RowTo[T])
	require.NoError(t, err)
	return values
}

func executeStatement(ctx context.Context, databaseURL, statement string) error {
	connection, err := pgx.Connect(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, statement)
	return err
}
