package cli

import (
	"encoding/json"
	"fmt"
	"io"
	"strings"
	"text/tabwriter"
	"unicode"

	"gabayhalal/server/internal/directory"
)

// printer writes text that may come from users. It escapes control characters,
// so that the text cannot move the cursor, forge a line or reorder a line.
type printer struct {
	writer io.Writer
}

// printLine writes exactly one line.
func (output printer) printLine(format string, arguments ...any) {
	fmt.Fprintln(output.writer, escapeControlCharacters(fmt.Sprintf(format, arguments...)))
}

// printLines writes text and keeps its line breaks.
func (output printer) printLines(text string) {
	for line := range strings.SplitSeq(text, "\n") {
		output.printLine("%s", line)
	}
}

func (output printer) printWarnings(warnings []string) {
	for _, warning := range warnings {
		output.printLine("Warning: %s", warning)
	}
}

func (output printer) printError(err error) {
	output.printLines("Error: " + strings.ReplaceAll(err.Error(), "\t", "  "))
}

// printTable writes rows in aligned columns.
func (output printer) printTable(rows [][]string) {
	var text strings.Builder
	table := tabwriter.NewWriter(&text, 0, 0, 2, ' ', 0)
	for _, row := range rows {
		for _, cell := range row {
			fmt.Fprint(table, escapeControlCharacters(cell), "\t")
		}
		fmt.Fprintln(table)
	}
	_ = table.Flush() // A strings.Builder never fails.
	for line := range strings.Lines(text.String()) {
		fmt.Fprintln(output.writer, strings.TrimRight(line, " \n"))
	}
}

// printFieldChanges writes one indented line for each change.
func (output printer) printFieldChanges(changes []directory.FieldChange) {
	for _, change := range changes {
		output.printLine("    %s: %q -> %q", change.Field, change.Before, change.After)
	}
}

// printIqamahDiff writes one indented line for each removed or added row.
func (output printer) printIqamahDiff(diff directory.IqamahDiff) {
	for _, row := range diff.Removed {
		output.printLine("    - %s", &row)
	}
	for _, row := range diff.Added {
		output.printLine("    + %s", &row)
	}
}

// printJSON writes value on one line. A nil slice is written as null.
func (output printer) printJSON(value any) error {
	text, err := json.Marshal(value)
	if err != nil {
		return err
	}
	output.printLine("%s", text)
	return nil
}

// escapeControlCharacters uses the \uXXXX form, which is also valid in JSON strings.
func escapeControlCharacters(text string) string {
	var escaped strings.Builder
	for _, character := range text {
		if unicode.In(character, unicode.Cc, unicode.Bidi_Control, unicode.Zl, unicode.Zp) {
			fmt.Fprintf(&escaped, `\u%04x`, character)
		} else {
			escaped.WriteRune(character)
		}
	}
	return escaped.String()
}

// formatCount returns "1 place" or "2 places" for the noun "place".
func formatCount(count int, noun string) string {
	if count == 1 {
		return "1 " + noun
	}
	return fmt.Sprintf("%d %ss", count, noun)
}
