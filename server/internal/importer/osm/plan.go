package osm

import (
	"cmp"
	"slices"

	"gabayhalal/server/api"
	"gabayhalal/server/internal/boundary"
	"gabayhalal/server/internal/directory"
	"gabayhalal/server/internal/importer"
	"gabayhalal/server/internal/importer/diagnostic"
)

// Options are the settings of one import.
type Options struct {
	Boundaries *boundary.Index
	Today      directory.Date
	// Advance receives counts of completed elements, from several goroutines.
	Advance func(elementCount int)
}

// Plan is the effect of importing an extract.
type Plan struct {
	importer.Plan
	// Sources holds the source values to store for the next import.
	Sources []directory.Place
	// Skipped maps each reason to its elements.
	Skipped map[SkipReason][]Element
	// Missing lists imported places that the extract no longer has. They stay.
	Missing []directory.Place
}

// PlanImport applies extract to the stored places. sources holds the values
// that earlier imports read.
func PlanImport(extract *Extract, stored, sources []directory.Place, options Options, diagnostics *diagnostic.List) Plan {
	storedByID, previousByID := directory.IndexPlaces(stored), directory.IndexPlaces(sources)
	converter := converter{boundaries: options.Boundaries, extractDate: extract.Date, today: options.Today, sources: previousByID}
	places := make([]*directory.Place, len(extract.Elements))
	reasons := make([]SkipReason, len(extract.Elements))
	importer.ProcessInParallel(len(places), diagnostics, options.Advance, func(index int, diagnostics *diagnostic.List) {
		places[index], reasons[index] = converter.convert(extract.Elements[index], diagnostics)
	})

	plan := Plan{Skipped: map[SkipReason][]Element{}}
	presentByID := make(map[string]*directory.Place, len(places))
	for index, source := range places {
		reason := reasons[index]
		// Overpass repeats an element that several "out" statements select.
		if source != nil && presentByID[source.ID] == nil {
			presentByID[source.ID] = source
			reason = plan.addSource(storedByID[source.ID], previousByID[source.ID], source, diagnostics)
		}
		if reason != "" {
			plan.Skipped[reason] = append(plan.Skipped[reason], extract.Elements[index])
		}
	}
	plan.Missing = findMissing(stored, previousByID, presentByID)
	return plan
}

func (plan *Plan) addSource(stored, previous, source *directory.Place, diagnostics *diagnostic.List) SkipReason {
	isDeleted := stored == nil && previous != nil
	if isDeleted || stored != nil && stored.Status == directory.StatusRemoved {
		return SkipRemoved
	}
	if previous == nil || len(directory.DiffPlaces(previous, source)) > 0 {
		plan.Sources = append(plan.Sources, *source)
	}
	if stored == nil {
		place := *source
		place.Status = directory.StatusLive
		if place.HasClaim() {
			place.Status = directory.StatusDraft
		}
		plan.Add(nil, &place)
		return ""
	}

	// A place that came from a spreadsheet has no previous values, so only its
	// empty fields are filled.
	place := mergeSource(stored, cmp.Or(previous, &directory.Place{}), source)
	position := diagnostic.Position{Element: source.ID, Column: "badges"}
	switch {
	case previous != nil && !slices.Equal(previous.Badges, source.Badges):
		place.Status = directory.StatusDraft
		diagnostics.AddWarning(position, "the claim on %q changed from %v to %v; the place is a draft with the badges %v",
			place.Name, previous.Badges, source.Badges, place.Badges)
	case previous == nil && source.HasClaim() && !slices.Equal(place.Badges, source.Badges):
		diagnostics.AddWarning(position, "OpenStreetMap claims %v for %q; the editor's badges %v are kept", source.Badges, place.Name, place.Badges)
	}
	plan.Add(stored, place)
	return ""
}

// findMissing compares mosques only with an extract that has mosques, and halal
// claims only with one that has claims, since each may have its own query.
func findMissing(stored []directory.Place, previousByID, presentByID map[string]*directory.Place) []directory.Place {
	var hasMosques, hasClaims bool
	for _, source := range presentByID {
		hasMosques = hasMosques || source.Category == api.CategoryMosque
		hasClaims = hasClaims || source.Category != api.CategoryMosque
	}
	var missing []directory.Place
	for _, place := range stored {
		previous := previousByID[place.ID]
		if previous == nil || presentByID[place.ID] != nil || place.Status == directory.StatusRemoved {
			continue
		}
		if isMosque := previous.Category == api.CategoryMosque; isMosque && hasMosques || !isMosque && hasClaims {
			missing = append(missing, place)
		}
	}
	return missing
}
