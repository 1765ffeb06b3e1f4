package accounts_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"thirdrow/server/api"
	"thirdrow/server/test/testserver"
)

type JSON = testserver.JSON

func TestNewNameAndPhoneReachOtherMembers(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	cache := f.Member.NewSyncCache().PollAllPages()

	f.Guardian.Patch("/me", JSON{"displayName": "  Dana Rivera ", "phone": "(312) 555-0117"}).RequireSuccess()

	member := cache.PollAllPages().GetRows().GetMember(f.Guardian.UserID)
	require.Equal(t, "Dana Rivera", member.DisplayName)
	require.Equal(t, "+13125550117", member.Phone.MustGet())
}

func TestEmptyPhoneClearsIt(t *testing.T) {
	t.Parallel()
	dana := testserver.Start(t).SignUp("Dana")
	dana.Patch("/me", JSON{"phone": "3125550117"}).RequireSuccess()

	dana.Patch("/me", JSON{"phone": " "}).RequireSuccess()

	require.True(t, dana.SyncRows().Users[0].Phone.IsNull())
}

func TestAbsentFieldsStayUnchanged(t *testing.T) {
	t.Parallel()
	dana := testserver.Start(t).SignUp("Dana")
	dana.Patch("/me", JSON{"leadBufferMin": 30}).RequireSuccess()

	dana.Patch("/me", JSON{"displayName": "Dee"}).RequireSuccess()

	require.Equal(t, 30, dana.SyncRows().Users[0].LeadBufferMin)
}

func TestNotifyPrefsAreMerged(t *testing.T) {
	t.Parallel()
	dana := testserver.Start(t).SignUp("Dana")
	dana.Patch("/me", JSON{"notifyPrefs": JSON{"member_joined": false}}).RequireSuccess()

	dana.Patch("/me", JSON{"notifyPrefs": JSON{"needs_driver": false}}).RequireSuccess()

	require.Equal(t, api.NotifyPrefs{"member_joined": false, "needs_driver": false}, dana.SyncRows().Users[0].NotifyPrefs)
}

func TestInconsistentProfileIsRefused(t *testing.T) {
	t.Parallel()
	dana := testserver.Start(t).SignUp("Dana")

	for _, body := range []JSON{{"homeLat": 41.9}, {"timeZone": "Local"}, {"notifyPrefs": JSON{"newsletter": true}}} {
		dana.Patch("/me", body).RequireError(http.StatusBadRequest, "invalid_input")
	}
}

func TestNewBufferMovesDepartAt(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	f.Member.TakeSlot(f.ToSlotID).RequireSuccess()

	f.Member.Patch("/me", JSON{"leadBufferMin": 30}).RequireSuccess()

	require.Equal(t, "2027-03-09 16:10", testserver.FormatLocalTime(f.Member.SyncRows().GetSlot(f.ToSlotID).DepartAt))
}

func TestNewHomeMovesDepartAt(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	f.Guardian.UpdateEvent(f.EventID, JSON{"lat": 42.2, "lng": -87.7}).RequireSuccess()
	f.Member.TakeSlot(f.FromSlotID).RequireSuccess()

	f.Member.Patch("/me", JSON{"homeLat": 42.0, "homeLng": -87.7}).RequireSuccess()

	// 22.24 km × 1.4 at 40 km/h is 46.7 minutes.
	require.Equal(t, "2027-03-09 17:43", testserver.FormatLocalTime(f.Member.SyncRows().GetSlot(f.FromSlotID).DepartAt))
}

func TestSyncHoldsNoEmailOrHomeOfAnotherMember(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	f.Guardian.Patch("/me", JSON{"homeAddress": "412 Alder Street", "homeLat": 41.97531, "homeLng": -87.67246}).RequireSuccess()

	body := f.Member.Get("/sync").RequireSuccess().Body

	require.NotRegexp(t, `dana@example\.com|Alder|41\.97531|87\.67246`, body)
}
