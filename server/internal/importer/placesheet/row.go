package placesheet

import (
	"cmp"
	"slices"
	"strings"

	"gabayhalal/server/internal/directory"
	"gabayhalal/server/internal/importer/diagnostic"
	"gabayhalal/server/internal/importer/table"
)

// rowReader applies the cells of one row to place.
type rowReader struct {
	sheet       *table.Table
	row         table.Row
	dates       table.DateParser
	options     Options
	diagnostics *diagnostic.List
	// stored is nil for a new place.
	stored *directory.Place
	place  *directory.Place
	// editedColumns lists the columns whose cell differs from the stored value.
	editedColumns []string
}

func (reader *rowReader) readPlace(id string) {
	if reader.stored == nil {
		*reader.place = directory.Place{ID: id, Status: reader.readStatus()}
	} else {
		*reader.place = *reader.stored
	}
	reader.findEditedColumns()
	if reader.stored != nil && len(reader.editedColumns) == 0 {
		return
	}
	for _, column := range reader.editedColumns {
		if err := reader.setField(column, reader.getCell(column)); err != nil {
			reader.diagnostics.AddError(reader.getPosition(column), "%v", err)
		}
	}
	reader.readLinks()
	reader.checkCoordinateOrder()
	reader.resolveLocation()
	reader.validate()
	if reader.stored != nil && len(directory.DiffPlaces(reader.stored, reader.place)) > 0 {
		reader.checkOverwrite()
		reader.warnOfUpdate()
	}
}

// readStatus lets exported drafts stay drafts in another database.
func (reader *rowReader) readStatus() directory.Status {
	cell := reader.getCell("status")
	status := cmp.Or(directory.Status(strings.ToLower(cell)), directory.StatusLive)
	if status != directory.StatusLive && status != directory.StatusDraft {
		reader.diagnostics.AddError(reader.getPosition("status"), "%q is not live or draft; correct it or rename the column", cell)
	}
	return status
}

// findEditedColumns skips cells that equal the stored value, so that an export
// imports unchanged whatever was typed in the database console.
func (reader *rowReader) findEditedColumns() {
	// A row that matches a place from another source by name and position is not
	// a full description of it, so its blank cells clear nothing.
	keepsBlankFields := reader.stored != nil && reader.getCell("id") == "" && !strings.HasPrefix(reader.stored.ID, generatedIDPrefix)
	for _, field := range directory.Fields {
		if !reader.sheet.Has(field.Name) {
			continue
		}
		cell := reader.sheet.Get(reader.row, field.Name)
		switch {
		case reader.stored != nil && isSameText(cell, field.Format(reader.stored)):
		case keepsBlankFields && table.IsBlank(cell):
		case table.IsBlank(cell) && slices.Contains(requiredColumns, field.Name):
			reader.diagnostics.AddError(reader.getPosition(field.Name), "a value is required")
		case table.IsFormulaError(cell):
			reader.diagnostics.AddError(reader.getPosition(field.Name), "%s is a formula error; format the cell as text and type it again", cell)
		default:
			reader.editedColumns = append(reader.editedColumns, field.Name)
		}
	}
}

// isSameText ignores the white space that a file does not preserve.
func isSameText(first, second string) bool {
	return first == second || directory.CleanLines(first) == directory.CleanLines(second)
}

// validate reports each invalid field that has no error yet.
func (reader *rowReader) validate() {
	for _, fieldError := range directory.ValidatePlace(reader.place) {
		position := reader.getPosition(fieldError.Field)
		isMissingColumn := reader.stored == nil && !reader.sheet.Has(fieldError.Field) && slices.Contains(requiredColumns, fieldError.Field)
		isUnresolvedProvince := fieldError.Field == "province" && reader.place.Province == ""
		if !isMissingColumn && !isUnresolvedProvince && !reader.diagnostics.HasError(position) {
			reader.diagnostics.AddError(position, "%s", fieldError.Message)
		}
	}
}

func (reader *rowReader) warnOfUpdate() {
	stored, place := reader.stored, reader.place
	position := reader.getPosition("")
	switch {
	case stored.MergedIntoID != "":
		reader.diagnostics.AddWarning(position, "%s was merged into %s; only that place is published", stored.ID, stored.MergedIntoID)
	case stored.Status == directory.StatusRemoved:
		reader.diagnostics.AddWarning(position, "%s stays removed; `gabay places approve` restores it", stored.ID)
	case reader.getCell("id") == "":
		reader.diagnostics.AddWarning(position, "the row has no id and updates %s, which has the same name and position", stored.ID)
	}
	isClaimEdited := !slices.Equal(stored.Badges, place.Badges) || stored.HalalStatement != place.HalalStatement
	if isClaimEdited && place.HasClaim() && stored.SourceLabel == place.SourceLabel && stored.SourceCheckedAt == place.SourceCheckedAt {
		reader.diagnostics.AddWarning(reader.getPosition("sourceLabel"), "the claim changed, but is still attributed to %q on %s", place.SourceLabel, place.SourceCheckedAt)
	}
}

// getCell returns "" for a blank cell or an absent column.
func (reader *rowReader) getCell(column string) string {
	return reader.sheet.GetValue(reader.row, column)
}

func (reader *rowReader) isEdited(columns ...string) bool {
	return slices.ContainsFunc(columns, func(column string) bool { return slices.Contains(reader.editedColumns, column) })
}

func (reader *rowReader) getPosition(column string) diagnostic.Position {
	return diagnostic.Position{Row: reader.row.Number, Column: column}
}
