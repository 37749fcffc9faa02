package cli

import (
	"context"
	"slices"
	"strconv"

	"github.com/spf13/cobra"

	"gabayhalal/server/api"
	"gabayhalal/server/internal/directory"
	"gabayhalal/server/internal/duplicate"
	"gabayhalal/server/internal/store"
)

func newListDuplicatesCommand(environment Environment) *cobra.Command {
	var isJSON bool
	command := &cobra.Command{
		Use:   "duplicates",
		Short: "List pairs of nearby places with similar names, nearest first",
		Args:  cobra.NoArgs,
		RunE: environment.withSession(func(ctx context.Context, session *session, _ []string) error {
			places, err := session.store.ListPlaces(ctx, directory.StatusLive, directory.StatusDraft)
			if err != nil {
				return err
			}
			pairs := duplicate.FindPairs(duplicate.NewCandidates(places))
			if isJSON {
				return session.stdout.printJSON(pairs)
			}
			rows := [][]string{{"METERS", "ID", "NAME", "OTHER ID", "OTHER NAME"}}
			for _, pair := range pairs {
				rows = append(rows, []string{strconv.Itoa(pair.DistanceMeters), pair.First.ID, pair.First.Name, pair.Second.ID, pair.Second.Name})
			}
			session.stdout.printTable(rows)
			return nil
		}),
	}
	command.Flags().BoolVar(&isJSON, "json", false, "print a JSON array")
	return command
}

// mergeResult is the kept place before and after a merge.
type mergeResult struct {
	before, after directory.Place
	iqamahDiff    directory.IqamahDiff
}

func newMergePlacesCommand(environment Environment) *cobra.Command {
	var isDryRun bool
	command := &cobra.Command{
		Use:   "merge KEPT_ID DUPLICATE_ID...",
		Short: "Keep one place and redirect its duplicates to it",
		Args:  cobra.MinimumNArgs(2),
		RunE: environment.withSession(func(ctx context.Context, session *session, ids []string) error {
			var result mergeResult
			err := session.store.RunTransaction(ctx, func(transaction *store.Transaction) (err error) {
				result, err = mergePlaces(ctx, transaction, ids[0], ids[1:], isDryRun)
				return err
			})
			if err != nil {
				return err
			}
			session.stdout.printLine("~ %s  %s replaces %s", result.after.ID, result.after.Name, directory.JoinList(ids[1:]))
			session.stdout.printFieldChanges(directory.DiffPlaces(&result.before, &result.after))
			session.stdout.printIqamahDiff(result.iqamahDiff)
			printEditOutcome(session.stdout, len(ids), isDryRun)
			return nil
		}),
	}
	command.Flags().BoolVar(&isDryRun, "dry-run", false, dryRunUsage)
	return command
}

func mergePlaces(ctx context.Context, transaction *store.Transaction, keptID string, duplicateIDs []string, isDryRun bool) (mergeResult, error) {
	kept, err := transaction.GetPlace(ctx, keptID)
	if err != nil {
		return mergeResult{}, err
	}
	duplicates, err := getPlaces(ctx, transaction, duplicateIDs)
	if err != nil {
		return mergeResult{}, err
	}
	storedRules, err := transaction.ListIqamahTimes(ctx, slices.Concat(duplicateIDs, []string{keptID})...)
	if err != nil {
		return mergeResult{}, err
	}

	result := mergeResult{before: kept, after: kept}
	rulesByPlaceID := directory.GroupIqamahTimes(storedRules)
	rules := rulesByPlaceID[keptID]
	for index := range duplicates {
		if err := duplicate.Merge(&result.after, &duplicates[index]); err != nil {
			return mergeResult{}, err
		}
		if kept.Category == api.CategoryMosque {
			rules = duplicate.MergeIqamahTimes(keptID, rules, rulesByPlaceID[duplicates[index].ID])
		}
	}
	result.iqamahDiff = directory.DiffIqamahTimes(rulesByPlaceID[keptID], rules)
	if isDryRun {
		return result, nil
	}
	if _, err := transaction.SavePlaces(ctx, append(duplicates, result.after)); err != nil {
		return mergeResult{}, err
	}
	return result, transaction.ReplaceIqamahTimes(ctx, []string{keptID}, rules)
}
