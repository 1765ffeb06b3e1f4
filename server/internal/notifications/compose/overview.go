package compose

import (
	"cmp"
	"fmt"
	"slices"
	"time"

	"thirdrow/server/internal/carpool"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/wording"
)

const (
	overviewHour = 18
	// overviewLifetime is how late an overview is still worth sending.
	overviewLifetime = 24 * time.Hour
	maxOverviewLines = 15
)

// Week is the Monday to Sunday that one user's overview covers.
type Week struct {
	FirstDate, LastDate time.Time
	StartAt, EndAt      time.Time
	// SendAt and ExpiresAt bound the delivery of the overview.
	SendAt, ExpiresAt time.Time
	NextSendAt        time.Time
}

// GetOverviewWeek returns the week after the user's latest Sunday 18:00.
func GetOverviewWeek(user store.User, now time.Time) Week {
	today := GetLocalDate(user, now)
	sunday := today.AddDate(0, 0, -int(today.Weekday()))
	if ResolveLocalHour(user, sunday, overviewHour).After(now) {
		sunday = sunday.AddDate(0, 0, -7)
	}
	firstDate, lastDate := sunday.AddDate(0, 0, 1), sunday.AddDate(0, 0, 7)
	sendAt := ResolveLocalHour(user, sunday, overviewHour)
	return Week{
		FirstDate:  firstDate,
		LastDate:   lastDate,
		StartAt:    ResolveLocalHour(user, firstDate, 0),
		EndAt:      ResolveLocalHour(user, lastDate.AddDate(0, 0, 1), 0),
		SendAt:     sendAt,
		ExpiresAt:  sendAt.Add(overviewLifetime),
		NextSendAt: ResolveLocalHour(user, lastDate, overviewHour),
	}
}

// ComposeOverview summarizes the recipient's drives and duties, and what their circles still need.
func (r Recipient) ComposeOverview(week Week, plans []*carpool.Plan, ownDuties, openDuties []Duty) Message {
	isOutsideWeek := func(ride Ride) bool {
		return ride.getDeadline().Before(week.StartAt) || !ride.getDeadline().Before(week.EndAt)
	}
	drives := slices.DeleteFunc(r.listOwnDrives(plans), isOutsideWeek)
	sortRides(drives)
	unsettledRides := slices.DeleteFunc(r.listUnsettledRides(plans, week.SendAt), isOutsideWeek)
	ownDuties = slices.DeleteFunc(slices.Clone(ownDuties), func(duty Duty) bool { return duty.Slot.Date.After(week.LastDate) })

	body := wording.JoinNonEmpty("\n\n",
		formatSection("Your drives", drives, r.formatOwnDrive),
		formatSection("Your duties", ownDuties, formatDuty),
		formatSection("Rides that aren’t settled", unsettledRides, r.formatUnsettledRide),
		formatSection("Open signups", openDuties, formatDuty),
	)
	return Message{
		Kind:       store.NotificationKindWeeklyOverview,
		RefID:      r.User.ID,
		Title:      formatOverviewTitle(week, len(drives), len(ownDuties), len(unsettledRides)),
		Body:       cmp.Or(body, "You have no drives or duties, and no ride needs a driver. Enjoy the week."),
		TargetType: store.NotificationTargetWeekRecap,
		SendAt:     week.SendAt,
		ExpiresAt:  week.ExpiresAt,
	}
}

func formatOverviewTitle(week Week, driveCount, dutyCount, unsettledCount int) string {
	summary := "no drives"
	if driveCount > 0 {
		summary = formatCount(driveCount, "drive", "drives")
	}
	if dutyCount > 0 {
		summary += ", " + formatCount(dutyCount, "duty", "duties")
	}
	if unsettledCount > 0 {
		summary += ", " + formatCount(unsettledCount, "ride", "rides") + " to settle"
	}
	return fmt.Sprintf("Your week of %s: %s", week.FirstDate.Format("Jan 2"), summary)
}

func formatSection[Item any](heading string, items []Item, formatItem func(Item) string) string {
	if len(items) == 0 {
		return ""
	}
	return heading + "\n" + formatList(items, maxOverviewLines, formatItem)
}

func formatDuty(duty Duty) string {
	return fmt.Sprintf("%s (%s): %s.", duty.Slot.Label, duty.Sheet.Title, duty.Slot.Date.Format(wording.DateLayout))
}
