package cli

import (
	"context"

	"github.com/spf13/cobra"

	"gabayhalal/server/internal/directory"
	"gabayhalal/server/internal/importer"
	"gabayhalal/server/internal/importer/diagnostic"
	"gabayhalal/server/internal/importer/placesheet"
	"gabayhalal/server/internal/importer/table"
	"gabayhalal/server/internal/store"
)

func newImportPlacesCommand(environment Environment) *cobra.Command {
	var flags sheetFlags
	command := &cobra.Command{
		Use:   "places FILE",
		Short: "Add and update places from a CSV or XLSX file, all or nothing",
		Args:  cobra.ExactArgs(1),
		RunE: environment.withSession(func(ctx context.Context, session *session, arguments []string) error {
			return importPlaces(ctx, session, arguments[0], flags)
		}),
	}
	flags.addTo(command)
	return command
}

func importPlaces(ctx context.Context, session *session, path string, flags sheetFlags) error {
	var diagnostics diagnostic.List
	sheet, boundaries, err := readWithBoundaries(session, func() (*table.Table, error) {
		return placesheet.Read(path, flags.sheetName, &diagnostics)
	})
	if err != nil {
		return err
	}

	var plan importer.Plan
	err = session.store.RunTransaction(ctx, func(transaction *store.Transaction) error {
		stored, err := transaction.ListPlaces(ctx)
		if err != nil {
			return err
		}
		progress := session.stderr.startProgress("Checking rows", len(sheet.Rows))
		plan = placesheet.PlanImport(sheet, stored, placesheet.Options{
			Boundaries: boundaries,
			DateOrder:  flags.dateOrder,
			Today:      directory.GetManilaDate(session.now),
			Advance:    progress.advance,
		}, &diagnostics)
		progress.finish()
		if err := reportDiagnostics(session, &diagnostics); err != nil || flags.isDryRun {
			return err
		}
		defer session.stderr.startProgress("Saving", unknownTotal).finish()
		_, err = transaction.SavePlaces(ctx, plan.ListPlaces())
		return err
	})
	if err != nil {
		return err
	}
	printPlacePlan(session.stdout, plan, flags.isDryRun)
	printEditOutcome(session.stdout, len(plan.Changes), flags.isDryRun)
	return nil
}
