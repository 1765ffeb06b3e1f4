package portal_test

import (
	"fmt"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"thirdrow/server/test/testserver"
)

var assetPathPattern = regexp.MustCompile(`/assets/[\w.-]+`)

// startWithSeason returns a sheet of 14 slots, each with one of its two claims.
func startWithSeason(t testing.TB) testserver.Sheet {
	f := testserver.StartWithSheet(t)
	f.SaveSlots(testserver.BuildWeeklySlots(13)...).RequireSuccess()
	for index, slot := range f.Guardian.SyncRows().SignupSlots {
		claimants := []JSON{{"guestName": fmt.Sprint("Guest ", index)}, {"claimantUserId": f.Member.UserID}}
		f.Guardian.ClaimSlot(slot.ID, claimants[index%2]).RequireSuccess()
	}
	return f
}

// measureTransfers adds the compressed size of path, and of every asset that it names, to sizesByPath.
func measureTransfers(client *testserver.Client, path string, sizesByPath map[string]int) {
	sizesByPath[path] = len(client.WithHeader("Accept-Encoding", "gzip").Get(path).RequireSuccess().Body)
	for _, assetPath := range assetPathPattern.FindAllString(client.Get(path).Body, -1) {
		measureTransfers(client, assetPath, sizesByPath)
	}
}

// The sums exceed what one browser loads, because they count both themes and every icon.
func TestA14SlotPageIsAtMost15kBWithoutFontsAnd50kBWithThem(t *testing.T) {
	t.Parallel()
	f := startWithSeason(t)
	sizesByPath := map[string]int{}
	measureTransfers(f.NewClient(), f.PortalPath, sizesByPath)

	var totalBytes, fontBytes int
	for path, size := range sizesByPath {
		totalBytes += size
		if strings.HasSuffix(path, ".woff2") {
			fontBytes += size
		}
	}

	t.Logf("htmlBytes=%d totalBytes=%d fontBytes=%d", sizesByPath[f.PortalPath], totalBytes, fontBytes)
	require.Positive(t, fontBytes)
	require.LessOrEqual(t, totalBytes-fontBytes, 15_000)
	require.LessOrEqual(t, totalBytes, 50_000)
}

func TestAssetsAreCachedAsImmutable(t *testing.T) {
	t.Parallel()
	browser := testserver.Start(t).NewBrowser()
	assetPath := assetPathPattern.FindString(browser.OpenPage("/portal/unknown").Body)

	require.Equal(t, "public, max-age=31536000, immutable", browser.OpenPage(assetPath).Header.Get("Cache-Control"))
}

func TestThePageIsOneQueryFor14Or500Slots(t *testing.T) {
	t.Parallel()
	f := startWithSeason(t)
	openPage := func() { f.NewBrowser().OpenPage(f.PortalPath).RequireSuccess() }
	require.Equal(t, 1, f.CountQueries(openPage))

	f.SaveSlots(testserver.BuildWeeklySlots(486)...).RequireSuccess()

	require.Equal(t, 1, f.CountQueries(openPage))
}
