// Package enum converts between the string types that the contract, the domain and the database
// use for one enumeration.
package enum

// Convert returns values with the element type To. The result is never nil.
func Convert[To, From ~string](values []From) []To {
	converted := make([]To, len(values))
	for index, value := range values {
		converted[index] = To(value)
	}
	return converted
}
