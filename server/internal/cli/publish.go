package cli

import (
	"context"
	"fmt"
	"strconv"
	"time"

	"github.com/spf13/cobra"

	"gabayhalal/server/internal/publish"
)

const dryRunUsage = "list every change and write nothing"

func newPublishCommand(environment Environment) *cobra.Command {
	var options publish.Options
	command := &cobra.Command{
		Use:   "publish",
		Short: "Validate the live places and publish them as the next version",
		Args:  cobra.NoArgs,
		RunE: environment.withSession(func(ctx context.Context, session *session, _ []string) error {
			options.Now = session.now
			progress := session.stderr.startProgress("Publishing", unknownTotal)
			result, err := publish.Publish(ctx, session.store, options)
			progress.finish()
			printPublishResult(session, result, options, err)
			return err
		}),
	}
	command.Flags().BoolVar(&options.IsDryRun, "dry-run", false, dryRunUsage)
	command.Flags().BoolVar(&options.AllowRemovals, "allow-removals", false, "permit removing over 10% of the published places")
	command.Flags().IntVar(&options.MinVersion, "min-version", 0, "lowest number for the new version, for use after restoring a backup")
	return command
}

func newRollbackCommand(environment Environment) *cobra.Command {
	var options publish.Options
	command := &cobra.Command{
		Use:   "rollback VERSION",
		Short: "Republish an earlier version under a new number",
		Args:  cobra.ExactArgs(1),
		RunE: environment.withSession(func(ctx context.Context, session *session, arguments []string) error {
			version, err := strconv.Atoi(arguments[0])
			if err != nil {
				return fmt.Errorf("VERSION %q is not an integer; see `gabay versions`", arguments[0])
			}
			options.Now = session.now
			progress := session.stderr.startProgress("Rolling back", unknownTotal)
			result, err := publish.Rollback(ctx, session.store, version, options)
			progress.finish()
			printPublishResult(session, result, options, err)
			if err == nil && !options.IsDryRun && !result.IsUnchanged {
				session.stdout.printLine("The working tables did not change. Correct them before the next `gabay publish`.")
			}
			return err
		}),
	}
	command.Flags().BoolVar(&options.IsDryRun, "dry-run", false, dryRunUsage)
	return command
}

func newVersionsCommand(environment Environment) *cobra.Command {
	var isJSON bool
	command := &cobra.Command{
		Use:   "versions",
		Short: "List the published versions, newest first",
		Args:  cobra.NoArgs,
		RunE: environment.withSession(func(ctx context.Context, session *session, _ []string) error {
			versions, err := session.store.ListVersions(ctx)
			if err != nil {
				return err
			}
			if isJSON {
				return session.stdout.printJSON(versions)
			}
			rows := [][]string{{"VERSION", "PUBLISHED", "PLACES", "NOTE"}}
			for _, version := range versions {
				note := ""
				if version.RestoredVersion != nil {
					note = fmt.Sprintf("rollback to version %d", *version.RestoredVersion)
				}
				rows = append(rows, []string{
					strconv.Itoa(version.Version), version.PublishedAt.Format(time.RFC3339), strconv.Itoa(version.PlaceCount), note,
				})
			}
			session.stdout.printTable(rows)
			return nil
		}),
	}
	command.Flags().BoolVar(&isJSON, "json", false, "print a JSON array")
	return command
}
