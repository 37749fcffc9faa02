package cli

import (
	"log/slog"
	"net"
	"strconv"

	"github.com/spf13/cobra"

	"gabayhalal/server/internal/httpapi"
)

func newServeCommand(environment Environment) *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Serve the API until SIGINT or SIGTERM",
		Args:  cobra.NoArgs,
		// The server also starts while the database is unreachable, so it does not use withSession.
		RunE: func(command *cobra.Command, _ []string) error {
			settings, database, err := environment.openStore()
			if err != nil {
				return err
			}
			defer database.Close()
			server, err := httpapi.NewServer(httpapi.Options{
				Snapshots:           database,
				Submissions:         database,
				SubmissionRateLimit: settings.SubmissionRateLimit,
				TrustedProxies:      settings.TrustedProxies,
				Logger:              slog.New(slog.NewJSONHandler(environment.Stderr, nil)),
				Now:                 environment.Now,
			})
			if err != nil {
				return err
			}
			listener, err := net.Listen("tcp", net.JoinHostPort(settings.Host, strconv.Itoa(int(settings.Port))))
			if err != nil {
				return err
			}
			return server.Serve(command.Context(), listener)
		},
	}
}
