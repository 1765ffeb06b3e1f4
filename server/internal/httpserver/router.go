// Package httpserver holds what all routes share: logging, authentication, validation against the
// contract, and error responses.
package httpserver

import (
	"fmt"
	"log/slog"
	"net/netip"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"

	"thirdrow/server/api"
	"thirdrow/server/internal/apperror"
	"thirdrow/server/internal/auth"
)

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewRouter returns a router without routes, which reads X-Forwarded-For only from trustedProxies.
func NewRouter(logger *slog.Logger, requestHistogram *prometheus.HistogramVec, trustedProxies []netip.Prefix) (*gin.Engine, error) {
	router := gin.New()
	router.ContextWithFallback = true // See passRequestContext.
	router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	var proxyCIDRs []string
	for _, prefix := range trustedProxies {
		proxyCIDRs = append(proxyCIDRs, prefix.String())
	}
	if err := router.SetTrustedProxies(proxyCIDRs); err != nil {
		return nil, fmt.Errorf("set TRUSTED_PROXIES: %w", err)
	}
	router.Use(logRequest(logger), observeRequest(requestHistogram), recoverPanic(), identifyClient)
	router.NoRoute(func(c *gin.Context) { abortWithError(c, apperror.ErrNotFound) })
	return router, nil
}

// RegisterAPI adds the contract's JSON routes. A request is authenticated before it is validated.
func RegisterAPI(router *gin.Engine, handlers api.StrictServerInterface, tokens *auth.Tokens) error {
	spec, err := api.LoadSpec()
	if err != nil {
		return err
	}
	routes := indexRoutes(spec)
	server := api.NewStrictHandlerWithOptions(handlers, []api.StrictMiddlewareFunc{passRequestContext}, api.StrictGinServerOptions{
		RequestErrorHandlerFunc:  abortAsMalformed,
		HandlerErrorFunc:         abortWithError,
		ResponseErrorHandlerFunc: abortWithError,
	})
	group := router.Group("", authenticateRequest(routes, tokens), validateRequest(routes))
	api.RegisterHandlersWithOptions(group, server, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { abortAsMalformed(c, err) },
	})
	return nil
}

// passRequestContext gives a handler a context with the request's values and cancellation. It is a
// copy because Gin reuses the original while pgx can still be watching it.
func passRequestContext(handler api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return handler(c.Copy(), request)
	}
}
