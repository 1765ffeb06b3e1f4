package main

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"thirdrow/server/internal/push"
)

func (controls *devControls) registerPushRoutes(routes gin.IRoutes) {
	routes.GET("/push", func(c *gin.Context) { c.JSON(http.StatusOK, controls.pushGateway.ListItems(c.Query("to"))) })
	routes.POST("/push/fire", controls.firePushItems)
	routes.POST("/notifications/run", controls.runDueNotifications)
}

// firePushItems responds with an address's unfired items, and mails each as production would.
func (controls *devControls) firePushItems(c *gin.Context) {
	items := controls.pushGateway.FireItems(c.Query("to"))
	for _, item := range items {
		if err := push.SendEmail(c.Request.Context(), controls.mailer, item.Message); err != nil {
			c.String(http.StatusInternalServerError, err.Error())
			return
		}
	}
	c.JSON(http.StatusOK, items)
}

// runDueNotifications saves a test that has set the clock the wait for the periodic jobs.
func (controls *devControls) runDueNotifications(c *gin.Context) {
	if err := controls.notifications.RunDueWork(c.Request.Context()); err != nil {
		c.String(http.StatusInternalServerError, err.Error())
		return
	}
	c.Status(http.StatusNoContent)
}
