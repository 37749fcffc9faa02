package cli

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/spf13/cobra"

	"gabayhalal/server/internal/boundary"
	"gabayhalal/server/internal/review"
	"gabayhalal/server/internal/submission"
)

const reasonUsage = "reason to record with the decision"

func newSubmissionsCommand(environment Environment) *cobra.Command {
	command := newGroupCommand("submissions", "Review what users sent")
	command.AddCommand(
		newListSubmissionsCommand(environment),
		newShowSubmissionCommand(environment),
		newApproveSubmissionCommand(environment),
		newRejectSubmissionCommand(environment),
	)
	return command
}

func newListSubmissionsCommand(environment Environment) *cobra.Command {
	var statusNames []string
	var isJSON bool
	command := &cobra.Command{
		Use:   "list",
		Short: "List submissions, oldest first",
		Args:  cobra.NoArgs,
		RunE: environment.withSession(func(ctx context.Context, session *session, _ []string) error {
			statuses, err := parseStatuses(statusNames, submission.StatusPending, submission.StatusApproved, submission.StatusRejected)
			if err != nil {
				return err
			}
			records, err := session.store.ListSubmissions(ctx, statuses...)
			if err != nil {
				return err
			}
			if isJSON {
				return session.stdout.printJSON(records)
			}
			rows := [][]string{{"ID", "RECEIVED", "STATUS", "KIND", "NAME", "PROVINCE"}}
			for _, record := range records {
				rows = append(rows, []string{
					record.ID, record.ReceivedAt.Format(time.RFC3339), string(record.Status),
					formatKind(&record), record.Payload.Name, string(record.Payload.Province),
				})
			}
			session.stdout.printTable(rows)
			return nil
		}),
	}
	command.Flags().StringSliceVar(&statusNames, "status", []string{"pending"}, "pending, approved, rejected or all")
	command.Flags().BoolVar(&isJSON, "json", false, "print a JSON array")
	return command
}

func newApproveSubmissionCommand(environment Environment) *cobra.Command {
	var reason string
	var pin review.Pin
	command := &cobra.Command{
		Use:   "approve ID",
		Short: "Apply a submission to the working tables",
		Args:  validateSubmissionID,
	}
	command.RunE = environment.withSession(func(ctx context.Context, session *session, arguments []string) error {
		options, err := loadReviewOptions(session)
		if err != nil {
			return err
		}
		if command.Flags().Changed("lat") {
			options.Pin = &pin
		}
		request := review.Request{SubmissionID: arguments[0], Reason: reason, Now: session.now}
		proposal, err := review.Approve(ctx, session.store, request, options)
		if err != nil {
			return err
		}
		printProposal(session, proposal)
		session.stdout.printLine("Approved submission %s. %s", arguments[0], publishHint)
		return nil
	})
	command.Flags().StringVar(&reason, "reason", "", reasonUsage)
	command.Flags().Float64Var(&pin.Lat, "lat", 0, "latitude, if the pin is missing or wrong")
	command.Flags().Float64Var(&pin.Lng, "lng", 0, "longitude, if the pin is missing or wrong")
	command.MarkFlagsRequiredTogether("lat", "lng")
	return command
}

func newRejectSubmissionCommand(environment Environment) *cobra.Command {
	var reason string
	command := &cobra.Command{
		Use:   "reject ID",
		Short: "Close a submission without applying it",
		Args:  validateSubmissionID,
		RunE: environment.withSession(func(ctx context.Context, session *session, arguments []string) error {
			request := review.Request{SubmissionID: arguments[0], Reason: reason, Now: session.now}
			if err := review.Reject(ctx, session.store, request); err != nil {
				return err
			}
			session.stdout.printLine("Rejected submission %s.", arguments[0])
			return nil
		}),
	}
	command.Flags().StringVar(&reason, "reason", "", reasonUsage)
	return command
}

func validateSubmissionID(command *cobra.Command, arguments []string) error {
	if err := cobra.ExactArgs(1)(command, arguments); err != nil {
		return err
	}
	if uuid.Validate(arguments[0]) != nil {
		return fmt.Errorf("ID %q is not a UUID; see `gabay submissions list`", arguments[0])
	}
	return nil
}

// loadReviewOptions loads the boundaries if BOUNDARIES_DIRECTORY is set.
func loadReviewOptions(session *session) (options review.Options, err error) {
	if session.config.BoundariesDirectory != "" {
		options.Boundaries, err = boundary.Load(session.config.BoundariesDirectory)
	}
	return options, err
}
