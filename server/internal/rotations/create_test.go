package rotations_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"thirdrow/server/api"
	"thirdrow/server/test/testserver"
)

func TestSchoolYearGivesFourFamiliesEveryFourthDrive(t *testing.T) {
	t.Parallel()
	f := startWithSchoolRun(t, "2027-11-19")

	plan := f.createRotation(buildDrivers(f.olga, f.dana, f.sam, f.signUpMember("Priya")))

	require.Equal(t, []int{90, 90, 90, 90}, listPlannedCounts(plan))
	require.Equal(t, strings.Repeat("ODSP", 90), f.describeDrivers())
}

func TestSchoolYearWithRestrictionsSpreadsTurnsOverEveryFourWeeks(t *testing.T) {
	t.Parallel()
	f := startWithSchoolRun(t, "2027-11-19")

	plan := f.createRotation([]JSON{
		{"userId": f.olga.UserID, "weekdays": []int{1, 2}},
		{"userId": f.dana.UserID, "directions": []string{"to"}},
		{"userId": f.sam.UserID},
		{"standInDriverId": f.dana.CreateStandIn(f.circleID, "Grandma"), "weekdays": []int{2, 5}},
	})

	require.Equal(t, []int{90, 90, 90, 90}, listPlannedCounts(plan))
	for fourWeeks := range slices.Chunk([]byte(f.describeDrivers()), 40) {
		for _, initial := range []string{"O", "D", "S", "G"} {
			require.InDelta(t, 10, strings.Count(string(fourWeeks), initial), 1, "%s", fourWeeks)
		}
	}
}

func TestPreviewEqualsStoredAssignments(t *testing.T) {
	t.Parallel()
	f := startWithSchoolRun(t, "2027-04-02")
	drivers := append(buildDrivers(f.olga, f.dana), JSON{"userId": f.sam.UserID, "weekdays": []int{3}})
	preview := f.previewRotation(JSON{"drivers": drivers})

	plan := f.createRotation(drivers)

	require.Equal(t, preview, plan)
	require.Equal(t, preview.Assignments, f.listAssignments())
}

func TestPreviewStoresNothing(t *testing.T) {
	t.Parallel()
	f := startWithSchoolRun(t, "2027-03-16")

	f.previewRotation(JSON{"drivers": buildDrivers(f.dana)})

	require.Equal(t, "----", f.describeDrivers())
	require.Empty(t, f.dana.SyncRows().Rotations)
}

func TestRotationFillsOnlyFutureDrives(t *testing.T) {
	t.Parallel()
	f := startWithSchoolRun(t, "2027-03-17")
	f.Clock.Set(testserver.ParseLocalTime("2027-03-16 12:00"))

	f.createRotation(buildDrivers(f.dana))

	require.Equal(t, "---DDD", f.describeDrivers())
}

func TestRotationCountsPastAndFutureDrivesAlreadyTaken(t *testing.T) {
	t.Parallel()
	f := startWithSchoolRun(t, "2027-03-17")
	slots := f.listSlots()
	f.sam.TakeSlot(slots[0].ID).RequireSuccess()
	f.sam.TakeSlot(slots[5].ID).RequireSuccess()
	f.Clock.Set(testserver.ParseLocalTime("2027-03-15 12:00"))

	plan := f.createRotation(buildDrivers(f.sam, f.dana))

	require.Equal(t, []api.RotationTotal{
		{DriverID: f.sam.UserID, ExistingCount: 2, PlannedCount: 1},
		{DriverID: f.dana.UserID, ExistingCount: 0, PlannedCount: 3},
	}, plan.Totals)
}

func TestRotationListsDrivesThatNobodyCanDo(t *testing.T) {
	t.Parallel()
	f := startWithSchoolRun(t, "2027-03-16")

	plan := f.createRotation([]JSON{
		{"userId": f.dana.UserID, "weekdays": []int{1}},
		{"userId": f.sam.UserID, "weekdays": []int{2}, "directions": []string{"from"}},
	})

	require.Equal(t, "DD-S", f.describeDrivers())
	require.Equal(t, []uuid.UUID{f.listSlots()[2].ID}, plan.OpenDriveSlotIDs)
}

