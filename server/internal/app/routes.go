package app

import (
	"github.com/gin-gonic/gin"

	"thirdrow/server/internal/accounts"
	"thirdrow/server/internal/auth"
	"thirdrow/server/internal/circles"
	"thirdrow/server/internal/coverage"
	"thirdrow/server/internal/datasync"
	"thirdrow/server/internal/drives"
	"thirdrow/server/internal/events"
	"thirdrow/server/internal/feeds"
	"thirdrow/server/internal/forecast"
	"thirdrow/server/internal/health"
	"thirdrow/server/internal/httpserver"
	"thirdrow/server/internal/kids"
	"thirdrow/server/internal/notifications"
	"thirdrow/server/internal/packing"
	"thirdrow/server/internal/pages"
	"thirdrow/server/internal/portal"
	"thirdrow/server/internal/rotations"
	"thirdrow/server/internal/signups"
	"thirdrow/server/internal/standinpage"
	"thirdrow/server/internal/standins"
)

// The aliases give the embedded handlers distinct field names.
type (
	accountsHandler      = accounts.Handler
	authHandler          = auth.Handler
	circlesHandler       = circles.Handler
	coverageHandler      = coverage.Handler
	datasyncHandler      = datasync.Handler
	drivesHandler        = drives.Handler
	eventsHandler        = events.Handler
	feedsHandler         = feeds.Handler
	forecastHandler      = forecast.Handler
	healthHandler        = health.Handler
	kidsHandler          = kids.Handler
	notificationsHandler = notifications.Handler
	packingHandler       = packing.Handler
	rotationsHandler     = rotations.Handler
	signupsHandler       = signups.Handler
	standInsHandler      = standins.Handler
)

// apiHandlers implements api.StrictServerInterface with the methods of every module's handler.
type apiHandlers struct {
	accountsHandler
	authHandler
	circlesHandler
	coverageHandler
	datasyncHandler
	drivesHandler
	eventsHandler
	feedsHandler
	forecastHandler
	healthHandler
	kidsHandler
	notificationsHandler
	packingHandler
	rotationsHandler
	signupsHandler
	standInsHandler
}

func (m *modules) registerRoutes(router *gin.Engine) error {
	pageGroup := pages.NewGroup(router)
	circles.RegisterInvitationPage(pageGroup, m.storeLinks)
	portal.Handler{Service: m.portal, PublicURL: m.publicURL}.RegisterRoutes(pageGroup)
	standinpage.Handler{Service: m.standInPage, PublicURL: m.publicURL}.RegisterRoutes(pageGroup)

	return httpserver.RegisterAPI(router, apiHandlers{
		accountsHandler:      accounts.Handler{Service: m.accounts},
		authHandler:          auth.Handler{Service: m.auth},
		circlesHandler:       circles.Handler{Service: m.circles},
		coverageHandler:      coverage.Handler{Service: m.coverage},
		datasyncHandler:      datasync.Handler{Service: m.datasync},
		drivesHandler:        drives.Handler{Service: m.drives},
		eventsHandler:        events.Handler{Service: m.events},
		feedsHandler:         feeds.Handler{Service: m.feeds},
		forecastHandler:      forecast.Handler{Service: m.forecast},
		healthHandler:        health.Handler{Pool: m.adapters.Pool},
		kidsHandler:          kids.Handler{Service: m.kids},
		notificationsHandler: notifications.Handler{Service: m.notifications},
		packingHandler:       packing.Handler{Service: m.packing},
		rotationsHandler:     rotations.Handler{Service: m.rotations},
		signupsHandler:       signups.Handler{Service: m.signups},
		standInsHandler:      standins.Handler{Service: m.standIns},
	}, m.auth.Tokens)
}
