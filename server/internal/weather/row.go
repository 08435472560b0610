package weather

import (
	"cmp"
	"errors"
	"fmt"
	"math"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/samber/lo"

	"galbe.fr/server/internal/form"
)

const maxTemperatureMagnitude = 60

var (
	dateLayouts           = []string{"2006/1/2", "2/1/2006", "2/1/06"}
	dateSeparatorReplacer = strings.NewReplacer("-", "/", ".", "/")
	// midnightPattern is the time that a spreadsheet appends to a date in a date-time column.
	midnightPattern = regexp.MustCompile(`[ T]0?0:00(:00)?$`)
	numberReplacer  = strings.NewReplacer(",", ".", "−", "-")
	numberPattern   = regexp.MustCompile(`^[+-]?([0-9]+(\.[0-9]+)?|\.[0-9]+)$`)
)

// wordsByCondition lists the English and French words that a file can use besides the condition's own name.
var wordsByCondition = map[Condition][]string{
	Clear:        {"sunny", "sun", "clear sky", "soleil", "ensoleillé", "dégagé", "ciel dégagé", "clair", "ciel clair", "beau", "beau temps"},
	PartlyCloudy: {"partly sunny", "sunny spells", "éclaircies", "partiellement nuageux", "peu nuageux", "variable"},
	Cloudy:       {"overcast", "clouds", "nuageux", "très nuageux", "nuages", "couvert"},
	Fog:          {"foggy", "mist", "brouillard", "brume"},
	Rain:         {"rainy", "showers", "drizzle", "pluie", "pluies", "pluvieux", "averse", "averses", "bruine"},
	Snow:         {"snowy", "neige", "neigeux"},
	Hail:         {"grêle"},
	Thunderstorm: {"thunderstorms", "storm", "stormy", "orage", "orages", "orageux"},
}

var conditionsByFoldedWord = indexConditions()

func indexConditions() map[string]Condition {
	conditions := make(map[string]Condition)
	for condition, words := range wordsByCondition {
		for _, word := range append(words, string(condition)) {
			conditions[form.FoldText(word)] = condition
		}
	}
	return conditions
}

func parseForecast(cells, header, departments []string) (Forecast, error) {
	cellsByColumn := make(map[string]string)
	for index, cell := range cells {
		column := lo.NthOrEmpty(header, index)
		if column == "" && cell != "" {
			return Forecast{}, fmt.Errorf("cell %d, %q, is under no column; in a comma-separated file, a decimal comma needs quotes", index+1, cell)
		}
		cellsByColumn[column] = cell
	}
	var firstError error
	forecast := Forecast{
		Department: parseCell(cellsByColumn, "department", &firstError, func(cell string) (string, error) {
			return parseDepartment(cell, departments)
		}),
		Date:                     parseCell(cellsByColumn, "date", &firstError, parseDate),
		Condition:                parseCell(cellsByColumn, "condition", &firstError, parseCondition),
		MinTemperature:           parseCell(cellsByColumn, "min_temperature", &firstError, parseTemperature),
		MaxTemperature:           parseCell(cellsByColumn, "max_temperature", &firstError, parseTemperature),
		PrecipitationProbability: parseCell(cellsByColumn, "precipitation_probability", &firstError, parseProbability),
	}
	if firstError == nil && forecast.MinTemperature > forecast.MaxTemperature {
		return Forecast{}, fmt.Errorf("min_temperature %g exceeds max_temperature %g", forecast.MinTemperature, forecast.MaxTemperature)
	}
	return forecast, firstError
}

// parseCell stores its error in firstError unless that already holds one.
func parseCell[Value any](cellsByColumn map[string]string, column string, firstError *error, parse func(string) (Value, error)) Value {
	cell := cellsByColumn[column]
	value, err := parse(cell)
	if cell == "" {
		*firstError = cmp.Or(*firstError, fmt.Errorf("%s is empty", column))
	} else if err != nil {
		*firstError = cmp.Or(*firstError, fmt.Errorf("%s %.40q %w", column, cell, err))
	}
	return value
}

// parseDepartment restores the leading zero that a spreadsheet drops.
func parseDepartment(cell string, departments []string) (string, error) {
	department := strings.ToUpper(lo.Ternary(len(cell) == 1, "0"+cell, cell))
	if !slices.Contains(departments, department) {
		return "", errors.New("is not a metropolitan department (01 to 95, with 2A and 2B instead of 20)")
	}
	return department, nil
}

func parseDate(cell string) (time.Time, error) {
	text := dateSeparatorReplacer.Replace(midnightPattern.ReplaceAllString(cell, ""))
	for _, layout := range dateLayouts {
		if date, err := time.Parse(layout, text); err == nil {
			return date, nil
		}
	}
	return time.Time{}, errors.New("is not a valid date of the form 2027-01-31 or 31/01/2027")
}

func parseCondition(cell string) (Condition, error) {
	condition, found := conditionsByFoldedWord[form.FoldText(cell)]
	if !found {
		return "", errors.New("is not clear, partly_cloudy, cloudy, fog, rain, snow, hail or thunderstorm, or their French names")
	}
	return condition, nil
}

func parseTemperature(cell string) (float64, error) {
	temperature, isNumber := parseNumber(cell, "°C")
	if !isNumber || math.Abs(temperature) > maxTemperatureMagnitude {
		return 0, fmt.Errorf("is not a number of degrees Celsius from -%d to %[1]d", maxTemperatureMagnitude)
	}
	return temperature, nil
}

// parseProbability refuses fractions, since 0.4 could mean 40%.
func parseProbability(cell string) (int, error) {
	percent, isNumber := parseNumber(cell, "%")
	if !isNumber || percent < 0 || percent > 100 || percent != math.Trunc(percent) {
		return 0, errors.New("is not a whole percentage from 0 to 100")
	}
	return int(percent), nil
}

// parseNumber accepts a decimal point or comma, and an optional unit.
func parseNumber(cell, unit string) (number float64, isNumber bool) {
	text := numberReplacer.Replace(strings.TrimSpace(strings.TrimSuffix(cell, unit)))
	number, err := strconv.ParseFloat(text, 64)
	return number, err == nil && numberPattern.MatchString(text)
}
