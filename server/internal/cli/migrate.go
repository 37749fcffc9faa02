package cli

import (
	"github.com/spf13/cobra"

	"gabayhalal/server/internal/config"
	"gabayhalal/server/internal/store"
)

func newMigrateCommand(environment Environment) *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Create or update the database schema",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			settings, err := config.Load(environment.Variables)
			if err != nil {
				return err
			}
			version, err := store.Migrate(command.Context(), settings.DatabaseURL)
			if err != nil {
				return err
			}
			printer{environment.Stdout}.printLine("The database schema is at version %d.", version)
			return nil
		},
	}
}
