package pages

import (
	_ "embed"
	"errors"
	"net/http"

	"github.com/gin-gonic/gin"

	"thirdrow/server/internal/httpserver"
)

//go:embed message.html
var messageHTML string

var messageTemplate = MustParse(messageHTML)

// ErrUnknownLink answers a link that names nothing.
var ErrUnknownLink = &MessageError{
	Status: http.StatusNotFound, Icon: "link", Heading: "This link doesn’t work",
	Text: "Part of it may be missing, or it may have been replaced. Ask whoever sent it for a new one.",
}

// MessageError is a failure with a page of its own.
type MessageError struct {
	Status int
	// Icon is the NAME of assets/icon-NAME.svg.
	Icon          string
	Heading, Text string
}

func (message *MessageError) Error() string { return message.Heading }

type messagePage struct {
	Layout
	Message *MessageError
}

// WrapHandler returns a Gin handler that shows the error of handler as a page.
func WrapHandler(handler func(c *gin.Context) error) gin.HandlerFunc {
	return func(c *gin.Context) {
		if err := handler(c); err != nil {
			_ = c.Error(err) // For the request log.
			c.Abort()
			message := convertToMessage(err)
			messageTemplate.Render(c, message.Status, messagePage{Layout{Eyebrow: "Carpools and signups", Title: "Thirdrow"}, message})
		}
	}
}

func convertToMessage(err error) *MessageError {
	if message, isMessage := errors.AsType[*MessageError](err); isMessage {
		return message
	}
	status, body := httpserver.DescribeError(err)
	return &MessageError{Status: status, Icon: "alert", Heading: "That didn’t work", Text: body.Message}
}
