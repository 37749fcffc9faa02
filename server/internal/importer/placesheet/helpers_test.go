package placesheet

import (
	"testing"

	"github.com/stretchr/testify/require"

	"gabayhalal/server/internal/boundary"
	"gabayhalal/server/internal/directory"
	"gabayhalal/server/internal/importer"
	"gabayhalal/server/internal/importer/diagnostic"
	"gabayhalal/server/internal/importer/importertest"
)

const (
	requiredHeader = "name,category,lat,lng,sourceLabel,sourceCheckedAt"
	aminaRow       = "Amina's Kitchen,food,14.5958,120.9853,Site visit,2027-01-04"
)

type result struct {
	importer.Plan
	errors, warnings []string
}

func planLinesWith(t *testing.T, boundaries *boundary.Index, stored []directory.Place, lines ...string) result {
	t.Helper()
	var diagnostics diagnostic.List
	sheet, err := Read(importertest.WriteFile(t, "places.csv", lines...), "", &diagnostics)
	require.NoError(t, err)
	plan := PlanImport(sheet, stored, Options{Boundaries: boundaries, Today: "2027-01-15", Advance: func(int) {}}, &diagnostics)
	diagnostics.Sort()
	return result{plan, importertest.FormatEntries(diagnostics.Errors), importertest.FormatEntries(diagnostics.Warnings)}
}

func planLines(t *testing.T, stored []directory.Place, lines ...string) result {
	t.Helper()
	return planLinesWith(t, importertest.LoadBoundaries(t), stored, lines...)
}

// planAmina plans a valid new row with more columns.
func planAmina(t *testing.T, headers, cells string) result {
	t.Helper()
	return planLines(t, nil, requiredHeader+","+headers, aminaRow+","+cells)
}

// requirePlace returns the only place that a valid plan saves.
func (result result) requirePlace(t *testing.T) *directory.Place {
	t.Helper()
	require.Empty(t, result.errors)
	require.Len(t, result.Changes, 1)
	return result.Changes[0].Place
}
