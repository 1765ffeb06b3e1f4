package pages

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"thirdrow/server/internal/apperror"
	"thirdrow/server/internal/linktoken"
)

// maxFormBytes fits the fields of two years of daily drives.
const maxFormBytes = 512 << 10

var securityHeaders = map[string]string{
	"Cache-Control": "no-store",
	"Content-Security-Policy": "default-src 'none'; style-src 'self'; img-src 'self'; font-src 'self'; " +
		"form-action 'self'; base-uri 'none'; frame-ancestors 'none'",
	"Referrer-Policy":        "same-origin",
	"X-Content-Type-Options": "nosniff",
	"X-Robots-Tag":           "noindex",
}

var crossOriginProtection = http.NewCrossOriginProtection()

var (
	errCrossOrigin   = apperror.NewForbidden("That came from another website, so nothing was changed. Open your link and try again.")
	errMalformedForm = apperror.NewInvalidInput("We couldn’t read that form. Open your link and try again.")
)

// NewGroup adds the asset routes, and returns the group in which every page is registered.
func NewGroup(router *gin.Engine) *gin.RouterGroup {
	assets.registerRoutes(router)
	return router.Group("", setSecurityHeaders, WrapHandler(checkRequest))
}

func setSecurityHeaders(c *gin.Context) {
	for name, value := range securityHeaders {
		c.Header(name, value)
	}
}

// checkRequest keeps a malformed token from the database, and parses the form of a same-origin POST.
func checkRequest(c *gin.Context) error {
	if token, hasToken := c.Params.Get("token"); hasToken && !linktoken.IsValid(token) {
		return ErrUnknownLink
	}
	if c.Request.Method != http.MethodPost {
		return nil
	}
	if crossOriginProtection.Check(c.Request) != nil {
		return errCrossOrigin
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxFormBytes)
	if c.Request.ParseForm() != nil {
		return errMalformedForm
	}
	return nil
}
