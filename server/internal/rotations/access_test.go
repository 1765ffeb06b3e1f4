package rotations_test

import (
	"fmt"
	"net/http"
	"testing"

	"thirdrow/server/test/testserver"
)

func TestCreateRotationRejectsDriverOutsideCircle(t *testing.T) {
	t.Parallel()
	f := startWithSchoolRun(t, "2027-03-15")

	f.postRotation(f.dana, JSON{"drivers": buildDrivers(f.SignUp("Stranger"))}).RequireError(http.StatusNotFound, "not_found")
}

func TestCreateRotationRejectsSeriesOfAnotherCircle(t *testing.T) {
	t.Parallel()
	f := startWithSchoolRun(t, "2027-03-15")
	f.circleID = f.dana.CreateCircle("Southside")

	f.postRotation(f.dana, nil).RequireError(http.StatusNotFound, "not_found")
}

func TestEveryOperationByStrangerIsNotFound(t *testing.T) {
	t.Parallel()
	f := startWithSchoolRun(t, "2027-03-15")
	f.createRotation(buildDrivers(f.dana))
	stranger := f.SignUp("Stranger")

	for _, response := range []testserver.Response{
		f.postRotation(stranger, nil),
		stranger.Post(fmt.Sprintf("/circles/%s/rotation-preview", f.circleID),
			testserver.MergeJSON(f.source, JSON{"drivers": buildDrivers(f.dana)})),
		stranger.Post(f.getRotationPath()+"/rebalance", JSON{}),
		stranger.Post(f.getRotationPath()+"/confirm", JSON{}),
		stranger.Delete(f.getRotationPath()),
	} {
		response.RequireError(http.StatusNotFound, "not_found")
	}
}

func TestMemberWithoutRoleCannotChangeRotation(t *testing.T) {
	t.Parallel()
	f := startWithSchoolRun(t, "2027-03-15")
	f.createRotation(buildDrivers(f.dana))

	f.sam.Post(f.getRotationPath()+"/rebalance", JSON{}).RequireError(http.StatusForbidden, "forbidden")
	f.sam.Delete(f.getRotationPath()).RequireError(http.StatusForbidden, "forbidden")
}

func TestCreatorGuardianAndOrganizerCanRebalance(t *testing.T) {
	t.Parallel()
	f := startWithSchoolRun(t, "2027-03-15")
	f.postRotation(f.sam, nil).RequireSuccess()

	for _, member := range []*testserver.Client{f.sam, f.dana, f.olga} {
		member.Post(f.getRotationPath()+"/rebalance", JSON{}).RequireSuccess()
	}
}
