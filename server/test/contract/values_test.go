package contract_test

import (
	"encoding/json"
	"maps"
	"math"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
)

const (
	textWithNUL = "a\x00b"
	invalidUTF8 = "a\xff\xc3b"
	mebibyte    = 1 << 20
)

var valuesByType = map[string]any{"string": "text", "number": 1.5, "boolean": true, "array": []any{[]any{}}, "object": JSON{}}

var invalidValuesByFormat = map[string][]any{
	"date":      {"0000-01-01", "1999-12-31", "9999-12-31", "2027-02-30", "2027-03-09T00:00:00Z"},
	"date-time": {"0001-01-01T00:00:00Z", "9999-12-31T23:59:59Z", "2027-03-09T25:00:00Z", "2027-03-09T16:00:00+99:00", "2027-03-09"},
	"binary":    {"", strings.Repeat("x", 10*mebibyte+1)},
}

var extremeValuesByFormat = map[string][]any{
	"date":      {"2000-01-01", "2100-12-31"},
	"date-time": {"2000-01-01T00:00:00+23:59", "2100-12-31T23:59:59.999999999-23:59"},
	"double":    {math.SmallestNonzeroFloat64, math.MaxFloat64, -math.MaxFloat64},
}

// listInvalidValues returns values that the server must refuse.
func listInvalidValues(target field) []any {
	values := listWrongTypes(target)
	switch schema := target.schema; schema.Type.Slice()[0] {
	case openapi3.TypeString:
		return append(values, listInvalidStrings(target)...)
	case openapi3.TypeInteger, openapi3.TypeNumber:
		return append(values, listInvalidNumbers(schema)...)
	case openapi3.TypeArray:
		return append(values, listInvalidArrays(schema, target.value.([]any))...)
	case openapi3.TypeObject:
		return append(values, listIncompleteObjects(schema, target.value.(JSON))...)
	default:
		return values
	}
}

func listWrongTypes(target field) []any {
	if !target.isJSON {
		if target.schema.Type.Is(openapi3.TypeNumber) || target.schema.Type.Is(openapi3.TypeBoolean) {
			return []any{"text", "null", "NaN", "Inf", textWithNUL, invalidUTF8}
		}
		return nil
	}
	var values []any
	for typeName, value := range valuesByType {
		if !target.schema.Type.Is(typeName) {
			values = append(values, value)
		}
	}
	if !target.schema.Nullable {
		values = append(values, nil)
	}
	return values
}

func listInvalidStrings(target field) []any {
	schema := target.schema
	values := slices.Clone(invalidValuesByFormat[schema.Format])
	if isFreeText(schema) {
		values = append(values, strings.Repeat("x", int(*schema.MaxLength)+1))
	} else {
		values = append(values, "null", invalidUTF8, strings.Repeat("x", 5000))
	}
	if target.isJSON || !isFreeText(schema) {
		values = append(values, textWithNUL)
	}
	if schema.MinLength > 0 {
		values = append(values, "", " \t\n")
	}
	if schema.Format == "uuid" && strings.HasSuffix(target.name, ".id") {
		values = append(values, uuid.Nil)
	}
	return values
}

// isFreeText is false for a string without a maxLength, which must then refuse a long value.
func isFreeText(schema *openapi3.Schema) bool {
	return schema.MaxLength != nil
}

func listInvalidNumbers(schema *openapi3.Schema) []any {
	values := []any{json.Number("1e999")}
	if schema.Type.Is(openapi3.TypeInteger) {
		values = append(values, math.MaxInt32+1, math.MinInt64, math.MaxFloat64)
	}
	if schema.Min != nil {
		values = append(values, *schema.Min-1, *schema.Max+1)
	}
	return values
}

func listInvalidArrays(schema *openapi3.Schema, elements []any) []any {
	var values []any
	if schema.MinItems > 0 {
		values = append(values, []any{})
	}
	if schema.MaxItems != nil {
		values = append(values, slices.Repeat(elements, int(*schema.MaxItems)+1))
	}
	if schema.UniqueItems {
		values = append(values, slices.Repeat(elements, 2))
	}
	return values
}

func listIncompleteObjects(schema *openapi3.Schema, object JSON) []any {
	var values []any
	for _, key := range schema.Required {
		remainder := maps.Clone(object)
		delete(remainder, key)
		values = append(values, remainder)
	}
	return values
}

// listExtremeValues returns values at the contract's limits, which the server may accept or refuse.
func listExtremeValues(target field) []any {
	schema := target.schema
	values := slices.Clone(extremeValuesByFormat[schema.Format])
	if schema.Nullable {
		values = append(values, nil)
	}
	if schema.Min != nil {
		values = append(values, *schema.Min, *schema.Max)
	}
	if elements, isArray := target.value.([]any); isArray {
		values = append(values, []any{}, slices.Repeat(elements, 2))
	}
	if !isFreeText(schema) {
		return values
	}
	values = append(values, strings.Repeat("🚗", int(*schema.MaxLength)/4), "<b>'\"\\%s\r\n\x1b\u202e")
	if target.isJSON {
		return append(values, json.RawMessage(`"`+invalidUTF8+`\ud800"`))
	}
	return append(values, textWithNUL, invalidUTF8)
}
