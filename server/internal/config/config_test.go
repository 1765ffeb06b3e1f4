package config_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"thirdrow/server/internal/config"
)

func parseEnvironment(overrides ...string) (config.Config, error) {
	return config.Parse(append([]string{
		"DATABASE_URL=postgres://localhost/thirdrow",
		"PUBLIC_URL=https://rides.example.com",
		"JWT_SECRET=0123456789abcdef0123456789abcdef",
		"SMTP_URL=smtp://localhost",
		"MAIL_FROM=rides@example.com",
	}, overrides...))
}

func TestInvalidSettingIsNamed(t *testing.T) {
	t.Parallel()
	for _, setting := range []string{
		"JWT_SECRET=", "JWT_SECRET=short", "SMTP_URL=", "DATABASE_URL=", "PUBLIC_URL=rides.example.com",
		"APP_STORE_URL=store.example/ios", "PLAY_STORE_URL=store.example/android",
	} {
		name, _, _ := strings.Cut(setting, "=")
		_, err := parseEnvironment(setting)
		require.ErrorContains(t, err, name)
	}
}

func TestPublicURLLosesItsTrailingSlash(t *testing.T) {
	t.Parallel()
	settings, err := parseEnvironment("PUBLIC_URL=https://rides.example.com/")

	require.NoError(t, err)
	require.Equal(t, "https://rides.example.com", settings.PublicURL)
}

func TestNetworkListAllowsSpaces(t *testing.T) {
	t.Parallel()
	settings, err := parseEnvironment("TRUSTED_PROXIES=127.0.0.0/8, ::1/128")

	require.NoError(t, err)
	require.Equal(t, "[127.0.0.0/8 ::1/128]", fmt.Sprint(settings.TrustedProxies))
}
