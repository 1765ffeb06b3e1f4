package rotations_test

import (
	"fmt"
	"slices"
	"testing"

	"github.com/google/uuid"

	"thirdrow/server/api"
	"thirdrow/server/test/testserver"
)

type JSON = testserver.JSON

// rotationFixture is a circle with a school run for Dana's kid: 08:00 to 15:00, Monday to Friday,
// from Monday, March 15. Olga is the organizer, and Sam has no role.
type rotationFixture struct {
	*testserver.Server
	olga, dana, sam             *testserver.Client
	circleID, kidID, rotationID uuid.UUID
	// source holds the seriesId or the feedId.
	source JSON
}

func startWithMembers(t testing.TB) rotationFixture {
	t.Helper()
	f := rotationFixture{Server: testserver.Start(t), rotationID: uuid.New()}
	f.olga = f.SignUp("Olga")
	f.circleID = f.olga.CreateCircle("Northside")
	f.dana, f.sam = f.signUpMember("Dana"), f.signUpMember("Sam")
	f.kidID = f.dana.CreateKid(f.circleID, "Maya")
	return f
}

func startWithSchoolRun(t testing.TB, until string) rotationFixture {
	t.Helper()
	f := startWithMembers(t)
	eventID := f.dana.CreateEvent(f.circleID, testserver.MergeJSON(testserver.BuildTimes("2027-03-15 08:00", "2027-03-15 15:00"), JSON{
		"title": "School", "kidIds": []uuid.UUID{f.kidID}, "recurrenceRule": buildRule(until),
	}))
	f.source = JSON{"seriesId": f.dana.SyncRows().GetEvent(eventID).SeriesID.MustGet()}
	return f
}

func buildRule(until string) JSON {
	return JSON{"weekdays": []int{1, 2, 3, 4, 5}, "until": until}
}

func buildDrivers(members ...*testserver.Client) []JSON {
	var drivers []JSON
	for _, member := range members {
		drivers = append(drivers, JSON{"userId": member.UserID})
	}
	return drivers
}

func (f rotationFixture) signUpMember(displayName string) *testserver.Client {
	return f.olga.AddMember(f.circleID, f.SignUp(displayName))
}

func (f rotationFixture) getRotationPath() string {
	return "/rotations/" + f.rotationID.String()
}

func (f rotationFixture) getFirstEventPath() string {
	return "/events/" + f.olga.SyncRows().Events[0].ID.String()
}

func (f rotationFixture) postRotation(creator *testserver.Client, fields JSON) testserver.Response {
	body := testserver.MergeJSON(f.source, JSON{"id": f.rotationID, "drivers": buildDrivers(f.dana)})
	return creator.Post(fmt.Sprintf("/circles/%s/rotations", f.circleID), testserver.MergeJSON(body, fields))
}

// createRotation, previewRotation and rebalanceRotation act as Dana.
func (f rotationFixture) createRotation(drivers []JSON) api.RotationPlan {
	return decodePlan(f.postRotation(f.dana, JSON{"drivers": drivers}))
}

func (f rotationFixture) previewRotation(fields JSON) api.RotationPlan {
	return decodePlan(f.dana.Post(fmt.Sprintf("/circles/%s/rotation-preview", f.circleID), testserver.MergeJSON(f.source, fields)))
}

func (f rotationFixture) rebalanceRotation(fields JSON) api.RotationPlan {
	return decodePlan(f.dana.Post(f.getRotationPath()+"/rebalance", fields))
}

func (f rotationFixture) extendSeries(until string) {
	f.dana.Patch(f.getFirstEventPath()+"?applyTo=future", JSON{"recurrenceRule": buildRule(until)}).RequireSuccess()
}

func (f rotationFixture) declineFirstDrive(driver *testserver.Client) {
	driver.AnswerAssignment(f.listSlots()[0].ID, driver.UserID, false).RequireSuccess()
}

func decodePlan(response testserver.Response) (plan api.RotationPlan) {
	response.RequireSuccess().RequireSchema("RotationPlan")
	response.DecodeJSON(&plan)
	return plan
}

func listPlannedCounts(plan api.RotationPlan) []int {
	var counts []int
	for _, total := range plan.Totals {
		counts = append(counts, total.PlannedCount)
	}
	return counts
}

// listSlots returns the circle's slots by event, with drop-offs before pick-ups.
func (f rotationFixture) listSlots() []api.DriveSlot {
	rows := f.olga.SyncRows()
	var slots []api.DriveSlot
	for _, event := range rows.Events {
		slots = slices.Concat(slots, rows.ListSlots(event.ID, api.DirectionTo), rows.ListSlots(event.ID, api.DirectionFrom))
	}
	return slots
}

// describeDrivers returns the initial of each slot's driver, or "-" for an open slot.
func (f rotationFixture) describeDrivers() string {
	rows := f.olga.SyncRows()
	namesByID := map[uuid.UUID]string{uuid.Nil: "-"}
	for _, member := range rows.Members {
		namesByID[member.UserID] = member.DisplayName
	}
	for _, standIn := range rows.StandInDrivers {
		namesByID[standIn.ID] = standIn.Name
	}
	var initials []byte
	for _, slot := range f.listSlots() {
		initials = append(initials, namesByID[getDriverID(slot)][0])
	}
	return string(initials)
}

func getDriverID(slot api.DriveSlot) uuid.UUID {
	if userID, err := slot.DriverUserID.Get(); err == nil {
		return userID
	}
	standInID, _ := slot.StandInDriverID.Get()
	return standInID
}

func (f rotationFixture) listConfirmations() []bool {
	var confirmations []bool
	for _, slot := range f.listSlots() {
		confirmations = append(confirmations, slot.IsConfirmed)
	}
	return confirmations
}

func (f rotationFixture) listAssignments() []api.RotationAssignment {
	var assignments []api.RotationAssignment
	for _, slot := range f.listSlots() {
		assignments = append(assignments, api.RotationAssignment{DriveSlotID: slot.ID, DriverID: getDriverID(slot)})
	}
	return assignments
}
