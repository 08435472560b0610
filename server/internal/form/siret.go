package form

import (
	"regexp"
	"strings"

	"galbe.fr/server/internal/problem"
)

const (
	sirenLength = 9
	// laPosteSIREN has more establishments than the Luhn checksum can number.
	laPosteSIREN        = "356000000"
	laPosteDigitDivisor = 5
)

var siretPattern = regexp.MustCompile(`^[0-9]{14}$`)

// ParseSIRET returns the 14 digits of a SIRET. Its checksums do not prove that the business exists.
func (p *Parser) ParseSIRET(field, input string) string {
	siret := p.ParseText(field, RemoveSeparators(input))
	if siret != "" && !isValidSIRET(siret) {
		p.AddError(field, problem.FieldInvalid)
	}
	return siret
}

func isValidSIRET(siret string) bool {
	if !siretPattern.MatchString(siret) {
		return false
	}
	siren := siret[:sirenLength]
	if strings.Trim(siren, "0") == "" || !hasLuhnChecksum(siren) {
		return false
	}
	return hasLuhnChecksum(siret) || siren == laPosteSIREN && sumDigits(siret)%laPosteDigitDivisor == 0
}

// AppendLuhnDigit returns digits followed by their Luhn check digit.
func AppendLuhnDigit(digits string) string {
	sum := 0
	for index, character := range digits {
		digit := int(character - '0')
		if (len(digits)-index)%2 == 1 {
			digit = 2*digit%10 + 2*digit/10
		}
		sum += digit
	}
	return digits + string(rune('0'+(10-sum%10)%10))
}

func hasLuhnChecksum(digits string) bool {
	return AppendLuhnDigit(digits[:len(digits)-1]) == digits
}

func sumDigits(digits string) (sum int) {
	for _, character := range digits {
		sum += int(character - '0')
	}
	return sum
}
