package main

import (
	"net"
	"net/http"
	"sync/atomic"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"

	"thirdrow/server/dev/fakes"
	"thirdrow/server/internal/notifications"
)

// devControls lets end-to-end tests on this machine read the fakes and set the clock.
type devControls struct {
	mailer        *fakes.Mailer
	pushGateway   *fakes.PushGateway
	notifications *notifications.Service
	forecast      forecastControl
	clockOffset   atomic.Int64
}

func (controls *devControls) getTime() time.Time {
	return time.Now().Add(time.Duration(controls.clockOffset.Load()))
}

// wrapHandler adds the /dev routes, and the CORS headers that the browser preview needs.
func (controls *devControls) wrapHandler(apiHandler http.Handler) http.Handler {
	router := gin.New()
	router.Use(cors.New(cors.Config{
		AllowOriginFunc: func(string) bool { return true },
		AllowMethods:    []string{"GET", "HEAD", "POST", "PUT", "PATCH", "DELETE"},
		AllowHeaders:    []string{"Authorization", "Content-Type", "Idempotency-Key"},
		MaxAge:          time.Hour,
	}))
	router.NoRoute(gin.WrapH(apiHandler))

	routes := router.Group("/dev", requireLoopback)
	routes.GET("/mail", func(c *gin.Context) { c.JSON(http.StatusOK, controls.mailer.ListMessages(c.Query("to"))) })
	routes.PUT("/clock", controls.setClock)
	routes.PUT("/forecast", controls.forecast.setWeather)
	controls.registerPushRoutes(routes)
	registerFeedRoutes(routes)
	return router
}

func requireLoopback(c *gin.Context) {
	if !net.ParseIP(c.RemoteIP()).IsLoopback() {
		c.AbortWithStatus(http.StatusNotFound)
	}
}

// setClock makes the clock run on from the body's instant. Null restores real time.
func (controls *devControls) setClock(c *gin.Context) {
	var body struct {
		Now *time.Time `json:"now"`
	}
	if c.BindJSON(&body) != nil {
		return
	}
	var offset time.Duration
	if body.Now != nil {
		offset = time.Until(*body.Now)
	}
	controls.clockOffset.Store(int64(offset))
	c.Status(http.StatusNoContent)
}
