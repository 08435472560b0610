package weather

import (
	"encoding/csv"
	"errors"
	"fmt"
	"slices"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/samber/lo"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"galbe.fr/server/internal/form"
)

var (
	columnNames = []string{"department", "date", "condition", "min_temperature", "max_temperature", "precipitation_probability"}
	delimiters  = []rune{',', ';', '\t'}
	// lineEndReplacer covers the lone carriage returns of Excel's "Macintosh" format.
	lineEndReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")
)

// record is a row of the file that is not blank.
type record struct {
	line  int
	cells []string
}

// ParseFile reads a CSV file as an English or a French spreadsheet saves it. It accepts the codes in
// departments. An error names the first wrong line and the cause.
func ParseFile(content []byte, departments []string) ([]Forecast, error) {
	// Excel saves plain "CSV" in Windows-1252, and its Unicode formats with a byte order mark.
	unmarked := lo.Ternary[encoding.Encoding](utf8.Valid(content), unicode.UTF8, charmap.Windows1252)
	text, _, err := transform.Bytes(unicode.BOMOverride(unmarked.NewDecoder()), content)
	if err != nil {
		return nil, fmt.Errorf("decode text: %w", err)
	}
	records := findTable(lineEndReplacer.Replace(string(text)))
	if len(records) == 0 {
		return nil, fmt.Errorf("line 1: no header found; expected a CSV file with the columns %s", strings.Join(columnNames, ", "))
	}
	header, err := parseHeader(records[0].cells)
	if err == nil && len(records) == 1 {
		err = errors.New("no forecast follows the header")
	}
	if err != nil {
		return nil, fmt.Errorf("line %d: %w", records[0].line, err)
	}
	return parseRecords(records[1:], header, departments)
}

// findTable returns the records from the header on. The header is the record that names the most
// columns under any delimiter, and what precedes it is a title.
func findTable(text string) (table []record) {
	bestCount := 0
	for _, delimiter := range delimiters {
		records := readRecords(text, delimiter)
		for index, candidate := range records {
			if count := len(lo.Compact(lo.UniqMap(candidate.cells, findColumnName))); count > bestCount {
				table, bestCount = records[index:], count
			}
		}
	}
	return table
}

func readRecords(text string, delimiter rune) (records []record) {
	reader := csv.NewReader(strings.NewReader(text))
	// With these options, the only error of a read is the end of the text.
	reader.Comma, reader.FieldsPerRecord, reader.LazyQuotes = delimiter, -1, true
	for cells, err := reader.Read(); err == nil; cells, err = reader.Read() {
		cells = lo.Map(cells, func(cell string, _ int) string { return strings.TrimSpace(cell) })
		if len(lo.Compact(cells)) > 0 {
			line, _ := reader.FieldPos(0)
			records = append(records, record{line: line, cells: cells})
		}
	}
	return records
}

// findColumnName returns the column that cell names, or "".
func findColumnName(cell string, _ int) string {
	name := strings.Join(form.FoldWords(cell), "_")
	return lo.Ternary(slices.Contains(columnNames, name), name, "")
}

// parseHeader returns the column name of each cell, which is "" for an empty one.
func parseHeader(cells []string) ([]string, error) {
	header := lo.Map(cells, findColumnName)
	if missing := lo.Without(columnNames, header...); len(missing) > 0 {
		return nil, fmt.Errorf("the header lacks the columns: %s", strings.Join(missing, ", "))
	}
	for index, name := range header {
		if name == "" && cells[index] != "" {
			return nil, fmt.Errorf("column %q is unknown", cells[index])
		}
		if name != "" && slices.Index(header, name) < index {
			return nil, fmt.Errorf("column %s is repeated", name)
		}
	}
	return header, nil
}

func parseRecords(records []record, header, departments []string) ([]Forecast, error) {
	forecasts := make([]Forecast, len(records))
	linesByKey := make(map[string]int)
	for index, current := range records {
		forecast, err := parseForecast(current.cells, header, departments)
		if err != nil {
			return nil, fmt.Errorf("line %d: %w", current.line, err)
		}
		key := fmt.Sprintf("department %s on %s", forecast.Department, forecast.Date.Format(time.DateOnly))
		if line, found := linesByKey[key]; found {
			return nil, fmt.Errorf("line %d: %s is already on line %d", current.line, key, line)
		}
		forecasts[index], linesByKey[key] = forecast, current.line
	}
	if hasMonthFirstDates(forecasts) {
		return nil, fmt.Errorf("line %d: the dates are months apart, so they seem to be month first; write 2027-01-31 or 31/01/2027", records[0].line)
	}
	return forecasts, nil
}

// hasMonthFirstDates recognises consecutive days whose day and month were swapped: they all fall on
// the same day of different months. With a day above 12, such a date is refused as invalid.
func hasMonthFirstDates(forecasts []Forecast) bool {
	days := lo.UniqMap(forecasts, func(forecast Forecast, _ int) int { return forecast.Date.Day() })
	months := lo.UniqMap(forecasts, func(forecast Forecast, _ int) time.Month { return forecast.Date.Month() })
	return len(days) == 1 && len(months) > 1
}
