// Package review works out what a submission changes, and records the editor's decision.
package review

import (
	"context"
	"fmt"
	"time"

	"gabayhalal/server/api"
	"gabayhalal/server/internal/boundary"
	"gabayhalal/server/internal/directory"
	"gabayhalal/server/internal/store"
	"gabayhalal/server/internal/submission"
)

// userSourceLabel is the source of a claim whose submitter names none.
const userSourceLabel = "User submission"

// maxQueueDelay is the longest plausible time that a submission waits on a phone.
const maxQueueDelay = 90 * 24 * time.Hour

// Options holds what the editor adds to a submission.
type Options struct {
	// Pin replaces the submitted position, if it is not nil.
	Pin *Pin
	// Boundaries fills in a missing city and checks the province, if it is not nil.
	Boundaries *boundary.Index
}

// Pin is a position in decimal degrees.
type Pin struct {
	Lat float64
	Lng float64
}

// Proposal is the effect that approving a submission has on the working tables.
type Proposal struct {
	// Place is the place after the approval.
	Place            directory.Place         `json:"-"`
	Changes          []directory.FieldChange `json:"changes"`
	IqamahChanges    directory.IqamahDiff    `json:"iqamahChanges"`
	LikelyDuplicates []Duplicate             `json:"likelyDuplicates"`
	Warnings         []string                `json:"warnings"`
	// Blockers holds the reasons why the submission cannot be approved.
	Blockers []string `json:"blockers"`

	iqamahTimes []directory.IqamahTime
}

// BuildProposal compares record with the working tables. It writes nothing.
func BuildProposal(ctx context.Context, database *store.Store, record *submission.Record, options Options) (*Proposal, error) {
	places, err := database.ListPlaces(ctx)
	if err != nil {
		return nil, err
	}
	proposal := &Proposal{LikelyDuplicates: []Duplicate{}, Warnings: []string{}, Blockers: []string{}}
	var current directory.Place
	if record.Kind == api.SubmissionKindNew {
		proposal.describePlace(record, "submission-"+record.ID)
	} else if target := directory.ResolveMerges(directory.IndexPlaces(places), *record.PlaceID); target == nil {
		proposal.describePlace(record, *record.PlaceID)
		proposal.addBlocker("place %q does not exist", *record.PlaceID)
	} else {
		current = *target
		if err := proposal.correctPlace(ctx, database, record, &current); err != nil {
			return nil, err
		}
	}
	proposal.locatePlace(&current, options)
	if err := proposal.applyIqamahTimes(ctx, database, record); err != nil {
		return nil, err
	}
	proposal.findDuplicates(places)
	proposal.listChanges(&current)
	proposal.validatePlace()
	return proposal, nil
}

// describePlace proposes the payload as a whole.
func (proposal *Proposal) describePlace(record *submission.Record, id string) {
	place := applyPayload(directory.Place{ID: id, Status: directory.StatusLive}, &record.Payload)
	proposal.Warnings = append(proposal.Warnings, normalizePlace(&place)...)
	if place.SourceLabel == "" {
		place.SourceLabel = userSourceLabel
	}
	place.SourceCheckedAt = getSentDate(record)
	proposal.Place = place
}

func (proposal *Proposal) locatePlace(current *directory.Place, options Options) {
	place := &proposal.Place
	if options.Pin != nil {
		place.Lat, place.Lng = options.Pin.Lat, options.Pin.Lng
	}
	if options.Boundaries == nil || !hasPin(place) || (place.Lat == current.Lat && place.Lng == current.Lng) {
		return
	}
	location, isLocated := options.Boundaries.Locate(place.Lat, place.Lng)
	switch {
	case !isLocated:
		proposal.addWarning("the pin is not in any province")
	case location.Province != string(place.Province):
		proposal.addWarning("the pin is in %s, not in %s", location.Province, place.Province)
	case place.City == "":
		place.City = location.City
	}
}

func (proposal *Proposal) listChanges(current *directory.Place) {
	proposal.Changes = append([]directory.FieldChange{}, directory.DiffPlaces(current, &proposal.Place)...)
	if current.Status != "" && current.Status != proposal.Place.Status {
		proposal.Changes = append(proposal.Changes, directory.FieldChange{
			Field: "status", Before: string(current.Status), After: string(proposal.Place.Status),
		})
	}
}

func (proposal *Proposal) validatePlace() {
	if !hasPin(&proposal.Place) {
		proposal.addBlocker("it has no pin; pass --lat and --lng")
		return
	}
	for _, fieldError := range directory.ValidatePlace(&proposal.Place) {
		proposal.addBlocker("%s", fieldError)
	}
}

func (proposal *Proposal) addWarning(format string, arguments ...any) {
	proposal.Warnings = append(proposal.Warnings, fmt.Sprintf(format, arguments...))
}

func (proposal *Proposal) addBlocker(format string, arguments ...any) {
	proposal.Blockers = append(proposal.Blockers, fmt.Sprintf(format, arguments...))
}

func hasPin(place *directory.Place) bool {
	return place.Lat != 0 || place.Lng != 0
}

// getSentDate returns the date on which the user pressed Submit, which precedes
// the arrival if the phone was offline. An implausible device clock is ignored.
func getSentDate(record *submission.Record) directory.Date {
	if delay := record.ReceivedAt.Sub(record.CreatedAt); delay < 0 || delay > maxQueueDelay {
		return directory.GetManilaDate(record.ReceivedAt)
	}
	return directory.GetManilaDate(record.CreatedAt)
}
