// Package patch copies the fields that a request gives, and leaves the absent ones unchanged.
package patch

import "github.com/oapi-codegen/nullable"

// Apply sets target if the field is present.
func Apply[Value any](target *Value, field *Value) {
	if field != nil {
		*target = *field
	}
}

// ApplyNullable sets target if the field is present, and clears it if the field is null.
func ApplyNullable[Value any](target **Value, field nullable.Nullable[Value]) {
	switch {
	case field.IsNull():
		*target = nil
	case field.IsSpecified():
		*target = new(field.MustGet())
	}
}

// ApplyNullableText is ApplyNullable, with an empty string as another way to clear target.
func ApplyNullableText(target **string, field nullable.Nullable[string]) {
	ApplyNullable(target, field)
	if *target != nil && **target == "" {
		*target = nil
	}
}
