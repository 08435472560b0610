package httpapi

import (
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
)

// sanitiseValue removes from decoded JSON the NUL characters, which PostgreSQL cannot store, and the
// properties that schema does not declare. encoding/json matches names without regard to case, so
// an undeclared "NOTE" would otherwise reach the field "note" unvalidated.
func sanitiseValue(value any, schema *openapi3.Schema) any {
	switch typed := value.(type) {
	case string:
		return strings.ReplaceAll(typed, "\x00", "")
	case []any:
		if schema.Items != nil {
			for index, element := range typed {
				typed[index] = sanitiseValue(element, schema.Items.Value)
			}
		}
	case map[string]any:
		for name, property := range typed {
			if propertySchema := findPropertySchema(schema, name); propertySchema != nil {
				typed[name] = sanitiseValue(property, propertySchema)
			} else {
				delete(typed, name)
			}
		}
	}
	return value
}

func findPropertySchema(schema *openapi3.Schema, name string) *openapi3.Schema {
	if property := schema.Properties[name]; property != nil {
		return property.Value
	}
	for _, alternatives := range []openapi3.SchemaRefs{schema.AllOf, schema.AnyOf, schema.OneOf} {
		for _, alternative := range alternatives {
			if property := findPropertySchema(alternative.Value, name); property != nil {
				return property
			}
		}
	}
	return nil
}
