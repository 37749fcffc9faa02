package placesheet

import (
	"cmp"
	"fmt"
	"slices"

	"gabayhalal/server/api"
	"gabayhalal/server/internal/boundary"
	"gabayhalal/server/internal/contact"
	"gabayhalal/server/internal/directory"
	"gabayhalal/server/internal/importer"
)

// setField parses cell into the field named column. Links are read together, by readLinks.
func (reader *rowReader) setField(column, cell string) (err error) {
	place := reader.place
	switch column {
	case "category":
		place.Category = parseCategory(cell)
	case "subcategory":
		place.Subcategory = directory.NormalizeSubcategory(cell)
	case "name":
		place.Name = directory.CleanLine(cell)
	case "address":
		place.Address = directory.CleanLine(cell)
	case "city":
		place.City = boundary.NormalizeCity(directory.CleanLine(cell))
	case "province":
		place.Province, err = parseProvince(cell)
	case "lat":
		place.Lat, err = parseCoordinate(cell)
	case "lng":
		place.Lng, err = parseCoordinate(cell)
	case "phone":
		// A cell without a usable number leaves the stored numbers in place.
		if phones := importer.ReadPhones(cell, reader.getPosition(column), reader.diagnostics); phones != "" || cell == "" {
			place.Phone = phones
		}
	case "badges":
		place.Badges = parseBadges(cell)
	case "halalStatement":
		place.HalalStatement = directory.CleanLines(cell)
	case "sourceLabel":
		place.SourceLabel = directory.CleanLine(cell)
	case "sourceCheckedAt":
		place.SourceCheckedAt, err = reader.parseCheckDate(cell)
	case "hoursText":
		place.HoursText = directory.CleanLines(cell)
	case "tags":
		place.Tags = directory.SplitList(cell)
	}
	return err
}

func parseProvince(cell string) (api.Province, error) {
	province, found := boundary.ParseProvince(cell)
	if !found && cell != "" {
		return "", fmt.Errorf("%q is not one of the 82 provinces or Metro Manila; correct it, or leave it empty to use the boundaries", cell)
	}
	return api.Province(province), nil
}

func (reader *rowReader) parseCheckDate(cell string) (directory.Date, error) {
	date, err := reader.dates.Parse(cell)
	if err == nil && date > reader.options.Today {
		reader.diagnostics.AddWarning(reader.getPosition("sourceCheckedAt"), "%s is in the future", date)
	}
	return date, err
}

// readLinks keeps a stored link when its column is absent or its cell is unusable.
func (reader *rowReader) readLinks() {
	if !reader.isEdited("website", "facebook") {
		return
	}
	place := reader.place
	website, facebook := reader.getCell("website"), reader.getCell("facebook")
	links, problems := importer.ReadLinks(website, facebook, reader.getPosition(""), reader.diagnostics)
	isRejected := func(field string) bool {
		return slices.ContainsFunc(problems, func(problem contact.LinkProblem) bool { return problem.Field == field })
	}
	if reader.isEdited("website") && !isRejected(contact.WebsiteField) {
		place.Website = links.Website
	}
	if reader.isEdited("facebook") && !isRejected(contact.FacebookField) {
		place.Facebook = links.Facebook
	} else {
		place.Facebook = cmp.Or(links.Facebook, place.Facebook)
	}
}
