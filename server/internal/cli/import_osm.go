package cli

import (
	"context"
	"errors"
	"maps"
	"slices"
	"strings"

	"github.com/spf13/cobra"

	"gabayhalal/server/internal/directory"
	"gabayhalal/server/internal/importer"
	"gabayhalal/server/internal/importer/diagnostic"
	"gabayhalal/server/internal/importer/osm"
	"gabayhalal/server/internal/store"
)

func newImportOSMCommand(environment Environment) *cobra.Command {
	var isDryRun bool
	command := &cobra.Command{
		Use:   "osm FILE",
		Short: "Add and update places from Overpass JSON or overpass-turbo GeoJSON",
		Args:  cobra.ExactArgs(1),
		RunE: environment.withSession(func(ctx context.Context, session *session, arguments []string) error {
			return importOSM(ctx, session, arguments[0], isDryRun)
		}),
	}
	command.Flags().BoolVar(&isDryRun, "dry-run", false, dryRunUsage)
	return command
}

func importOSM(ctx context.Context, session *session, path string, isDryRun bool) error {
	if session.config.BoundariesDirectory == "" {
		return errors.New("BOUNDARIES_DIRECTORY is not set; docs/editors-guide.md says where to get the city polygons")
	}
	extract, boundaries, err := readWithBoundaries(session, func() (*osm.Extract, error) { return osm.Read(path) })
	if err != nil {
		return err
	}

	var plan osm.Plan
	err = session.store.RunTransaction(ctx, func(transaction *store.Transaction) error {
		stored, err := transaction.ListPlaces(ctx)
		if err != nil {
			return err
		}
		sources, err := transaction.ListOSMSources(ctx)
		if err != nil {
			return err
		}
		var diagnostics diagnostic.List
		progress := session.stderr.startProgress("Checking elements", len(extract.Elements))
		options := osm.Options{Boundaries: boundaries, Today: directory.GetManilaDate(session.now), Advance: progress.advance}
		plan = osm.PlanImport(extract, stored, sources, options, &diagnostics)
		progress.finish()
		if err := reportDiagnostics(session, &diagnostics); err != nil || isDryRun {
			return err
		}
		defer session.stderr.startProgress("Saving", unknownTotal).finish()
		if _, err := transaction.SavePlaces(ctx, plan.ListPlaces()); err != nil {
			return err
		}
		return transaction.SaveOSMSources(ctx, plan.Sources)
	})
	if err != nil {
		return err
	}
	printSkippedElements(session.stdout, plan.Skipped, isDryRun)
	printMissingPlaces(session.stdout, plan.Missing)
	printPlacePlan(session.stdout, plan.Plan, isDryRun)
	if slices.ContainsFunc(plan.Changes, func(change importer.Change) bool { return change.Place.Status == directory.StatusDraft }) {
		session.stdout.printLine("Halal claims are drafts until approved; see `gabay places list --status draft`.")
	}
	printEditOutcome(session.stdout, len(plan.Changes), isDryRun)
	return nil
}

// printSkippedElements prints a count for each reason, and the elements in a dry run.
func printSkippedElements(output printer, skipped map[osm.SkipReason][]osm.Element, isDryRun bool) {
	for _, reason := range slices.Sorted(maps.Keys(skipped)) {
		output.printLine("Skipped %d: %s", len(skipped[reason]), reason)
		if isDryRun {
			for _, element := range skipped[reason] {
				output.printLine("    %s", strings.TrimSpace(element.PlaceID+"  "+element.Tags["name"]))
			}
		}
	}
}

func printMissingPlaces(output printer, places []directory.Place) {
	if len(places) > 0 {
		output.printLine("The file no longer has %s, kept until `gabay places remove`:", formatCount(len(places), "imported place"))
	}
	for _, place := range places {
		output.printLine("    %s  %s", place.ID, place.Name)
	}
}
