package review

import (
	"context"
	"fmt"
	"strings"
	"time"

	"gabayhalal/server/internal/directory"
	"gabayhalal/server/internal/store"
	"gabayhalal/server/internal/submission"
)

// Request identifies a pending submission, and holds the reason and time of its decision.
type Request struct {
	SubmissionID string
	Reason       string
	Now          time.Time
}

// Approve applies the submission to the working tables and records the decision, atomically.
func Approve(ctx context.Context, database *store.Store, request Request, options Options) (proposal *Proposal, err error) {
	err = database.RunTransaction(ctx, func(transaction *store.Transaction) error {
		record, err := getPendingSubmission(ctx, transaction, request.SubmissionID)
		if err != nil {
			return err
		}
		if proposal, err = BuildProposal(ctx, &transaction.Store, record, options); err != nil {
			return err
		}
		if len(proposal.Blockers) > 0 {
			return fmt.Errorf("submission %s cannot be approved: %s", record.ID, strings.Join(proposal.Blockers, "; "))
		}
		if _, err := transaction.SavePlaces(ctx, []directory.Place{proposal.Place}); err != nil {
			return err
		}
		if !proposal.IqamahChanges.IsEmpty() {
			if err := transaction.ReplaceIqamahTimes(ctx, []string{proposal.Place.ID}, proposal.iqamahTimes); err != nil {
				return err
			}
		}
		return transaction.SaveDecision(ctx, record.ID, request.toDecision(submission.StatusApproved, &proposal.Place.ID))
	})
	return proposal, err
}

// Reject records the decision and changes no place.
func Reject(ctx context.Context, database *store.Store, request Request) error {
	return database.RunTransaction(ctx, func(transaction *store.Transaction) error {
		record, err := getPendingSubmission(ctx, transaction, request.SubmissionID)
		if err != nil {
			return err
		}
		return transaction.SaveDecision(ctx, record.ID, request.toDecision(submission.StatusRejected, nil))
	})
}

func (request Request) toDecision(status submission.Status, placeID *string) submission.Decision {
	return submission.Decision{Status: status, DecidedAt: &request.Now, DecisionReason: request.Reason, ApprovedPlaceID: placeID}
}

func getPendingSubmission(ctx context.Context, transaction *store.Transaction, id string) (*submission.Record, error) {
	record, err := transaction.GetSubmission(ctx, id)
	if err != nil {
		return nil, err
	}
	if record.Status != submission.StatusPending {
		return nil, fmt.Errorf("submission %s was already %s at %s", record.ID, record.Status, record.DecidedAt.Format(time.RFC3339))
	}
	return &record, nil
}
