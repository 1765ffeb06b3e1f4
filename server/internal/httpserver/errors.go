package httpserver

import (
	"errors"
	"fmt"
	"net/http"

	"github.com/gin-gonic/gin"

	"thirdrow/server/api"
	"thirdrow/server/internal/apperror"
)

var statusByKind = map[apperror.Kind]int{
	apperror.Invalid:      http.StatusBadRequest,
	apperror.Unauthorized: http.StatusUnauthorized,
	apperror.Forbidden:    http.StatusForbidden,
	apperror.NotFound:     http.StatusNotFound,
	apperror.Conflict:     http.StatusConflict,
	apperror.TooLarge:     http.StatusRequestEntityTooLarge,
	apperror.RateLimited:  http.StatusTooManyRequests,
	apperror.Unavailable:  http.StatusServiceUnavailable,
}

var errMalformedRequest = apperror.NewInvalidInput("We couldn’t read that request. Please check it and try again.")

// DescribeError returns the status and body for err. The text of an internal error stays out of them.
func DescribeError(err error) (int, api.Error) {
	appError, isAppError := errors.AsType[*apperror.Error](err)
	if !isAppError {
		return http.StatusInternalServerError, api.Error{Code: "internal", Message: "Something went wrong on our side. Please try again."}
	}
	body := api.Error{Code: appError.Code, Message: appError.Message}
	// The cause of an outage names internal hosts.
	if details := err.Error(); details != appError.Code && appError.Kind != apperror.Unavailable {
		body.Details = &details
	}
	return statusByKind[appError.Kind], body
}

func abortWithError(c *gin.Context, err error) {
	_ = c.Error(err) // For logRequest.
	c.AbortWithStatusJSON(DescribeError(err))
}

func abortAsMalformed(c *gin.Context, err error) {
	abortWithError(c, fmt.Errorf("%.200s: %w", err.Error(), errMalformedRequest))
}
