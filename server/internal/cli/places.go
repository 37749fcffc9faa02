package cli

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/spf13/cobra"

	"gabayhalal/server/internal/directory"
)

func newPlacesCommand(environment Environment) *cobra.Command {
	command := newGroupCommand("places", "List, approve, remove and merge places")
	command.AddCommand(
		newListPlacesCommand(environment),
		newShowPlaceCommand(environment),
		newApprovePlacesCommand(environment),
		newRemovePlacesCommand(environment),
	)
	return command
}

func newListPlacesCommand(environment Environment) *cobra.Command {
	var statusNames []string
	var isJSON bool
	command := &cobra.Command{
		Use:   "list",
		Short: "List the places in the working tables",
		Args:  cobra.NoArgs,
		RunE: environment.withSession(func(ctx context.Context, session *session, _ []string) error {
			statuses, err := parseStatuses(statusNames, directory.StatusDraft, directory.StatusLive, directory.StatusRemoved)
			if err != nil {
				return err
			}
			places, err := session.store.ListPlaces(ctx, statuses...)
			if err != nil {
				return err
			}
			if isJSON {
				return session.stdout.printJSON(places)
			}
			rows := [][]string{{"ID", "STATUS", "CATEGORY", "NAME", "CITY", "PROVINCE", "BADGES"}}
			for _, place := range places {
				rows = append(rows, []string{
					place.ID, string(place.Status), string(place.Category), place.Name,
					place.City, string(place.Province), directory.JoinList(place.Badges),
				})
			}
			session.stdout.printTable(rows)
			return nil
		}),
	}
	command.Flags().StringSliceVar(&statusNames, "status", []string{"draft", "live"}, "draft, live, removed or all")
	command.Flags().BoolVar(&isJSON, "json", false, "print a JSON array")
	return command
}

// parseStatuses converts the values of a --status flag, where "all" selects every known status.
func parseStatuses[T ~string](names []string, knownStatuses ...T) ([]T, error) {
	if slices.Contains(names, "all") {
		return knownStatuses, nil
	}
	for _, name := range names {
		if !slices.Contains(knownStatuses, T(name)) {
			return nil, fmt.Errorf("--status %q is not all or one of %v", name, knownStatuses)
		}
	}
	return directory.ConvertStrings[T](names), nil
}

func newShowPlaceCommand(environment Environment) *cobra.Command {
	var isJSON bool
	command := &cobra.Command{
		Use:   "show ID",
		Short: "Print a place and its iqamah times",
		Args:  cobra.ExactArgs(1),
		RunE: environment.withSession(func(ctx context.Context, session *session, arguments []string) error {
			place, err := session.store.GetPlace(ctx, arguments[0])
			if err != nil {
				return err
			}
			iqamahTimes, err := session.store.ListIqamahTimes(ctx, place.ID)
			if err != nil {
				return err
			}
			if isJSON {
				return session.stdout.printJSON(struct {
					directory.Place
					IqamahTimes []directory.IqamahTime `json:"iqamahTimes"`
				}{place, iqamahTimes})
			}
			rows := [][]string{{"id", place.ID}, {"status", string(place.Status)}}
			if place.MergedIntoID != "" {
				rows = append(rows, []string{"mergedIntoId", place.MergedIntoID})
			}
			for _, field := range directory.Fields {
				rows = append(rows, []string{field.Name, field.Format(&place)})
			}
			rows = append(rows, []string{"updatedAt", place.UpdatedAt.Format(time.RFC3339)})
			for _, row := range iqamahTimes {
				rows = append(rows, []string{"iqamah", row.String()})
			}
			session.stdout.printTable(rows)
			return nil
		}),
	}
	command.Flags().BoolVar(&isJSON, "json", false, "print a JSON object")
	return command
}
