package cli

import (
	"context"
	"errors"
	"time"

	"github.com/spf13/cobra"

	"gabayhalal/server/internal/directory"
	"gabayhalal/server/internal/importer/diagnostic"
	"gabayhalal/server/internal/importer/timetable"
	"gabayhalal/server/internal/store"
)

func newImportIqamahCommand(environment Environment) *cobra.Command {
	var flags sheetFlags
	var options timetable.Options
	command := &cobra.Command{
		Use:   "iqamah FILE",
		Short: "Add and update iqamah times from rules or from a mosque's calendar, all or nothing",
		Args:  cobra.ExactArgs(1),
		RunE: environment.withSession(func(ctx context.Context, session *session, arguments []string) error {
			options.DateOrder = flags.dateOrder
			return importIqamah(ctx, session, arguments[0], flags, options)
		}),
	}
	flags.addTo(command)
	command.Flags().StringVar(&options.PlaceID, "place", "", "the `ID` of the mosque whose calendar the file is")
	command.Flags().BoolVar(&options.Replace, "replace", false, "delete the other times of each mosque in the file")
	command.Flags().Func("month", "the `YYYY-MM` of the first row, for a calendar whose dates have no year", func(text string) error {
		options.Month = text
		if _, err := time.Parse("2006-01", text); err != nil {
			return errors.New("expected YYYY-MM")
		}
		return nil
	})
	return command
}

func importIqamah(ctx context.Context, session *session, path string, flags sheetFlags, options timetable.Options) error {
	var diagnostics diagnostic.List
	progress := session.stderr.startProgress("Reading", unknownTotal)
	sheet, err := timetable.Read(path, flags.sheetName, &diagnostics)
	progress.finish()
	if err != nil {
		return err
	}

	var changes []timetable.Change
	err = session.store.RunTransaction(ctx, func(transaction *store.Transaction) error {
		places, err := transaction.ListPlaces(ctx)
		if err != nil {
			return err
		}
		stored, err := transaction.ListIqamahTimes(ctx)
		if err != nil {
			return err
		}
		progress := session.stderr.startProgress("Checking rows", unknownTotal)
		changes = timetable.PlanImport(sheet, places, stored, options, &diagnostics)
		progress.finish()
		if err := reportDiagnostics(session, &diagnostics); err != nil || flags.isDryRun {
			return err
		}
		defer session.stderr.startProgress("Saving", unknownTotal).finish()
		var placeIDs []string
		var rules []directory.IqamahTime
		for _, change := range changes {
			placeIDs, rules = append(placeIDs, change.Place.ID), append(rules, change.Rules...)
		}
		return transaction.ReplaceIqamahTimes(ctx, placeIDs, rules)
	})
	if err != nil {
		return err
	}
	printTimetableChanges(session.stdout, changes, flags.isDryRun)
	printEditOutcome(session.stdout, len(changes), flags.isDryRun)
	return nil
}

func printTimetableChanges(output printer, changes []timetable.Change, isDryRun bool) {
	addedCount, removedCount := 0, 0
	for _, change := range changes {
		addedCount += len(change.Diff.Added)
		removedCount += len(change.Diff.Removed)
		if isDryRun {
			output.printLine("~ %s  %s", change.Place.ID, change.Place.Name)
			output.printIqamahDiff(change.Diff)
		}
	}
	output.printLine("%s added and %d removed, at %s.", formatCount(addedCount, "rule"), removedCount, formatCount(len(changes), "mosque"))
}
