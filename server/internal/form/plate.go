package form

import (
	"regexp"
	"strings"

	"galbe.fr/server/internal/problem"
)

var (
	// sivPlatePattern is the format issued since 2009. It has no I, O or U.
	sivPlatePattern = regexp.MustCompile(`^([A-HJ-NP-TV-Z]{2})(\d{3})([A-HJ-NP-TV-Z]{2})$`)
	// fniPlatePattern is the earlier format, which ends in a department.
	fniPlatePattern = regexp.MustCompile(`^(\d{1,4})([A-Z]{1,3})(\d{2}|2[AB]|97[1-6])$`)
)

// ParsePlate returns a French number plate as "AB-123-CD" or "1234 AB 56".
func (p *Parser) ParsePlate(field, input string) string {
	compact := p.ParseText(field, strings.ToUpper(RemoveSeparators(input)))
	if compact == "" {
		return ""
	}
	if groups := sivPlatePattern.FindStringSubmatch(compact); groups != nil && groups[2] != "000" && !strings.Contains(compact, "SS") {
		return strings.Join(groups[1:], "-")
	}
	if groups := fniPlatePattern.FindStringSubmatch(compact); groups != nil {
		return strings.Join(groups[1:], " ")
	}
	p.AddError(field, problem.FieldInvalid)
	return ""
}
