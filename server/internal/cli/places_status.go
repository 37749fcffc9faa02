package cli

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/spf13/cobra"

	"gabayhalal/server/internal/directory"
	"gabayhalal/server/internal/store"
)

func newApprovePlacesCommand(environment Environment) *cobra.Command {
	var isAll bool
	command := &cobra.Command{
		Use:   "approve {ID... | --all}",
		Short: "Make drafts or removed places live",
		Args: func(_ *cobra.Command, ids []string) error {
			if isAll == (len(ids) > 0) {
				return errors.New("pass either place ids or --all")
			}
			return nil
		},
		RunE: environment.withSession(func(ctx context.Context, session *session, ids []string) error {
			changedCount, err := setPlaceStatus(ctx, session.store, directory.StatusLive,
				func(transaction *store.Transaction) ([]directory.Place, error) {
					if isAll {
						return transaction.ListPlaces(ctx, directory.StatusDraft)
					}
					return getPlaces(ctx, transaction, ids)
				})
			if err != nil {
				return err
			}
			session.stdout.printLine("Approved %s. %s", formatCount(changedCount, "place"), publishHint)
			return nil
		}),
	}
	command.Flags().BoolVar(&isAll, "all", false, "approve every draft")
	return command
}

func newRemovePlacesCommand(environment Environment) *cobra.Command {
	return &cobra.Command{
		Use:   "remove ID...",
		Short: "Leave places out of the directory; `places approve` restores them",
		Args:  cobra.MinimumNArgs(1),
		RunE: environment.withSession(func(ctx context.Context, session *session, ids []string) error {
			changedCount, err := setPlaceStatus(ctx, session.store, directory.StatusRemoved,
				func(transaction *store.Transaction) ([]directory.Place, error) {
					return getPlaces(ctx, transaction, ids)
				})
			if err != nil {
				return err
			}
			session.stdout.printLine("Removed %s. %s", formatCount(changedCount, "place"), publishHint)
			return nil
		}),
	}
}

const publishHint = "Run `gabay publish` to update phones."

// setPlaceStatus gives status to all of the selected places or to none, and
// returns the number of places that changed.
func setPlaceStatus(
	ctx context.Context, database *store.Store, status directory.Status,
	selectPlaces func(*store.Transaction) ([]directory.Place, error),
) (changedCount int, err error) {
	err = database.RunTransaction(ctx, func(transaction *store.Transaction) error {
		places, err := selectPlaces(transaction)
		if err != nil {
			return err
		}
		for index, place := range places {
			if place.MergedIntoID != "" {
				return fmt.Errorf("place %q was merged into %q; use that id", place.ID, place.MergedIntoID)
			}
			places[index].Status = status
		}
		changedCount, err = transaction.SavePlaces(ctx, places)
		return err
	})
	return changedCount, err
}

func getPlaces(ctx context.Context, transaction *store.Transaction, ids []string) ([]directory.Place, error) {
	var places []directory.Place
	for _, id := range slices.Compact(slices.Sorted(slices.Values(ids))) {
		place, err := transaction.GetPlace(ctx, id)
		if err != nil {
			return nil, err
		}
		places = append(places, place)
	}
	return places, nil
}
