package accounts_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thirdrow/server/api"
	"thirdrow/server/test/testserver"
)

func TestDeletionRevokesEveryToken(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	firstDevice, secondDevice := server.SignIn("dana@example.com"), server.SignIn("dana@example.com")

	firstDevice.Delete("/me").RequireSuccess()

	secondDevice.Get("/sync").RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestDeletedAddressSignsUpAsANewUser(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)

	f.Member.Delete("/me").RequireSuccess()

	require.NotEqual(t, f.Member.UserID, f.SignIn(f.Member.Email).UserID)
}

func TestDeletionReopensFutureDrives(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	f.Member.TakeSlot(f.ToSlotID).RequireSuccess()

	f.Member.Delete("/me").RequireSuccess()

	require.Equal(t, api.DriveStateOpen, f.Guardian.SyncRows().GetSlot(f.ToSlotID).State)
}

func TestDeletionOfTheOnlyUserLeavesNoScope(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana := server.SignUp("Dana")
	dana.CreateEvent(dana.CreateCircle("Northside"), nil)
	dana.CreateCircle("Southside")

	dana.Delete("/me").RequireSuccess()

	require.Zero(t, server.CountRows("scopes"))
}

func TestDeletionLeavesNoEmailPhoneOrHomeInAnyTable(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	f.Member.Patch("/me", JSON{"phone": "555-0117"}).RequireError(http.StatusBadRequest, "invalid_phone")
	f.Member.Patch("/me", JSON{"phone": "312-555-0117", "homeAddress": "412 Alder Street"}).RequireSuccess()
	f.Member.Post("/auth/code", JSON{"email": f.Member.Email}).RequireSuccess()

	f.Member.Delete("/me").RequireSuccess()

	for tableName, rows := range f.ReadTables() {
		assert.NotRegexp(t, `sam@example\.com|555-0117|\+13125550117|Alder`, rows, tableName)
	}
}
