package contract_test

import (
	"log/slog"
	"os"
	"path"
	"path/filepath"
	"regexp"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thirdrow/server/internal/app"
	"thirdrow/server/internal/config"
)

func TestLogsHoldNoSecret(t *testing.T) {
	t.Parallel()
	logFile, err := os.Create(filepath.Join(t.TempDir(), "server.log"))
	require.NoError(t, err)
	defer logFile.Close()
	f := createFixture(t, startServer(t, func(_ *config.Config, adapters *app.Adapters) {
		adapters.Logger = slog.New(slog.NewJSONHandler(logFile, &slog.HandlerOptions{ReplaceAttr: omitDuration}))
	}))
	f.StartJobs()
	f.DeliverDueNotifications()

	// In reverse, because the first examples end the owner's session.
	for _, example := range slices.Backward(f.listExamples()) {
		f.sendRequest(t, f.owner, example)
	}

	log, err := os.ReadFile(logFile.Name())
	require.NoError(t, err)
	require.Contains(t, string(log), `"route":"/portal/:token/claim"`)
	for _, secret := range []string{
		f.owner.Token, f.owner.Email, f.signInCode, f.inviteCode, f.portalToken, f.standInToken, path.Base(f.feedURL),
	} {
		assert.NotRegexp(t, `\b`+regexp.QuoteMeta(secret)+`\b`, string(log))
	}
}

// omitDuration drops the only number that could equal a sign-in code by chance.
func omitDuration(_ []string, attribute slog.Attr) slog.Attr {
	if attribute.Value.Kind() == slog.KindDuration {
		return slog.Attr{}
	}
	return attribute
}
