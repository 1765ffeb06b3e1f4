package main

import (
	"fmt"
	"net"
	"net/http"
	"sync"
	"time"

	"github.com/gin-gonic/gin"

	"thirdrow/server/dev/seed"
)

const (
	sampleFeedName      = "otters.ics"
	calendarContentType = "text/calendar; charset=utf-8"
)

// registerFeedRoutes stands in for teams' websites: it serves the sample feed, and any body that a test stored.
func registerFeedRoutes(routes *gin.RouterGroup) {
	var bodiesByName sync.Map
	routes.GET("/feeds/"+sampleFeedName, serveSampleFeed)
	routes.PUT("/feeds/:name", func(c *gin.Context) {
		body, err := c.GetRawData()
		if err != nil {
			c.String(http.StatusBadRequest, "read body: %v", err)
			return
		}
		bodiesByName.Store(c.Param("name"), body)
		c.Status(http.StatusNoContent)
	})
	routes.GET("/feeds/:name", func(c *gin.Context) {
		body, isStored := bodiesByName.Load(c.Param("name"))
		if !isStored {
			c.Status(http.StatusNotFound)
			return
		}
		c.Data(http.StatusOK, calendarContentType, body.([]byte))
	})
}

func serveSampleFeed(c *gin.Context) {
	seasonStart, err := time.Parse(time.DateOnly, c.DefaultQuery("from", time.Now().Format(time.DateOnly)))
	if err != nil {
		c.String(http.StatusBadRequest, "from: %v", err)
		return
	}
	c.Data(http.StatusOK, calendarContentType, []byte(seed.BuildSampleFeed(seasonStart)))
}

// getSampleFeedURL names today as the season's start, so that the games do not move as days pass.
func getSampleFeedURL(listener net.Listener) string {
	port := listener.Addr().(*net.TCPAddr).Port
	return fmt.Sprintf("http://localhost:%d/dev/feeds/%s?from=%s", port, sampleFeedName, time.Now().Format(time.DateOnly))
}
