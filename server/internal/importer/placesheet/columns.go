// Package placesheet converts between places and spreadsheet rows.
package placesheet

import (
	"slices"
	"strings"
	"time"

	"gabayhalal/server/internal/directory"
	"gabayhalal/server/internal/fold"
	"gabayhalal/server/internal/importer/diagnostic"
	"gabayhalal/server/internal/importer/table"
)

// requiredColumns need a value in the row of a new place.
var requiredColumns = []string{"name", "category", "lat", "lng", "sourceLabel", "sourceCheckedAt"}

// columnsByAlias applies when no header has the column's own name.
var columnsByAlias = map[string]string{
	"placeid": "id", "placename": "name", "municipality": "city", "citymunicipality": "city",
	"latitude": "lat", "longitude": "lng", "lon": "lng", "long": "lng",
	"phonenumber": "phone", "telephone": "phone", "contactnumber": "phone", "contactno": "phone", "mobile": "phone",
	"url": "website", "facebookpage": "facebook", "fb": "facebook", "badge": "badges",
	"statement": "halalStatement", "source": "sourceLabel", "checkedat": "sourceCheckedAt", "sourcedate": "sourceCheckedAt",
	"hours": "hoursText", "openinghours": "hoursText", "cuisine": "tags",
}

// Read parses the spreadsheet at path.
func Read(path, sheetName string, diagnostics *diagnostic.List) (*table.Table, error) {
	return table.Read(path, table.Options{
		ResolveHeaders:  resolveHeaders,
		ExpectedHeaders: "id, " + strings.Join(requiredColumns, ", "),
		Sheet:           sheetName,
	}, diagnostics)
}

// FormatRecords returns a header and one record for each place.
func FormatRecords(places []directory.Place) [][]string {
	records := [][]string{listColumns()}
	for index := range places {
		place := &places[index]
		record := []string{place.ID}
		for _, field := range directory.Fields {
			record = append(record, field.Format(place))
		}
		records = append(records, append(record, string(place.Status), place.UpdatedAt.Format(time.RFC3339)))
	}
	return records
}

func listColumns() []string {
	columns := []string{"id"}
	for _, field := range directory.Fields {
		columns = append(columns, field.Name)
	}
	return append(columns, "status", "updatedAt")
}

func resolveHeaders(headers []string) []string {
	knownColumns := listColumns()
	columns := make([]string, len(headers))
	for index, header := range headers {
		key := fold.Key(header)
		if found := slices.IndexFunc(knownColumns, func(column string) bool { return strings.EqualFold(column, key) }); found >= 0 {
			columns[index] = knownColumns[found]
		}
	}
	for index, header := range headers {
		if column := columnsByAlias[fold.Key(header)]; columns[index] == "" && !slices.Contains(columns, column) {
			columns[index] = column
		}
	}
	return columns
}
