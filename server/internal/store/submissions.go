package store

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm/clause"

	"gabayhalal/server/api"
	"gabayhalal/server/internal/submission"
)

// ErrRowRefused is wrapped by InsertSubmissions when PostgreSQL refuses the values of a row.
var ErrRowRefused = errors.New("the database refused a row")

// sentColumns holds the columns that the client supplies.
type sentColumns struct {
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
}

type submissionRow struct {
	Sent       sentColumns `gorm:"embedded"`
	ReceivedAt time.Time
	submission.Decision
}

// InsertSubmissions commits submissions in one statement, and skips each id that is already stored.
func (store *Store) InsertSubmissions(ctx context.Context, submissions ...*api.Submission) error {
	rows := make([]sentColumns, len(submissions))
	for index, sent := range submissions {
		rows[index] = sentColumns{
			ID: strings.ToLower(sent.ID), Kind: sent.Kind, PlaceID: sent.PlaceID, DirectoryVersion: sent.DirectoryVersion,
			Payload: sent.Payload, IqamahTimes: sent.IqamahTimes, ReportType: sent.ReportType,
			Note: sent.Note, Email: sent.Email, CreatedAt: sent.CreatedAt,
		}
	}
	// Two servers that insert the same ids in different orders could deadlock.
	slices.SortStableFunc(rows, func(first, second sentColumns) int { return strings.Compare(first.ID, second.ID) })
	err := store.db.WithContext(ctx).Table("submissions").Clauses(clause.OnConflict{DoNothing: true}).Create(&rows).Error
	if refusal, isRefusal := errors.AsType[*pgconn.PgError](err); isRefusal &&
		(pgerrcode.IsDataException(refusal.Code) || pgerrcode.IsIntegrityConstraintViolation(refusal.Code)) {
		// The message of a data exception can quote a value, such as the e-mail address.
		return fmt.Errorf("%w: SQLSTATE %s %s", ErrRowRefused, refusal.Code, refusal.ConstraintName)
	}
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
	sent := &row.Sent
	return submission.Record{
		Submission: api.Submission{
			ID: sent.ID, Kind: sent.Kind, PlaceID: sent.PlaceID, DirectoryVersion: sent.DirectoryVersion,
			Payload: sent.Payload, IqamahTimes: sent.IqamahTimes, ReportType: sent.ReportType,
			Note: sent.Note, Email: sent.Email, Consent: true, CreatedAt: sent.CreatedAt,
		},
		ReceivedAt: row.ReceivedAt,
		Decision:   row.Decision,
	}
}
