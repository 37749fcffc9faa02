package importer

import (
	"gabayhalal/server/internal/contact"
	"gabayhalal/server/internal/importer/diagnostic"
)

// ReadPhones normalises a list of phones and warns of each one that it leaves out.
func ReadPhones(text string, position diagnostic.Position, diagnostics *diagnostic.List) string {
	phones, rejected := contact.NormalizePhones(text)
	position.Column = "phone"
	for _, entry := range rejected {
		diagnostics.AddWarning(position, "%q is not a complete, current Philippine number; it is left out", entry)
	}
	return phones
}

// ReadLinks normalises links and warns of each one that it leaves out.
func ReadLinks(website, facebook string, position diagnostic.Position, diagnostics *diagnostic.List) (contact.Links, []contact.LinkProblem) {
	links, problems := contact.NormalizeLinks(website, facebook)
	for _, problem := range problems {
		position.Column = problem.Field
		diagnostics.AddWarning(position, "%q %s; it is left out", problem.Value, problem.Reason)
	}
	return links, problems
}
