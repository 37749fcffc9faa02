// Package cli implements the gabay command.
package cli

import (
	"context"
	"fmt"
	"io"
	"time"

	"github.com/spf13/cobra"

	"gabayhalal/server/internal/config"
	"gabayhalal/server/internal/store"
)

// Environment is everything that the commands take from the process.
type Environment struct {
	Variables map[string]string
	Stdout    io.Writer
	Stderr    io.Writer
	Now       func() time.Time
}

// session is what a command needs while it runs.
type session struct {
	config config.Config
	store  *store.Store
	// stdout receives results, and stderr warnings and progress.
	stdout printer
	stderr printer
	now    time.Time
}

// Run executes the command that arguments name and returns its exit code.
func Run(ctx context.Context, arguments []string, environment Environment) int {
	root := newGroupCommand("gabay", "Serve and edit the Gabay Halal directory")
	root.SilenceErrors = true
	root.SilenceUsage = true
	root.CompletionOptions.HiddenDefaultCmd = true
	root.SetArgs(arguments)
	root.SetOut(environment.Stdout)
	root.SetErr(environment.Stderr)

	places := newPlacesCommand(environment)
	root.AddCommand(
		newMigrateCommand(environment),
		newServeCommand(environment),
		places,
		newSubmissionsCommand(environment),
		newPublishCommand(environment),
		newVersionsCommand(environment),
		newRollbackCommand(environment),
	)
	addEditorCommands(environment, root, places)

	if err := root.ExecuteContext(ctx); err != nil {
		printer{environment.Stderr}.printError(err)
		return 1
	}
	return 0
}

// newGroupCommand returns a parent command that fails on an unknown subcommand.
func newGroupCommand(name, description string) *cobra.Command {
	return &cobra.Command{
		Use:   name,
		Short: description,
		Args:  cobra.ArbitraryArgs,
		RunE: func(command *cobra.Command, arguments []string) error {
			if len(arguments) > 0 {
				return fmt.Errorf("unknown command %q; see `%s --help`", arguments[0], command.CommandPath())
			}
			return command.Help()
		},
	}
}

// withSession returns a RunE function that calls run with an open, migrated database.
func (environment Environment) withSession(
	run func(ctx context.Context, session *session, arguments []string) error,
) func(*cobra.Command, []string) error {
	return func(command *cobra.Command, arguments []string) error {
		settings, database, err := environment.openStore()
		if err != nil {
			return err
		}
		defer database.Close()
		if err := database.CheckSchema(command.Context()); err != nil {
			return err
		}
		return run(command.Context(), &session{
			config: settings,
			store:  database,
			stdout: printer{environment.Stdout},
			stderr: printer{environment.Stderr},
			now:    environment.Now(),
		}, arguments)
	}
}

func (environment Environment) openStore() (config.Config, *store.Store, error) {
	settings, err := config.Load(environment.Variables)
	if err != nil {
		return settings, nil, err
	}
	database, err := store.Open(settings.DatabaseURL)
	return settings, database, err
}
