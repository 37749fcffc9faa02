package review

import (
	"cmp"
	"context"
	"errors"
	"slices"

	"gabayhalal/server/api"
	"gabayhalal/server/internal/directory"
	"gabayhalal/server/internal/snapshot"
	"gabayhalal/server/internal/store"
	"gabayhalal/server/internal/submission"
)

// correctPlace proposes current with the submitter's changes, which are the
// differences between the payload and the place that the form was prefilled with.
func (proposal *Proposal) correctPlace(
	ctx context.Context, database *store.Store, record *submission.Record, current *directory.Place,
) error {
	proposal.Place = *current
	if current.ID != *record.PlaceID {
		proposal.addWarning("place %q was merged into %q, which this changes", *record.PlaceID, current.ID)
	}
	if current.Status != directory.StatusLive {
		proposal.addWarning("the place has the status %s, and is not published", current.Status)
	}
	reportType := getValueOr(record.ReportType, "")
	if reportType == api.ReportTypeClosed {
		proposal.Place.Status = directory.StatusRemoved
		return nil
	}

	prefilled, err := getPrefilledPlace(ctx, database, record)
	if errors.Is(err, store.ErrNotFound) {
		proposal.addWarning("the version that the submitter saw is unknown, so every field that differs from today's is applied")
		prefilled = *current
	} else if err != nil {
		return err
	}
	proposal.mergeChanges(prefilled, record)
	if reportType == api.ReportTypeNotHalal {
		proposal.Place.Badges = slices.DeleteFunc(proposal.Place.Badges, directory.IsHalalBadge)
		proposal.Place.HalalStatement = ""
	}
	proposal.attributeClaim(current, getSentDate(record))
	return nil
}

func getPrefilledPlace(ctx context.Context, database *store.Store, record *submission.Record) (directory.Place, error) {
	var published *snapshot.Snapshot
	var err error
	if record.DirectoryVersion != nil {
		published, err = database.GetSnapshot(ctx, *record.DirectoryVersion)
	} else {
		published, err = database.GetSnapshotAt(ctx, record.ReceivedAt)
	}
	if err != nil {
		return directory.Place{}, err
	}
	content, err := published.Decode()
	if err != nil {
		return directory.Place{}, err
	}
	index := slices.IndexFunc(content.Places, func(place directory.Place) bool { return place.ID == *record.PlaceID })
	if index < 0 {
		return directory.Place{}, store.ErrNotFound
	}
	return content.Places[index], nil
}

func (proposal *Proposal) mergeChanges(prefilled directory.Place, record *submission.Record) {
	// Both sides are normalised, so a difference in formatting is no change.
	submitted := applyPayload(prefilled, &record.Payload)
	hasTypedPhone := submitted.Phone != ""
	prefilledWarnings := normalizePlace(&prefilled)
	for _, warning := range normalizePlace(&submitted) {
		if !slices.Contains(prefilledWarnings, warning) {
			proposal.addWarning("%s", warning)
		}
	}
	if hasTypedPhone {
		// A mistyped number does not erase the listed one.
		submitted.Phone = cmp.Or(submitted.Phone, prefilled.Phone)
	}

	place := &proposal.Place
	place.Badges = mergeBadges(prefilled.Badges, submitted.Badges, place.Badges)
	place.Tags = mergeLists(prefilled.Tags, submitted.Tags, place.Tags)

	normalizedCurrent := *place
	normalizePlace(&normalizedCurrent)
	for _, field := range directory.Fields {
		isList := field.Name == "badges" || field.Name == "tags"
		if isList || field.Equal(&prefilled, &submitted) {
			continue
		}
		if !field.Equal(&normalizedCurrent, &prefilled) && !field.Equal(&normalizedCurrent, &submitted) {
			proposal.addWarning("%s was also edited after the submitter saw it as %q", field.Name, field.Format(&prefilled))
		}
		field.Copy(place, &submitted)
	}
}

// mergeBadges is mergeLists, except that an added halal badge replaces the other
// one, which a newer edit may have set.
func mergeBadges(prefilled, submitted, current []api.Badge) []api.Badge {
	merged := mergeLists(prefilled, submitted, current)
	if slices.ContainsFunc(submitted, func(badge api.Badge) bool { return directory.IsHalalBadge(badge) && !slices.Contains(prefilled, badge) }) {
		return slices.DeleteFunc(merged, func(badge api.Badge) bool { return directory.IsHalalBadge(badge) && !slices.Contains(submitted, badge) })
	}
	return merged
}

// mergeLists applies to current the additions and removals that turn prefilled into submitted.
func mergeLists[T comparable](prefilled, submitted, current []T) []T {
	merged := slices.DeleteFunc(slices.Clone(current), func(element T) bool {
		return slices.Contains(prefilled, element) && !slices.Contains(submitted, element)
	})
	for _, element := range submitted {
		if !slices.Contains(prefilled, element) && !slices.Contains(merged, element) {
			merged = append(merged, element)
		}
	}
	return merged
}

// attributeClaim keeps a new claim from appearing under the source and date of the old one.
func (proposal *Proposal) attributeClaim(current *directory.Place, sentDate directory.Date) {
	place := &proposal.Place
	hasNewBadge := slices.ContainsFunc(place.Badges, func(badge api.Badge) bool { return !slices.Contains(current.Badges, badge) })
	hasNewStatement := place.HalalStatement != "" && place.HalalStatement != current.HalalStatement
	switch {
	case place.SourceLabel != current.SourceLabel:
		place.SourceLabel, place.SourceCheckedAt = cmp.Or(place.SourceLabel, userSourceLabel), sentDate
	case hasNewBadge || hasNewStatement:
		place.SourceLabel, place.SourceCheckedAt = userSourceLabel, sentDate
	}
}
