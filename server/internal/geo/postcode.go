package geo

import (
	"errors"
	"fmt"
	"regexp"
	"strings"

	"galbe.fr/server/internal/form"
	"galbe.fr/server/internal/problem"
)

// coverageRadiusKm exceeds the largest distance between a commune and its nearest postcode.
const coverageRadiusKm = 30

var (
	// ErrInvalidPostcode reports input that is not 5 digits.
	ErrInvalidPostcode = errors.New("postcode is not 5 digits")
	// ErrOverseasPostcode reports a 97xxx or 98xxx postcode, which includes Monaco's.
	ErrOverseasPostcode = errors.New("postcode is outside metropolitan France")
	// ErrUnknownPostcode reports a CEDEX or unassigned postcode.
	ErrUnknownPostcode = errors.New("postcode is not assigned to a commune")
	// ErrOutsideCoverage reports a position far from every metropolitan postcode.
	ErrOutsideCoverage = errors.New("position is outside metropolitan France")
)

var postcodePattern = regexp.MustCompile(`^[0-9]{5}$`)

// Postcode is a postal area of metropolitan France.
type Postcode struct {
	Code string
	// City is a display label for the area's main commune, such as "Lyon 3e" or "Nice".
	City  string
	Point Point
}

// FindPostcode returns the postcode that input names, ignoring spaces, dots and hyphens.
// The error wraps ErrInvalidPostcode, ErrOverseasPostcode or ErrUnknownPostcode.
func (t *Table) FindPostcode(input string) (Postcode, error) {
	code := form.RemoveSeparators(input)
	if !postcodePattern.MatchString(code) {
		return Postcode{}, fmt.Errorf("find postcode %q: %w", input, ErrInvalidPostcode)
	}
	if strings.HasPrefix(code, "97") || strings.HasPrefix(code, "98") {
		return Postcode{}, fmt.Errorf("find postcode %q: %w", input, ErrOverseasPostcode)
	}
	postcode, found := t.postcodesByCode[code]
	if !found {
		return Postcode{}, fmt.Errorf("find postcode %q: %w", input, ErrUnknownPostcode)
	}
	return postcode, nil
}

// FindNearestPostcode returns the postcode whose position is nearest to p, and the lowest code when
// several share that position. The table has no boundaries, so the result can be an area next to
// the one that contains p. It returns ErrOutsideCoverage when no postcode is within 30 km.
func (t *Table) FindNearestPostcode(p Point) (Postcode, error) {
	southWest, northEast := CalculateBoundingBox(p, coverageRadiusKm)

	var nearest *Postcode
	nearestDistanceKm := float64(coverageRadiusKm)
	for index := range t.locatedPostcodes {
		candidate := &t.locatedPostcodes[index]
		if !candidate.Point.isInside(southWest, northEast) {
			continue
		}
		if distanceKm := CalculateDistanceKm(p, candidate.Point); distanceKm < nearestDistanceKm {
			nearest, nearestDistanceKm = candidate, distanceKm
		}
	}
	if nearest == nil {
		// The error omits p so that a user's position never reaches the logs.
		return Postcode{}, ErrOutsideCoverage
	}
	return *nearest, nil
}

// ResolveLocation returns the place that exactly one of postcode and point gives. It keeps point as
// the position. Errors: ValidationFailed, and those of FindPostcode and FindNearestPostcode.
func (t *Table) ResolveLocation(postcode *string, point *Point) (Postcode, error) {
	switch {
	case postcode == nil && point == nil:
		return Postcode{}, problem.NewFieldError("postcode", problem.FieldRequired)
	case postcode != nil && point != nil:
		return Postcode{}, problem.NewFieldError("coordinates", problem.FieldInvalid)
	case postcode != nil:
		return t.FindPostcode(*postcode)
	default:
		location, err := t.FindNearestPostcode(*point)
		location.Point = *point
		return location, err
	}
}
