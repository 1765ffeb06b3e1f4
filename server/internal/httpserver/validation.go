package httpserver

import (
	"bytes"
	"fmt"
	"io"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
)

// Every date and instant in a request lies in these years.
const (
	minYear = 2000
	maxYear = 2100
)

var formatOptions = []openapi3.SchemaValidationOption{
	openapi3.WithStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate)),
	openapi3.WithStringFormatValidator("date", newTimeValidator(time.DateOnly)),
	openapi3.WithStringFormatValidator("date-time", newTimeValidator(time.RFC3339)),
}

func newTimeValidator(layout string) openapi3.StringFormatValidator {
	return openapi3.NewCallbackValidator(func(text string) error {
		parsed, err := time.Parse(layout, text)
		if err == nil && (parsed.Year() < minYear || parsed.Year() > maxYear) {
			return fmt.Errorf("year %d is outside %d to %d", parsed.Year(), minYear, maxYear)
		}
		return err
	})
}

// checkNotNilID keeps the nil UUID from becoming a row's id, because the server reads it as "no row".
func checkNotNilID(fieldName, text string) error {
	if id, err := uuid.Parse(text); fieldName == "id" && err == nil && id == uuid.Nil {
		return fmt.Errorf("id is the nil UUID: %w", errMalformedRequest)
	}
	return nil
}

// validateRequest checks parameters and JSON bodies against the contract. The handler of a
// multipart route limits and checks its own body.
func validateRequest(routes routeIndex) gin.HandlerFunc {
	return func(c *gin.Context) {
		route := routes.getRoute(c)
		var body []byte
		if hasJSONBody(route.Operation) {
			var err error
			if body, err = readJSONBody(c, route.Operation.RequestBody.Value.Required); err != nil {
				abortWithError(c, err)
				return
			}
			c.Request.Body = io.NopCloser(bytes.NewReader(body))
		}
		setRequestHash(c, body)

		pathParams := make(map[string]string, len(c.Params))
		for _, param := range c.Params {
			pathParams[param.Key] = param.Value
		}
		err := openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
			Request:    c.Request,
			PathParams: pathParams,
			Route:      route.Route,
			Options: &openapi3filter.Options{
				ExcludeRequestBody:      body == nil,
				KeepValidatedValue:      true,
				SchemaValidationOptions: formatOptions,
			},
		})
		if err != nil {
			abortWithError(c, explainValidationError(err))
		}
	}
}

func hasJSONBody(operation *openapi3.Operation) bool {
	return operation.RequestBody != nil && operation.RequestBody.Value.Content["application/json"] != nil
}
