package cli

import (
	"math"

	"gabayhalal/server/internal/directory"
	"gabayhalal/server/internal/publish"
	"gabayhalal/server/internal/snapshot"
)

// maxListedChanges limits each kind of change outside a dry run.
const maxListedChanges = 50

// printPublishResult prints the changes also when err refused them.
func printPublishResult(session *session, result publish.Result, options publish.Options, err error) {
	if result.Diff != nil && !result.Diff.IsEmpty() {
		limit := maxListedChanges
		if options.IsDryRun {
			limit = math.MaxInt
		}
		printSnapshotDiff(session.stdout, result.Diff, limit)
	}
	session.stderr.printWarnings(result.Warnings)

	version, placeCount := result.Version.Version, formatCount(result.Version.PlaceCount, "place")
	switch {
	case err != nil:
	case result.IsUnchanged:
		session.stdout.printLine("No changes. Version %d is still the latest.", version)
	case options.IsDryRun:
		session.stdout.printLine("Dry run: version %d would have %s. Nothing was published.", version, placeCount)
	default:
		session.stdout.printLine("Published version %d with %s.", version, placeCount)
	}
}

func printSnapshotDiff(output printer, diff *snapshot.Diff, limit int) {
	printLimited(output, diff.Added, limit, func(place *directory.Place) {
		output.printLine("+ %s  %s", place.ID, place.Name)
	})
	printLimited(output, diff.Changed, limit, func(change snapshot.PlaceChange) {
		output.printLine("~ %s  %s", change.Place.ID, change.Place.Name)
		output.printFieldChanges(change.Fields)
		output.printIqamahDiff(change.Iqamah)
	})
	printLimited(output, diff.Merged, limit, func(merge snapshot.Merge) {
		output.printLine("> %s  %s, merged into %s", merge.Place.ID, merge.Place.Name, merge.KeptID)
	})
	printLimited(output, diff.Removed, limit, func(place *directory.Place) {
		output.printLine("- %s  %s", place.ID, place.Name)
	})
	output.printLine("%d added, %d changed, %d merged, %d removed.",
		len(diff.Added), len(diff.Changed), len(diff.Merged), len(diff.Removed))
}

func printLimited[T any](output printer, items []T, limit int, printItem func(T)) {
	for _, item := range items[:min(len(items), limit)] {
		printItem(item)
	}
	if len(items) > limit {
		output.printLine("  ... and %d more", len(items)-limit)
	}
}
