package httpserver

import (
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"

	"thirdrow/server/internal/apperror"
)

const maxJSONBodyBytes = 1 << 20

var (
	errBodyTooLarge = apperror.New(apperror.TooLarge, "body_too_large", "That’s too much to send at once.")
	errNULCharacter = apperror.NewInvalidInput("That text holds a character that can’t be saved. Please retype it.")
)

// readJSONBody returns the request's body with every string trimmed, or nil if an optional body is absent.
func readJSONBody(c *gin.Context, isRequired bool) ([]byte, error) {
	body, err := io.ReadAll(http.MaxBytesReader(c.Writer, c.Request.Body, maxJSONBodyBytes))
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return nil, fmt.Errorf("body exceeds %d bytes: %w", maxJSONBodyBytes, errBodyTooLarge)
	}
	if err == nil && len(body) == 0 && !isRequired {
		return nil, nil
	}
	var value any
	if err := errors.Join(err, json.Unmarshal(body, &value)); err != nil {
		return nil, fmt.Errorf("body is not JSON: %w: %w", err, errMalformedRequest)
	}
	value, err = trimStrings("body", value)
	if err != nil {
		return nil, err
	}
	return json.Marshal(value)
}

// trimStrings also rejects NUL, which JSON allows and PostgreSQL refuses, and a nil id.
func trimStrings(fieldName string, value any) (any, error) {
	var err error
	switch value := value.(type) {
	case string:
		if strings.ContainsRune(value, 0) {
			return nil, fmt.Errorf("%.100s contains NUL: %w", fieldName, errNULCharacter)
		}
		trimmedText := strings.TrimSpace(value)
		return trimmedText, checkNotNilID(fieldName, trimmedText)
	case []any:
		for index, element := range value {
			if value[index], err = trimStrings(fieldName, element); err != nil {
				return nil, err
			}
		}
	case map[string]any:
		for key, field := range value {
			if value[key], err = trimStrings(key, field); err != nil {
				return nil, err
			}
		}
	}
	return value, nil
}
