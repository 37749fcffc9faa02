package store

import (
	"context"
	"fmt"
	"time"

	"gabayhalal/server/api"
	"gabayhalal/server/internal/submission"
)

type submissionRow struct {
	ID               string
	Kind             api.SubmissionKind
	PlaceID          *string
	DirectoryVersion *int
	Payload          api.SubmissionPayload      `gorm:"serializer:json"`
	IqamahTimes      *[]api.SubmittedIqamahTime `gorm:"serializer:json"`
	ReportType       *api.ReportType
	Note             *string
	Email            *string
	CreatedAt        time.Time
	ReceivedAt       time.Time
	submission.Decision
}

// InsertSubmission commits sent, unless a submission with its id exists.
func (store *Store) InsertSubmission(ctx context.Context, sent *api.Submission) error {
	// GORM's Create would add about a quarter to the request's CPU time. pgx encodes the JSON columns.
	_, err := store.db.ConnPool.ExecContext(ctx, `
		INSERT INTO submissions
			(id, kind, place_id, directory_version, payload, iqamah_times, report_type, note, email, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
		ON CONFLICT (id) DO NOTHING`,
		sent.ID, sent.Kind, sent.PlaceID, sent.DirectoryVersion, sent.Payload,
		sent.IqamahTimes, sent.ReportType, sent.Note, sent.Email, sent.CreatedAt)
	return err
}

// ListSubmissions returns the submissions that have one of statuses, oldest
// first and without their e-mail addresses.
func (store *Store) ListSubmissions(ctx context.Context, statuses ...submission.Status) ([]submission.Record, error) {
	var rows []submissionRow
	err := store.db.WithContext(ctx).Table("submissions").Omit("email").
		Where("status IN ?", statuses).Order("received_at, id").Find(&rows).Error
	records := make([]submission.Record, len(rows))
	for index := range rows {
		records[index] = rows[index].toRecord()
	}
	return records, err
}

// GetSubmission returns the submission with id, which must be a UUID.
func (store *Store) GetSubmission(ctx context.Context, id string) (submission.Record, error) {
	var row submissionRow
	err := store.db.WithContext(ctx).Table("submissions").Where("id = ?", id).Take(&row).Error
	return row.toRecord(), translateNotFound(err, fmt.Sprintf("submission %q", id))
}

// SaveDecision records the outcome of the review of the submission with id.
func (transaction *Transaction) SaveDecision(ctx context.Context, id string, decision submission.Decision) error {
	return transaction.db.WithContext(ctx).Table("submissions").Where("id = ?", id).Select("*").Updates(decision).Error
}

func (row *submissionRow) toRecord() submission.Record {
	return submission.Record{
		Submission: api.Submission{
			ID: row.ID, Kind: row.Kind, PlaceID: row.PlaceID, DirectoryVersion: row.DirectoryVersion,
			Payload: row.Payload, IqamahTimes: row.IqamahTimes, ReportType: row.ReportType,
			Note: row.Note, Email: row.Email, Consent: true, CreatedAt: row.CreatedAt,
		},
		ReceivedAt: row.ReceivedAt,
		Decision:   row.Decision,
	}
}
