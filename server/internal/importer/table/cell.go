package table

import (
	"slices"
	"strings"
)

const maxPlaceholderLength = 4

var (
	placeholders  = []string{"", "-", "--", "–", "—", "n/a", "none", "null"}
	formulaErrors = []string{"#N/A", "#NAME?", "#REF!", "#VALUE!", "#DIV/0!", "#NUM!", "#ERROR!"}
)

// IsBlank reports whether cell is empty or a placeholder such as "-" or "N/A".
func IsBlank(cell string) bool {
	return len(cell) <= maxPlaceholderLength && slices.Contains(placeholders, strings.ToLower(cell))
}

// IsFormulaError reports whether cell is the result of a failed formula.
func IsFormulaError(cell string) bool {
	return slices.Contains(formulaErrors, cell)
}
