package app

import (
	"thirdrow/server/internal/accounts"
	"thirdrow/server/internal/auth"
	"thirdrow/server/internal/circles"
	"thirdrow/server/internal/config"
	"thirdrow/server/internal/coverage"
	"thirdrow/server/internal/datasync"
	"thirdrow/server/internal/drives"
	"thirdrow/server/internal/events"
	"thirdrow/server/internal/feeds"
	"thirdrow/server/internal/forecast"
	"thirdrow/server/internal/jobs"
	"thirdrow/server/internal/kids"
	"thirdrow/server/internal/notifications"
	"thirdrow/server/internal/packing"
	"thirdrow/server/internal/portal"
	"thirdrow/server/internal/pruning"
	"thirdrow/server/internal/ratelimit"
	"thirdrow/server/internal/rotations"
	"thirdrow/server/internal/signups"
	"thirdrow/server/internal/standinpage"
	"thirdrow/server/internal/standins"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/writes"
)

type modules struct {
	publicURL  string
	storeLinks circles.StoreLinks
	adapters   Adapters
	queries    *store.Queries

	accounts      *accounts.Service
	auth          *auth.Service
	circles       *circles.Service
	coverage      *coverage.Service
	datasync      *datasync.Service
	drives        *drives.Service
	events        *events.Service
	feeds         *feeds.Service
	forecast      *forecast.Service
	kids          *kids.Service
	notifications *notifications.Service
	packing       *packing.Service
	rotations     *rotations.Service
	portal        *portal.Service
	signups       *signups.Service
	standInPage   *standinpage.Service
	standIns      *standins.Service
}

func newModules(settings config.Config, adapters Adapters) (*modules, error) {
	runner, err := writes.NewRunner(adapters.Pool, adapters.Now)
	if err != nil {
		return nil, err
	}
	queries := store.New(adapters.Pool)
	limiter := ratelimit.NewLimiter(queries, adapters.Now)
	tokens := auth.NewTokens(queries, settings.JWTSecret, adapters.Now)
	feedFetcher := feeds.NewFetcher(settings.FeedAllowedNetworks, feeds.FetchTimeout)
	notificationService := &notifications.Service{
		Queries: queries, Writes: runner, Gateway: adapters.PushGateway, Now: adapters.Now, Logger: adapters.Logger,
		DeliveryCounter: notifications.NewDeliveryCounter(),
	}

	m := &modules{
		publicURL:  settings.PublicURL,
		storeLinks: circles.StoreLinks{AppStoreURL: settings.AppStoreURL, PlayStoreURL: settings.PlayStoreURL},
		adapters:   adapters,
		queries:    queries,

		accounts: &accounts.Service{Writes: runner},
		auth: &auth.Service{
			Queries: queries, Writes: runner, Tokens: tokens, Limiter: limiter, Mailer: adapters.Mailer, Now: adapters.Now,
		},
		circles:  &circles.Service{Writes: runner, Limiter: limiter},
		coverage: &coverage.Service{Writes: runner},
		datasync: &datasync.Service{Pool: adapters.Pool, PublicURL: settings.PublicURL},
		drives:   &drives.Service{Writes: runner},
		events:   &events.Service{Writes: runner},
		feeds:    &feeds.Service{Queries: queries, Writes: runner, Fetcher: feedFetcher, Now: adapters.Now},
		forecast: &forecast.Service{
			Queries: queries, Source: adapters.ForecastSource, Limiter: limiter, Now: adapters.Now, Logger: adapters.Logger,
		},
		kids:          &kids.Service{Writes: runner},
		notifications: notificationService,
		packing:       &packing.Service{Writes: runner},
		rotations:     &rotations.Service{Writes: runner},
		portal:        &portal.Service{Queries: queries, Writes: runner, Limiter: limiter, Now: adapters.Now},
		signups:       &signups.Service{Writes: runner, PublicURL: settings.PublicURL},
		standInPage:   &standinpage.Service{Queries: queries, Writes: runner, Limiter: limiter, Now: adapters.Now},
		standIns:      &standins.Service{Writes: runner},
	}

	// A listener sees the changes of those before it, so those that change plans come first.
	runner.AddListeners(
		writes.ForEachFormerMember(coverage.WithdrawRequestsOfMember),
		writes.ForEachFormerMember(drives.ReopenFutureDrives),
		writes.ForEachFormerMember(kids.RemoveGuardian),
		kids.AddJoinedGuardians,
		writes.ForEachFormerMember(rotations.RemoveFormerMember),
		rotations.RemoveDeletedStandIns,
		rotations.AssignNewDrives,
		feeds.RecordDeletedEvents,
		writes.ForEachFormerMember(signups.ReleaseTeamsAndClaims),
		notifications.RecordClaimants,
		signups.ReconcileGameSlots,
		writes.ForEachFormerMember(standins.TransferNotices),
		writes.ForEachFormerMember(standins.ReplaceLinksAfterRemoval),
		standins.UpdateNotices,
		standins.RewordNoticesAfterRename,
		notifications.RewordRemindersAfterRename,
		notifications.EnqueueNotices,
	)
	return m, nil
}

func (m *modules) registerJobs(registry *jobs.Registry) {
	m.notifications.RegisterJobs(registry)
	m.feeds.RegisterJobs(registry)
	m.forecast.RegisterJobs(registry)
	pruning.RegisterJobs(registry, m.queries, m.adapters.Now)
}
