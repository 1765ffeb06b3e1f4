package httpserver

import (
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
)

// logRequest logs the route template, never the path: paths hold portal tokens.
func logRequest(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startedAt := time.Now()
		requestID := uuid.NewString()
		c.Header("X-Request-Id", requestID)

		c.Next()

		level := slog.LevelInfo
		attributes := []slog.Attr{
			slog.String("requestId", requestID),
			slog.String("method", c.Request.Method),
			slog.String("route", c.FullPath()),
			slog.Int("status", c.Writer.Status()),
			slog.Duration("duration", time.Since(startedAt)),
		}
		// The cause of a 4xx is not logged, because it quotes the client's input.
		if c.Writer.Status() >= http.StatusInternalServerError && c.Request.Context().Err() == nil {
			level = slog.LevelError
			attributes = append(attributes, slog.Any("errors", c.Errors.Errors()))
		}
		logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
	}
}

// recoverPanic replaces Gin's recovery log, which prints the request.
func recoverPanic() gin.HandlerFunc {
	return gin.CustomRecoveryWithWriter(nil, func(c *gin.Context, panicValue any) {
		abortWithError(c, fmt.Errorf("panic: %v\n%s", panicValue, debug.Stack()))
	})
}
