package feeds_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"thirdrow/server/api"
	"thirdrow/server/test/testserver"
)

func listScheduleChangeTexts(client *testserver.Client) []string {
	var texts []string
	for _, notification := range client.SyncRows().Notifications {
		if notification.Kind == api.NotificationKindScheduleChanged {
			texts = append(texts, notification.Body)
		}
	}
	return texts
}

func TestRefreshTellsDriverAndGuardianOfChangeOnce(t *testing.T) {
	t.Parallel()
	cases := map[string]struct{ event, expectedText string }{
		"moved":      {buildEvent("first", "Otters vs Herons", "2027-03-14 13:15"), "from Sat, Mar 13 at 9:00 AM to Sun, Mar 14 at 1:15 PM"},
		"turned TBD": {tbdGame, "time not set"},
		"missing":    {secondGame, "is cancelled"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := startWithFeed(t, firstGame)
			f.takeFirstDrive()
			f.serveBody(buildCalendar(testCase.event))

			f.postRefresh(f.Guardian).RequireSuccess()
			f.StartJobs()
			f.WaitForJobs()

			for _, client := range []*testserver.Client{f.Member, f.Guardian} {
				texts := listScheduleChangeTexts(client)
				require.Len(t, texts, 1)
				require.Contains(t, texts[0], testCase.expectedText)
			}
		})
	}
}
