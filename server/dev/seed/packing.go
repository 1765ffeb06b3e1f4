package seed

import (
	"net/http"

	"github.com/google/uuid"

	"thirdrow/server/api"
)

// seedPacking gives Dana a half-checked list for today's soccer practice, and a template.
func (c circle) seedPacking() {
	practiceStart := getLocalTime(0, 17, 0)
	forecast := api.Forecast{HighC: 13, LowC: 7, PrecipProb: 70, Summary: "Rain"}
	forecast.Date.Time = practiceStart
	items := append(
		buildPackingItems("Water bottle", "Uniform", "Cleats", "Shin guards", "Soccer ball", "Sunscreen", "Chair", "Snack"),
		api.PackingItemInput{ID: uuid.New(), Text: "Rain jacket", Reason: new("70% chance of rain")},
		api.PackingItemInput{ID: uuid.New(), Text: "Warm layer", Reason: new("Cold evening")},
	)
	list := object{"title": "Soccer practice", "items": items, "forecast": forecast}
	for _, event := range c.dana.getCircleRows(c.id).Events {
		if event.Title == "Soccer practice" && event.Start.Equal(practiceStart) {
			list["eventId"] = event.ID
		}
	}
	c.dana.createRow("/packing-lists", list)
	for _, item := range items[:len(items)/2] {
		c.dana.sendRequest(http.MethodPatch, "/packing-items/"+item.ID.String(), object{"checked": true}, nil)
	}

	c.dana.createRow("/packing-lists", object{
		"title": "Swim bag", "isTemplate": true,
		"items": buildPackingItems("Swimsuit", "Goggles", "Swim cap", "Towel", "Flip-flops", "Water bottle", "Dry clothes"),
	})
}

func buildPackingItems(texts ...string) []api.PackingItemInput {
	items := make([]api.PackingItemInput, len(texts))
	for index, text := range texts {
		items[index] = api.PackingItemInput{ID: uuid.New(), Text: text}
	}
	return items
}
