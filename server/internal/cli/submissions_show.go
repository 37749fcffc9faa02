package cli

import (
	"context"
	"fmt"
	"time"

	"github.com/spf13/cobra"

	"gabayhalal/server/api"
	"gabayhalal/server/internal/review"
	"gabayhalal/server/internal/submission"
)

func newShowSubmissionCommand(environment Environment) *cobra.Command {
	var isJSON bool
	command := &cobra.Command{
		Use:   "show ID",
		Short: "Print a submission, what approving it changes, and likely duplicates",
		Args:  validateSubmissionID,
		RunE: environment.withSession(func(ctx context.Context, session *session, arguments []string) error {
			record, err := session.store.GetSubmission(ctx, arguments[0])
			if err != nil {
				return err
			}
			var proposal *review.Proposal
			if record.Status == submission.StatusPending {
				options, err := loadReviewOptions(session)
				if err != nil {
					return err
				}
				if proposal, err = review.BuildProposal(ctx, session.store, &record, options); err != nil {
					return err
				}
			}
			if isJSON {
				return session.stdout.printJSON(struct {
					submission.Record
					*review.Proposal
				}{record, proposal})
			}
			printSubmission(session.stdout, &record)
			if proposal != nil {
				session.stdout.printLine("")
				printProposal(session, proposal)
			}
			return nil
		}),
	}
	command.Flags().BoolVar(&isJSON, "json", false, "print a JSON object")
	return command
}

func printSubmission(output printer, record *submission.Record) {
	rows := [][]string{
		{"id", record.ID},
		{"kind", formatKind(record)},
		{"name", record.Payload.Name},
		{"receivedAt", record.ReceivedAt.Format(time.RFC3339)},
		{"status", string(record.Status)},
	}
	addOptionalRow := func(label string, value *string) {
		if value != nil && *value != "" {
			rows = append(rows, []string{label, *value})
		}
	}
	if record.DecidedAt != nil {
		rows = append(rows, []string{"decidedAt", record.DecidedAt.Format(time.RFC3339)})
	}
	addOptionalRow("reason", &record.DecisionReason)
	addOptionalRow("placeId", record.PlaceID)
	addOptionalRow("approvedPlaceId", record.ApprovedPlaceID)
	addOptionalRow("email", record.Email)
	addOptionalRow("note", record.Note)
	output.printTable(rows)
}

func printProposal(session *session, proposal *review.Proposal) {
	output := session.stdout
	output.printLine("Changes to place %s:", proposal.Place.ID)
	output.printFieldChanges(proposal.Changes)
	output.printIqamahDiff(proposal.IqamahChanges)
	if len(proposal.Changes) == 0 && proposal.IqamahChanges.IsEmpty() {
		output.printLine("    none")
	}
	if len(proposal.LikelyDuplicates) > 0 {
		output.printLine("Likely duplicates:")
	}
	for _, match := range proposal.LikelyDuplicates {
		evidence := "similar name"
		if match.DistanceMeters != nil {
			evidence = fmt.Sprintf("%d m away", *match.DistanceMeters)
		}
		output.printLine("    %s  %s, %s (%s, %s)", match.ID, match.Name, match.City, match.Status, evidence)
	}
	session.stderr.printWarnings(proposal.Warnings)
	for _, blocker := range proposal.Blockers {
		output.printLine("Cannot be approved as it is: %s", blocker)
	}
}

func formatKind(record *submission.Record) string {
	if record.Kind == api.SubmissionKindCorrection && record.ReportType != nil {
		return fmt.Sprintf("%s (%s)", record.Kind, *record.ReportType)
	}
	return string(record.Kind)
}
