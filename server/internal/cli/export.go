package cli

import (
	"context"
	"slices"

	"github.com/spf13/cobra"

	"gabayhalal/server/api"
	"gabayhalal/server/internal/directory"
	"gabayhalal/server/internal/importer/placesheet"
	"gabayhalal/server/internal/importer/table"
	"gabayhalal/server/internal/importer/timetable"
)

func newExportPlacesCommand(environment Environment) *cobra.Command {
	return &cobra.Command{
		Use:   "places FILE",
		Short: "Write the live and draft places to a CSV or XLSX file",
		Args:  cobra.ExactArgs(1),
		RunE: environment.withSession(func(ctx context.Context, session *session, arguments []string) error {
			places, err := session.store.ListPlaces(ctx, directory.StatusLive, directory.StatusDraft)
			if err != nil {
				return err
			}
			return exportRecords(session, arguments[0], placesheet.FormatRecords(places), "place")
		}),
	}
}

func newExportIqamahCommand(environment Environment) *cobra.Command {
	return &cobra.Command{
		Use:   "iqamah FILE",
		Short: "Write the iqamah rules of the live and draft mosques to a CSV or XLSX file",
		Args:  cobra.ExactArgs(1),
		RunE: environment.withSession(func(ctx context.Context, session *session, arguments []string) error {
			places, err := session.store.ListPlaces(ctx, directory.StatusLive, directory.StatusDraft)
			if err != nil {
				return err
			}
			rules, err := session.store.ListIqamahTimes(ctx)
			if err != nil {
				return err
			}
			placesByID := directory.IndexPlaces(places)
			rules = slices.DeleteFunc(rules, func(rule directory.IqamahTime) bool {
				place := placesByID[rule.PlaceID]
				return place == nil || place.Category != api.CategoryMosque
			})
			return exportRecords(session, arguments[0], timetable.FormatRecords(rules), "rule")
		}),
	}
}

func exportRecords(session *session, path string, records [][]string, noun string) error {
	progress := session.stderr.startProgress("Writing", unknownTotal)
	err := table.Write(path, records)
	progress.finish()
	if err != nil {
		return err
	}
	session.stdout.printLine("Wrote %s to %s.", formatCount(len(records)-1, noun), path)
	return nil
}
