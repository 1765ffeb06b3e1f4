package httpserver_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"thirdrow/server/test/testserver"
)

type JSON = testserver.JSON

func TestLengthIsCheckedAfterTrimming(t *testing.T) {
	t.Parallel()
	dana := testserver.Start(t).SignUp("Dana")

	dana.Patch("/me", JSON{"displayName": "  " + strings.Repeat("🚗", 40) + "\r\n"}).RequireSuccess()
}

func TestRejectionExplainsTheCauseToTheUser(t *testing.T) {
	t.Parallel()
	dana := testserver.Start(t).SignUp("Dana")

	for expected, body := range map[string]JSON{
		"The display name can’t be empty.":                 {"displayName": "   "},
		"The display name can have at most 40 characters.": {"displayName": strings.Repeat("a", 41)},
		"Please check the display name and try again.":     {"displayName": 5},
	} {
		require.Equal(t, expected, dana.Patch("/me", body).RequireError(http.StatusBadRequest, "invalid_input").Message)
	}
}

func TestDetailsNameTheParameterAndItsValue(t *testing.T) {
	t.Parallel()
	dana := testserver.Start(t).SignUp("Dana")

	body := dana.Patch("/me", JSON{"leadBufferMin": -5}).RequireError(http.StatusBadRequest, "invalid_input")

	require.Contains(t, *body.Details, `leadBufferMin="-5"`)
}

func TestFieldInAnotherCaseDoesNotBypassValidation(t *testing.T) {
	t.Parallel()
	dana := testserver.Start(t).SignUp("Dana")

	dana.Patch("/me", JSON{"LEADBUFFERMIN": -5}).RequireSuccess()

	require.Equal(t, 15, dana.SyncRows().Users[0].LeadBufferMin)
}

func TestNULCharacterIsRefused(t *testing.T) {
	t.Parallel()
	dana := testserver.Start(t).SignUp("Dana")

	dana.Patch("/me", JSON{"displayName": "Da\x00na"}).RequireError(http.StatusBadRequest, "invalid_input")
}

func TestBodyOverOneMebibyteIsRefused(t *testing.T) {
	t.Parallel()
	dana := testserver.Start(t).SignUp("Dana")

	dana.Patch("/me", JSON{"displayName": strings.Repeat(" ", 1<<20)}).RequireError(http.StatusRequestEntityTooLarge, "body_too_large")
}

func TestExtremeYearIsRefused(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)

	f.Guardian.UpdateEvent(f.EventID, JSON{"end": "9999-12-31T23:59:59Z"}).RequireError(http.StatusBadRequest, "invalid_input")
}
