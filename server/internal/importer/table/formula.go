package table

import "strings"

// A spreadsheet evaluates a CSV cell that starts with one of these characters.
const formulaTriggers = "=+-@"

// escapeFormula prefixes an apostrophe to text that a spreadsheet would
// evaluate, and to text that unescapeFormula would otherwise shorten.
func escapeFormula(text string) string {
	if startsWithTrigger(text) {
		return "'" + text
	}
	return text
}

func unescapeFormula(cell string) string {
	if text, found := strings.CutPrefix(cell, "'"); found && startsWithTrigger(text) {
		return text
	}
	return cell
}

func startsWithTrigger(text string) bool {
	text = strings.TrimLeft(text, "' \t\r\n\f")
	return text != "" && strings.Contains(formulaTriggers, text[:1])
}
