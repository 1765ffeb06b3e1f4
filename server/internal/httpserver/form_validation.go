package httpserver

import (
	"net/url"
	"strconv"

	"github.com/getkin/kin-openapi/openapi3"

	"thirdrow/server/api"
)

// ValidateForm checks a form against a schema of the contract whose properties are strings, booleans
// and arrays of strings. Its errors read like those of a JSON body.
func ValidateForm(schemaName string, values url.Values) error {
	spec, err := api.LoadSpec()
	if err != nil {
		return err
	}
	schema := spec.Components.Schemas[schemaName].Value
	body := map[string]any{}
	for name, property := range schema.Properties {
		var elements []any
		for _, value := range values[name] {
			elements = append(elements, value)
		}
		if len(elements) == 0 {
			continue
		}
		body[name] = elements[0]
		if property.Value.Type.Is(openapi3.TypeArray) {
			body[name] = elements
		} else if value, err := strconv.ParseBool(values.Get(name)); err == nil && property.Value.Type.Is(openapi3.TypeBoolean) {
			body[name] = value
		}
	}
	if err := schema.VisitJSON(body, formatOptions...); err != nil {
		return explainValidationError(err)
	}
	return checkNotNilID("id", values.Get("id"))
}
