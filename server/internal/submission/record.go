// Package submission validates what users send, and defines its stored record.
package submission

import (
	"time"

	"gabayhalal/server/api"
)

// Status is the state of a submission's review.
type Status string

// A pending submission is decided once.
const (
	StatusPending  Status = "pending"
	StatusApproved Status = "approved"
	StatusRejected Status = "rejected"
)

// Record is a stored submission.
type Record struct {
	api.Submission
	ReceivedAt time.Time `json:"receivedAt"`
	Decision
}

// Decision is the outcome of a review.
type Decision struct {
	Status         Status     `json:"status"`
	DecidedAt      *time.Time `json:"decidedAt,omitempty"`
	DecisionReason string     `json:"decisionReason,omitempty"`
	// ApprovedPlaceID is the place that the approval created or changed.
	ApprovedPlaceID *string `json:"approvedPlaceId,omitempty"`
}
