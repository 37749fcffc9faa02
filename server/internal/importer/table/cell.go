package table

import (
	"slices"
	"strings"
)

var (
	placeholders  = []string{"-", "--", "–", "—", "n/a", "none", "null"}
	formulaErrors = []string{"#N/A", "#NAME?", "#REF!", "#VALUE!", "#DIV/0!", "#NUM!", "#ERROR!"}
)

// IsBlank reports whether cell is empty or a placeholder such as "-" or "N/A".
func IsBlank(cell string) bool {
	return cell == "" || slices.ContainsFunc(placeholders, func(placeholder string) bool { return strings.EqualFold(cell, placeholder) })
}

// IsFormulaError reports whether cell is the result of a failed formula.
func IsFormulaError(cell string) bool {
	return slices.Contains(formulaErrors, cell)
}
