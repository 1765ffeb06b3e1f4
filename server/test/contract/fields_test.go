package contract_test

import (
	"maps"
	"slices"

	"github.com/getkin/kin-openapi/openapi3"

	"thirdrow/server/test/testserver"
)

// field is a parameter of a request, its body, or a value at any depth of that body.
type field struct {
	// name has the form "createSheet.body.slots[].date".
	name   string
	schema *openapi3.Schema
	// value is nil if the request omits the field.
	value any
	// isJSON is false in a path, query or form, where every value is text.
	isJSON bool
	// buildRequest returns a copy of the request in which the field has another value.
	buildRequest func(value any) request
}

// listFields returns the fields to which the request gives a value.
func (r request) listFields() []field {
	return slices.DeleteFunc(r.listDeclaredFields(), func(candidate field) bool { return candidate.value == nil })
}

// listDeclaredFields returns all fields of the request's operation, except headers.
func (r request) listDeclaredFields() []field {
	target := r.getOperation()
	var fields []field
	for _, reference := range target.parameters {
		if parameter := reference.Value; parameter.In != openapi3.ParameterInHeader {
			fields = append(fields, field{
				name: r.operationID + "." + parameter.Name, schema: parameter.Schema.Value, value: r.parameters[parameter.Name],
				buildRequest: func(value any) request {
					return request{r.operationID, testserver.MergeJSON(r.parameters, JSON{parameter.Name: value}), r.body}
				},
			})
		}
	}
	if target.bodySchema == nil {
		return fields
	}
	return append(fields, expandField(field{
		name: r.operationID + ".body", schema: target.bodySchema, value: r.body, isJSON: target.contentType == jsonType,
		buildRequest: func(value any) request { return request{r.operationID, r.parameters, value} },
	})...)
}

// expandField returns parent and its descendants. An array is represented by its first element.
func expandField(parent field) []field {
	if len(parent.schema.AllOf) > 0 { // The contract uses allOf only to make a reference nullable.
		referencedSchema := *parent.schema.AllOf[0].Value
		referencedSchema.Nullable = parent.schema.Nullable
		parent.schema = &referencedSchema
	}
	fields := []field{parent}
	if items := parent.schema.Items; items != nil {
		element := field{name: parent.name + "[]", schema: items.Value, isJSON: parent.isJSON}
		element.buildRequest = func(value any) request { return parent.buildRequest([]any{value}) }
		if parent.value != nil {
			element.value = parent.value.([]any)[0]
		}
		fields = append(fields, expandField(element)...)
	}
	object, _ := parent.value.(JSON)
	for _, key := range slices.Sorted(maps.Keys(parent.schema.Properties)) {
		fields = append(fields, expandField(field{
			name: parent.name + "." + key, schema: parent.schema.Properties[key].Value, value: object[key], isJSON: parent.isJSON,
			buildRequest: func(value any) request { return parent.buildRequest(testserver.MergeJSON(object, JSON{key: value})) },
		})...)
	}
	return fields
}

// listExampleFields returns the fields of all examples, in the same order for every fixture.
func (f fixture) listExampleFields() []field {
	var fields []field
	for _, example := range f.listExamples() {
		fields = append(fields, example.listFields()...)
	}
	return fields
}
