package portal_test

import (
	"crypto/sha256"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"thirdrow/server/test/testserver"
)

// claimAndGetDeviceKey returns the value of the claiming browser's cookie.
func claimAndGetDeviceKey(f testserver.Sheet) string {
	browser := f.NewBrowser()
	cookie, err := http.ParseSetCookie(browser.OpenPage(f.PortalPath).Header.Get("Set-Cookie"))
	require.NoError(f.T, err)
	claimSlot(f, browser, "Tom").RequireSuccess()
	return cookie.Value
}

func TestTheDeviceKeyIsStoredAsAHash(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSheet(t)

	expectedHash := sha256.Sum256([]byte(claimAndGetDeviceKey(f)))

	var storedValue []byte
	require.NoError(t, f.Pool.QueryRow(t.Context(), "select guest_device_key_hash from claims").Scan(&storedValue))
	require.Equal(t, expectedHash[:], storedValue)
}

func TestTheDeviceKeyIsNotSynced(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithSheet(t)

	deviceKey := claimAndGetDeviceKey(f)

	require.NotRegexp(t, "DeviceKey|"+deviceKey, f.Guardian.Get("/sync").RequireSuccess().Body)
}