func TestWeekdaysAreLocalToEvent(t *testing.T) {
	t.Parallel()
	f := startWithSchoolRun(t, "2027-03-16")
	f.dana.Patch(f.getFirstEventPath(), testserver.BuildTimes("2027-03-15 20:00", "2027-03-15 22:00")).RequireSuccess() // Tuesday in UTC.

	f.createRotation([]JSON{{"userId": f.dana.UserID, "weekdays": []int{1}}})

	require.Equal(t, "DD--", f.describeDrivers())
}

func TestRotationAvoidsDriversOtherDriveInCircle(t *testing.T) {
	t.Parallel()
	f := startWithSchoolRun(t, "2027-03-15")
	f.sam.CreateEvent(f.circleID, testserver.BuildTimes("2027-03-15 15:45", "2027-03-15 17:00"))
	f.sam.TakeSlot(f.listSlots()[2].ID).RequireSuccess() // Departs at 15:10, before the pick-up returns at 15:20.

	f.createRotation(buildDrivers(f.sam))

	require.Equal(t, "S-S-", f.describeDrivers())
}

// takeDriveInOtherCircle gives Sam a drive that overlaps the school run's first pick-up.
func (f rotationFixture) takeDriveInOtherCircle() {
	eventID := f.sam.CreateEvent(f.sam.CreateCircle("Otters"), testserver.BuildTimes("2027-03-15 15:45", "2027-03-15 17:00"))
	f.sam.TakeSlot(f.sam.GetSlotID(eventID, api.DirectionTo)).RequireSuccess()
}

func TestRotationAvoidsDriversDriveInAnotherCircle(t *testing.T) {
	t.Parallel()
	f := startWithSchoolRun(t, "2027-03-15")
	f.takeDriveInOtherCircle()

	f.createRotation(buildDrivers(f.sam))

	require.Equal(t, "S-", f.describeDrivers())
}

func TestPlanDoesNotCountDriveInAnotherCircle(t *testing.T) {
	t.Parallel()
	f := startWithSchoolRun(t, "2027-03-15")
	f.takeDriveInOtherCircle()

	plan := f.previewRotation(JSON{"drivers": buildDrivers(f.sam)})

	require.Equal(t, []api.RotationTotal{{DriverID: f.sam.UserID, ExistingCount: 0, PlannedCount: 1}}, plan.Totals)
}

func TestDriverGetsOneCarOfADirection(t *testing.T) {
	t.Parallel()
	f := startWithSchoolRun(t, "2027-03-15")
	f.dana.CreateRow(f.getFirstEventPath()+"/drive-slots", JSON{"direction": "to"})

	f.createRotation(buildDrivers(f.dana))

	require.Equal(t, "D-D", f.describeDrivers())
}

func TestRotationOfOneDrivesBothWaysToDistantVenue(t *testing.T) {
	t.Parallel()
	f := startWithSchoolRun(t, "2027-03-15")
	fields := testserver.MergeJSON(testserver.BuildTimes("2027-03-15 08:00", "2027-03-15 09:00"), JSON{"travelDurationMinutes": 120})
	f.dana.Patch(f.getFirstEventPath(), fields).RequireSuccess()

	f.createRotation(buildDrivers(f.dana))

	require.Equal(t, "DD", f.describeDrivers())
}

func TestSourceHasOneRotation(t *testing.T) {
	t.Parallel()
	f := startWithSchoolRun(t, "2027-03-15")
	f.createRotation(buildDrivers(f.dana))

	f.postRotation(f.sam, JSON{"id": uuid.New()}).RequireError(http.StatusConflict, "rotation_exists")
}

func TestCreateRotationRejectsInvalidInput(t *testing.T) {
	t.Parallel()
	f := startWithSchoolRun(t, "2027-03-15")

	for _, fields := range []JSON{
		{"feedId": uuid.New()},
		{"drivers": []JSON{}},
		{"drivers": []JSON{{}}},
		{"drivers": buildDrivers(f.sam, f.sam)},
		{"drivers": []JSON{{"userId": f.sam.UserID, "weekdays": []int{0}}}},
	} {
		f.postRotation(f.dana, fields).RequireError(http.StatusBadRequest, "invalid_input")
	}
}
