// Package form normalises text as people type it, and collects one error per field.
package form

import (
	"net/mail"
	"strings"
	"unicode"

	"galbe.fr/server/internal/problem"
)

// Parser parses the fields of one input. Each method returns the normalised value, or records an error.
type Parser struct {
	// FieldPrefix is the path of a nested input, such as "vehicle.".
	FieldPrefix string

	fields []problem.FieldError
}

// AddError records that field is wrong.
func (p *Parser) AddError(field string, code problem.FieldCode) {
	p.fields = append(p.fields, problem.FieldError{Field: p.FieldPrefix + field, Code: code})
}

// Err returns ValidationFailed with the recorded errors, or nil without any.
func (p *Parser) Err() error {
	if len(p.fields) == 0 {
		return nil
	}
	return problem.NewValidationError(p.fields...)
}

// ParseText trims a required text.
func (p *Parser) ParseText(field, input string) string {
	if isBlankText(input) {
		p.AddError(field, problem.FieldRequired)
		return ""
	}
	return strings.TrimSpace(input)
}

// ParseLine is ParseText for a single line, which has no control character.
func (p *Parser) ParseLine(field, input string) string {
	line := p.ParseText(field, input)
	if strings.ContainsFunc(line, func(r rune) bool { return unicode.In(r, unicode.Cc, unicode.Zl, unicode.Zp) }) {
		p.AddError(field, problem.FieldInvalid)
	}
	return line
}

// ParseOptionalLine is ParseLine for a field that can be blank.
func (p *Parser) ParseOptionalLine(field, input string) string {
	if isBlankText(input) {
		return ""
	}
	return p.ParseLine(field, input)
}

// ParseEmail accepts one bare ASCII address with a dotted domain, and returns it as NormaliseEmail does.
func (p *Parser) ParseEmail(field, input string) string {
	email := p.ParseText(field, NormaliseEmail(input))
	if email == "" {
		return ""
	}
	address, err := mail.ParseAddress(email)
	_, domain, _ := strings.Cut(email, "@")
	isASCII := !strings.ContainsFunc(email, func(r rune) bool { return r > unicode.MaxASCII })
	if err != nil || address.Address != email || !isASCII || !strings.Contains(domain, ".") || strings.HasPrefix(domain, "[") {
		p.AddError(field, problem.FieldInvalid)
	}
	return email
}

// NormaliseEmail returns the form in which addresses are stored and compared.
func NormaliseEmail(input string) string {
	return strings.ToLower(strings.TrimFunc(input, isBlank))
}

// RemoveSeparators removes spaces, dots and dashes of every kind.
func RemoveSeparators(input string) string {
	return strings.Map(func(r rune) rune {
		if isBlank(r) || r == '.' || unicode.Is(unicode.Pd, r) {
			return -1
		}
		return r
	}, input)
}

func isBlankText(input string) bool {
	return strings.TrimFunc(input, isBlank) == ""
}

// isBlank includes the invisible marks that come with text pasted from a contact card.
func isBlank(r rune) bool {
	return unicode.IsSpace(r) || unicode.Is(unicode.Cf, r)
}
