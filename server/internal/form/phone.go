package form

import (
	"regexp"
	"strings"

	"github.com/nyaruka/phonenumbers"

	"galbe.fr/server/internal/problem"
)

const frenchPrefix = "+33"

var overseasRegions = []string{"GP", "MQ", "GF", "RE", "YT"}

// French numbers are matched more loosely than their allocated ranges, which change.
var (
	frenchMobilePattern = regexp.MustCompile(`^\+33[67]\d{8}$`)
	frenchPhonePattern  = regexp.MustCompile(`^\+33[1-9]\d{8}$`)
	typedPhonePattern   = regexp.MustCompile(`^[+\d()/]+$`)
)

// ParseMobile returns a French mobile number, or a foreign number, in E.164.
func (p *Parser) ParseMobile(field, input string) string {
	return p.parsePhone(field, input, frenchMobilePattern)
}

// ParsePhone is ParseMobile that also accepts French landlines.
func (p *Parser) ParsePhone(field, input string) string {
	return p.parsePhone(field, input, frenchPhonePattern)
}

func (p *Parser) parsePhone(field, input string, frenchPattern *regexp.Regexp) string {
	compact := p.ParseText(field, RemoveSeparators(input))
	if compact == "" {
		return ""
	}
	if number, err := parseNumber(compact); err == nil && typedPhonePattern.MatchString(compact) {
		phone := phonenumbers.Format(number, phonenumbers.E164)
		if frenchPattern.MatchString(phone) || !strings.HasPrefix(phone, frenchPrefix) && phonenumbers.IsValidNumber(number) {
			return phone
		}
	}
	p.AddError(field, problem.FieldInvalid)
	return ""
}

// parseNumber gives a mobile of the overseas departments its own country code. It is typed with a
// leading 06 too, but cannot be reached under +33.
func parseNumber(compact string) (*phonenumbers.PhoneNumber, error) {
	number, err := phonenumbers.Parse(compact, "FR")
	if err != nil || phonenumbers.IsValidNumber(number) || !strings.HasPrefix(compact, "06") {
		return number, err
	}
	for _, region := range overseasRegions {
		if overseas, err := phonenumbers.Parse(compact, region); err == nil && phonenumbers.IsValidNumber(overseas) {
			return overseas, nil
		}
	}
	return number, nil
}

// FormatPhone returns an E.164 number as people read it: "06 12 34 56 78", or with its country code.
func FormatPhone(phone string) string {
	number, err := phonenumbers.Parse(phone, "FR")
	switch {
	case err != nil:
		return phone
	case strings.HasPrefix(phone, frenchPrefix):
		return phonenumbers.Format(number, phonenumbers.NATIONAL)
	default:
		return phonenumbers.Format(number, phonenumbers.INTERNATIONAL)
	}
}
