package auth_test

import (
	"errors"
	"fmt"
	"net/http"
	"net/netip"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"thirdrow/server/internal/app"
	"thirdrow/server/internal/config"
	"thirdrow/server/test/testserver"
)

type JSON = testserver.JSON

const email = "dana@example.com"

func requestCode(server *testserver.Server) string {
	server.NewClient().Post("/auth/code", JSON{"email": email}).RequireSuccess()
	return server.Mailer.GetSignInCode(email)
}

func verifyCode(server *testserver.Server, code string) testserver.Response {
	return server.NewClient().Post("/auth/verify", JSON{"email": email, "code": code})
}

func sendWrongCodes(server *testserver.Server, count int) {
	for range count {
		verifyCode(server, "1234567").RequireError(http.StatusBadRequest, "invalid_code")
	}
}

func TestVerifyReturnsTokenAndUser(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	verifyCode(server, requestCode(server)).RequireSuccess().RequireSchema("SignInResult")
}

func TestSecondSignInFindsTheSameUser(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	expectedUserID := server.SignIn(email).UserID

	require.Equal(t, expectedUserID, server.SignIn(email).UserID)
}

func TestCodeIsSentToTheBareLowerCaseAddress(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	server.NewClient().Post("/auth/code", JSON{"email": " Dana R <Dana@Example.COM> "}).RequireSuccess()

	require.Len(t, server.Mailer.ListMessages("dana@example.com"), 1)
}

func TestMalformedAddressIsRefused(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).NewClient()

	for _, text := range []string{
		"dana", "dana@example", "a@example.com, b@example.com", `"a b"@example.com`, "a@example.com\r\nBcc: b@example.com",
	} {
		client.Post("/auth/code", JSON{"email": text}).RequireError(http.StatusBadRequest, "invalid_email")
	}
}

func TestCodeIsAcceptedWithSpaces(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	code := requestCode(server)

	verifyCode(server, code[:3]+" "+code[3:]).RequireSuccess()
}

func TestCodeWorksOnce(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	code := requestCode(server)

	statuses := testserver.CountConcurrentStatuses(4, func(int) testserver.Response { return verifyCode(server, code) })

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusBadRequest: 3}, statuses)
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	code := requestCode(server)

	server.Clock.Advance(10 * time.Minute)

	verifyCode(server, code).RequireError(http.StatusBadRequest, "invalid_code")
}

func TestCodeWorksOnTheFifthAttempt(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	code := requestCode(server)
	sendWrongCodes(server, 4)

	verifyCode(server, code).RequireSuccess()
}

func TestCodeFailsOnTheSixthAttempt(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	code := requestCode(server)
	sendWrongCodes(server, 5)

	verifyCode(server, code).RequireError(http.StatusBadRequest, "invalid_code")
}

func TestNewCodeKeepsTheFailureCount(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	sendWrongCodes(server, 10)

	verifyCode(server, requestCode(server)).RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestFailureLimitEndsAfterAnHour(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	sendWrongCodes(server, 10)

	server.Clock.Advance(time.Hour)

	verifyCode(server, requestCode(server)).RequireSuccess()
}

func TestSixthSendToOneAddressIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	for range 5 {
		requestCode(server)
	}

	server.NewClient().Post("/auth/code", JSON{"email": "DANA@example.com"}).RequireError(http.StatusTooManyRequests, "rate_limited")
}

func sendCodesWithDistinctForwardedAddresses(server *testserver.Server, count int) map[int]int {
	return testserver.CountConcurrentStatuses(count, func(index int) testserver.Response {
		client := server.NewClient().WithHeader("X-Forwarded-For", fmt.Sprintf("198.51.100.%d", index))
		return client.Post("/auth/code", JSON{"email": fmt.Sprintf("parent%d@example.com", index)})
	})
}

func TestSendLimitPerIPIgnoresAnUntrustedForwardedAddress(t *testing.T) {
	t.Parallel()
	statuses := sendCodesWithDistinctForwardedAddresses(testserver.Start(t), 101)

	require.Equal(t, map[int]int{http.StatusNoContent: 100, http.StatusTooManyRequests: 1}, statuses)
}

func TestSendLimitPerIPUsesTheAddressFromATrustedProxy(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, func(settings *config.Config, _ *app.Adapters) {
		settings.TrustedProxies = config.Networks{netip.MustParsePrefix("127.0.0.0/8")}
	})

	require.Equal(t, map[int]int{http.StatusNoContent: 101}, sendCodesWithDistinctForwardedAddresses(server, 101))
}

func TestCodeIsNotStoredAsText(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	code := requestCode(server)

	var storedCode []byte
	require.NoError(t, server.Pool.QueryRow(t.Context(), "select code_hmac from sign_in_codes").Scan(&storedCode))

	require.NotContains(t, string(storedCode), code)
}

func TestMailFailureIsReportedWithoutItsCause(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.Mailer.SetSendError(errors.New("smtp.internal refused the connection"))

	body := server.NewClient().Post("/auth/code", JSON{"email": email}).RequireError(http.StatusServiceUnavailable, "mail_unavailable")

	require.Nil(t, body.Details)
}

func TestMailSubjectHoldsASixDigitCode(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	requestCode(server)

	require.Regexp(t, `^\d{6} is your Thirdrow code$`, server.Mailer.ListMessages(email)[0].Subject)
}

func TestKnownAndUnknownAddressesGetTheSameResponses(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	server.SignIn(email)
	describeResponses := func(address string) []any {
		codeResponse := server.NewClient().Post("/auth/code", JSON{"email": address})
		verifyResponse := server.NewClient().Post("/auth/verify", JSON{"email": address, "code": "1234567"})
		return []any{codeResponse.Status, codeResponse.Body, verifyResponse.Status, verifyResponse.Body}
	}

	require.Equal(t, describeResponses(email), describeResponses("unknown@example.com"))
}

func TestFailureLimitPerIPCoversAllAddresses(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).NewClient()

	statuses := testserver.CountConcurrentStatuses(101, func(index int) testserver.Response {
		return client.Post("/auth/verify", JSON{"email": fmt.Sprintf("parent%d@example.com", index), "code": "123456"})
	})

	require.Equal(t, map[int]int{http.StatusBadRequest: 100, http.StatusTooManyRequests: 1}, statuses)
}
