package fakes

import (
	"context"
	"sync"

	"thirdrow/server/internal/push"
	"thirdrow/server/internal/store"
)

// PushItem is a message that the PushGateway has recorded.
type PushItem struct {
	push.Message
	IsFired bool `json:"isFired"`
}

// PushGateway records messages, and fires them on demand. The zero value is ready to use.
type PushGateway struct {
	mutex       sync.Mutex
	items       []PushItem
	scheduleErr error
}

// RegisterDevice implements push.Gateway. The fake addresses users by email, so it keeps no token.
func (*PushGateway) RegisterDevice(context.Context, store.Device) error {
	return nil
}

// Schedule implements push.Gateway.
func (g *PushGateway) Schedule(_ context.Context, message push.Message) error {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	if g.scheduleErr != nil {
		return g.scheduleErr
	}
	g.items = append(g.items, PushItem{Message: message})
	return nil
}

// SetScheduleError makes Schedule fail with err, until it is set to nil.
func (g *PushGateway) SetScheduleError(err error) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	g.scheduleErr = err
}

// ListItems returns the items for an address, oldest first.
func (g *PushGateway) ListItems(email string) []PushItem {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	items := []PushItem{}
	for _, item := range g.items {
		if item.Email == email {
			items = append(items, item)
		}
	}
	return items
}

// FireItems marks the unfired items for an address as fired, and returns them.
func (g *PushGateway) FireItems(email string) []PushItem {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	firedItems := []PushItem{}
	for index := range g.items {
		if item := &g.items[index]; item.Email == email && !item.IsFired {
			item.IsFired = true
			firedItems = append(firedItems, *item)
		}
	}
	return firedItems
}
