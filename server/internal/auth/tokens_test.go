package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"thirdrow/server/test/testserver"
)

func TestSignOutEndsPolls(t *testing.T) {
	t.Parallel()
	dana := testserver.Start(t).SignIn(email)

	dana.Post("/auth/sign-out", nil).RequireSuccess()

	dana.Get("/sync").RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestSignOutEndsWrites(t *testing.T) {
	t.Parallel()
	dana := testserver.Start(t).SignIn(email)

	dana.Post("/auth/sign-out", nil).RequireSuccess()

	dana.Patch("/me", JSON{"displayName": "Dana"}).RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestSignOutKeepsOtherDevicesSignedIn(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	firstDevice, secondDevice := server.SignIn(email), server.SignIn(email)

	firstDevice.Post("/auth/sign-out", nil).RequireSuccess()

	secondDevice.Get("/sync").RequireSuccess()
}

func TestTokenExpiresAfterAYear(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana := server.SignIn(email)

	server.Clock.Advance(366 * 24 * time.Hour)

	dana.Get("/sync").RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestTokenWithAnotherAlgorithmOrKeyIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	dana := server.SignIn(email)
	claims := jwt.MapClaims{}
	_, _, err := jwt.NewParser().ParseUnverified(dana.Token, claims)
	require.NoError(t, err)

	for method, key := range map[jwt.SigningMethod]any{
		jwt.SigningMethodNone:  jwt.UnsafeAllowNoneSignatureType,
		jwt.SigningMethodHS512: []byte(server.Settings.JWTSecret),
		jwt.SigningMethodHS256: []byte("another-secret-0123456789abcdefghijk"),
	} {
		dana.Token, err = jwt.NewWithClaims(method, claims).SignedString(key)
		require.NoError(t, err)
		dana.Get("/sync").RequireError(http.StatusUnauthorized, "unauthorized")
	}
}

func TestMissingTokenIsReportedBeforeAnInvalidBody(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).NewClient()

	client.Post("/circles", JSON{"name": 5}).RequireError(http.StatusUnauthorized, "unauthorized")
}
