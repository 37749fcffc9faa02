package cli

import (
	"fmt"

	"github.com/spf13/cobra"
	"golang.org/x/sync/errgroup"

	"gabayhalal/server/internal/boundary"
	"gabayhalal/server/internal/importer"
	"gabayhalal/server/internal/importer/diagnostic"
	"gabayhalal/server/internal/importer/table"
)

// sheetFlags are the flags of every spreadsheet import.
type sheetFlags struct {
	isDryRun  bool
	sheetName string
	dateOrder table.DateOrder
}

func (flags *sheetFlags) addTo(command *cobra.Command) {
	command.Flags().BoolVar(&flags.isDryRun, "dry-run", false, dryRunUsage)
	command.Flags().StringVar(&flags.sheetName, "sheet", "", "the worksheet to read, when several hold a table")
	command.Flags().Func("date-format", "the `order` of a date such as 01/02/2027: dmy or mdy", func(text string) (err error) {
		flags.dateOrder, err = table.ParseDateOrder(text)
		return err
	})
}

// readWithBoundaries calls read while it loads the boundaries, which are nil
// when BOUNDARIES_DIRECTORY is not set.
func readWithBoundaries[T any](session *session, read func() (T, error)) (content T, boundaries *boundary.Index, err error) {
	defer session.stderr.startProgress("Reading", unknownTotal).finish()
	var group errgroup.Group
	if directory := session.config.BoundariesDirectory; directory != "" {
		group.Go(func() (err error) {
			boundaries, err = boundary.Load(directory)
			return err
		})
	}
	group.Go(func() (err error) {
		content, err = read()
		return err
	})
	err = group.Wait()
	return content, boundaries, err
}

// reportDiagnostics prints every warning and error, and fails if there is an error.
func reportDiagnostics(session *session, diagnostics *diagnostic.List) error {
	diagnostics.Sort()
	for _, warning := range diagnostics.Warnings {
		session.stderr.printLine("Warning: %s", warning)
	}
	for _, entry := range diagnostics.Errors {
		session.stderr.printLine("Error: %s", entry)
	}
	if len(diagnostics.Errors) > 0 {
		return fmt.Errorf("the file has %s; nothing was imported", formatCount(len(diagnostics.Errors), "error"))
	}
	return nil
}

// printPlacePlan lists the changes in a dry run, and always prints their counts.
func printPlacePlan(output printer, plan importer.Plan, isDryRun bool) {
	addedCount := 0
	for _, change := range plan.Changes {
		place := change.Place
		if change.IsNew {
			addedCount++
		}
		switch {
		case !isDryRun:
		case change.IsNew:
			output.printLine("+ %s  %s (%s, %s, %s)", place.ID, place.Name, place.Category, place.Province, place.Status)
		default:
			output.printLine("~ %s  %s", place.ID, place.Name)
			output.printFieldChanges(change.Fields)
		}
	}
	output.printLine("%d added, %d changed, %d unchanged.", addedCount, len(plan.Changes)-addedCount, plan.UnchangedCount)
}

func printEditOutcome(output printer, changeCount int, isDryRun bool) {
	switch {
	case isDryRun:
		output.printLine("Dry run: nothing was written.")
	case changeCount == 0:
		output.printLine("No changes.")
	default:
		output.printLine("%s", publishHint)
	}
}
