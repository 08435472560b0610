package repaircase

const (
	// referenceAlphabet is Crockford's base 32, which omits the letters that look like digits.
	referenceAlphabet = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
	referenceLength   = 6
	// referenceMultiplier is odd, so the first 32⁶ numbers all have different references.
	referenceMultiplier = 663_608_941
)

// FormatReference returns the code that people quote for a request's number, such as "G-4F7K2M".
// Consecutive numbers give unlike codes, so a mistyped one rarely names a neighbouring case.
func FormatReference(number int64) string {
	const base = int64(len(referenceAlphabet))
	reference, value := []byte("G-"), number*referenceMultiplier
	for range referenceLength {
		reference = append(reference, referenceAlphabet[value%base])
		value /= base
	}
	return string(reference)
}
