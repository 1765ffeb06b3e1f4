package httpserver

import (
	"errors"
	"fmt"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"

	"thirdrow/server/internal/apperror"
)

var upperCaseLetter = regexp.MustCompile(`[A-Z]`)

// secretFields are the request fields whose values grant access, so no error quotes them.
var secretFields = []string{"url", "code", "inviteCode", "pushToken"}

// explainValidationError gives the validator's error a message for users, and details that name the
// parameter and its value.
func explainValidationError(err error) error {
	schemaError, isSchemaError := errors.AsType[*openapi3.SchemaError](err)
	if !isSchemaError {
		return fmt.Errorf("%.200s: %w", err.Error(), errMalformedRequest)
	}
	path := schemaError.JSONPointer()
	if requestError, isRequestError := errors.AsType[*openapi3filter.RequestError](err); isRequestError && requestError.Parameter != nil {
		path = []string{requestError.Parameter.Name}
	}
	if len(path) == 0 {
		return fmt.Errorf("body: %s: %w", schemaError.Reason, errMalformedRequest)
	}

	cause := apperror.NewInvalidInput(describeViolation(formatFieldLabel(path), schemaError))
	if schemaError.SchemaField == "required" {
		return fmt.Errorf("%s is missing: %w", strings.Join(path, "."), cause)
	}
	if slices.Contains(secretFields, path[0]) {
		return fmt.Errorf("%s: %.200s: %w", path[0], schemaError.Reason, cause)
	}
	return fmt.Errorf("%s=%.100q: %.200s: %w", strings.Join(path, "."), fmt.Sprint(schemaError.Value), schemaError.Reason, cause)
}

// formatFieldLabel turns the path ["kids", "0", "driverNotes"] into "driver notes".
func formatFieldLabel(path []string) string {
	var fieldName string
	for _, segment := range path {
		if _, err := strconv.Atoi(segment); err != nil {
			fieldName = segment
		}
	}
	return strings.ToLower(upperCaseLetter.ReplaceAllString(fieldName, " $0"))
}

func describeViolation(label string, violation *openapi3.SchemaError) string {
	schema := violation.Schema
	switch violation.SchemaField {
	case "required", "minLength", "minItems":
		return fmt.Sprintf("The %s can’t be empty.", label)
	case "maxLength":
		return fmt.Sprintf("The %s can have at most %d characters.", label, *schema.MaxLength)
	case "maxItems":
		return fmt.Sprintf("There can be at most %d %s.", *schema.MaxItems, label)
	case "minimum":
		return fmt.Sprintf("The value of %s must be at least %g.", label, *schema.Min)
	case "maximum":
		return fmt.Sprintf("The value of %s can be at most %g.", label, *schema.Max)
	default:
		return fmt.Sprintf("Please check the %s and try again.", label)
	}
}
