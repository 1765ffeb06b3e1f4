package seed

import (
	"time"

	"thirdrow/server/api"
	"thirdrow/server/internal/timezone"
)

const seasonDayCount = 70

var (
	juniperPark    = location{"Juniper Park, Field 3", 42.03, -87.75}
	aquaticCenter  = location{"Lakeview Aquatic Center", 41.93, -87.65}
	elementary     = location{"Northside Elementary", 41.99, -87.7}
	musicSchool    = location{"Harmony Music School", 41.95, -87.73}
	gymnasticsClub = location{"Tumble Town", 42.01, -87.68}
)

type activity struct {
	title, eventType, sport, setting string
	venue                            location
	kidIDs                           []string
	start                            time.Time
	duration                         time.Duration
	// repeatDayOffsets are the weekdays on which it repeats, as days after start.
	repeatDayOffsets []int
}

// seedSchedule leaves a drive in every state: taken, unconfirmed, open, covering and given to a stand-in.
func (c circle) seedSchedule() {
	soccer := c.addActivity(c.dana, activity{
		title: "Soccer practice", eventType: "practice", sport: "Soccer", setting: "outdoor", venue: juniperPark,
		kidIDs: []string{c.maya, c.zoe, c.theo}, start: getLocalTime(0, 17, 0), duration: 90 * time.Minute, repeatDayOffsets: []int{0, 2},
	})
	swim := c.addActivity(c.priya, activity{
		title: "Swim", eventType: "practice", sport: "Swimming", setting: "indoor", venue: aquaticCenter,
		kidIDs: []string{c.omar, c.leo}, start: getLocalTime(1, 16, 15), duration: time.Hour, repeatDayOffsets: []int{0},
	})
	mathClub := c.addActivity(c.sam, activity{
		title: "Math club", eventType: "school", setting: "indoor", venue: elementary,
		kidIDs: []string{c.maya}, start: getLocalTime(2, 16, 30), duration: time.Hour,
	})
	piano := c.addActivity(c.sam, activity{
		title: "Piano lesson", eventType: "other", sport: "Music", setting: "indoor", venue: musicSchool,
		kidIDs: []string{c.leo}, start: getLocalTime(3, 15, 45), duration: 45 * time.Minute, repeatDayOffsets: []int{0},
	})
	gymnastics := c.addActivity(c.priya, activity{
		title: "Gymnastics", eventType: "practice", sport: "Gymnastics", setting: "indoor", venue: gymnasticsClub,
		kidIDs: []string{c.zoe}, start: getLocalTime(4, 18, 45), duration: time.Hour, repeatDayOffsets: []int{0},
	})

	c.dana.postJSON(c.getSlotPath(soccer, api.DirectionTo)+"/take", nil)
	c.priya.postJSON(c.getSlotPath(swim, api.DirectionTo)+"/take", nil)
	c.priya.createRow(c.getSlotPath(swim, api.DirectionTo)+"/coverage", object{"note": "My meeting moved. Can anyone take this one?"})
	c.sam.postJSON(c.getSlotPath(mathClub, api.DirectionTo)+"/take", nil)
	c.sam.postJSON(c.getSlotPath(mathClub, api.DirectionFrom)+"/assign", object{"userId": c.dana.id, "expectedDriverId": nil})
	c.dana.postJSON(c.getSlotPath(piano, api.DirectionTo)+"/assign", object{"standInDriverId": c.grandmaJo, "expectedDriverId": nil})
	c.dana.postJSON(c.getSlotPath(piano, api.DirectionFrom)+"/take", nil)
	c.priya.postJSON(c.getSlotPath(gymnastics, api.DirectionTo)+"/take", nil)
	c.marcus.postJSON(c.getSlotPath(gymnastics, api.DirectionFrom)+"/take", nil)
}

// addActivity returns the id of the activity's first event.
func (c circle) addActivity(creator user, details activity) string {
	fields := object{
		"title": details.title, "type": details.eventType, "sport": details.sport, "setting": details.setting, "kidIds": details.kidIDs,
		"start": details.start, "end": details.start.Add(details.duration), "timeZone": getLocalTimeZone(),
		"locationText": details.venue.text, "lat": details.venue.lat, "lng": details.venue.lng,
	}
	var weekdays []int
	for _, dayOffset := range details.repeatDayOffsets {
		weekdays = append(weekdays, timezone.GetISOWeekday(details.start.AddDate(0, 0, dayOffset)))
	}
	if weekdays != nil {
		fields["recurrenceRule"] = object{"weekdays": weekdays, "until": getLocalTime(seasonDayCount, 12, 0).Format(time.DateOnly)}
	}
	return creator.createRow(c.path+"/events", fields)
}

func (c circle) getSlotPath(eventID string, direction api.Direction) string {
	for _, slot := range c.dana.getCircleRows(c.id).DriveSlots {
		if slot.EventID.String() == eventID && slot.Direction == direction {
			return "/drive-slots/" + slot.ID.String()
		}
	}
	return ""
}
