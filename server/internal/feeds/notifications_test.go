package feeds_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"thirdrow/server/api"
	"thirdrow/server/test/testserver"
)

func listScheduleChangeTexts(client *testserver.Client) []string {
	var texts []string
	for _, notification := range client.ListNotifications(api.NotificationKindScheduleChanged) {
		texts = append(texts, notification.Body)
	}
	return texts
}

func TestRefreshTellsDriverAndGuardianOfChangeOnce(t *testing.T) {
	t.Parallel()
	cases := map[string]struct{ event, expectedText string }{
		"moved": {
			buildEvent("first", "Otters vs Herons", "2027-03-14 13:15"),
			"from Sat, Mar 13 at 9:00 AM to Sun, Mar 14 at 1:15 PM",
		},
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

func TestFirstImportDoesNotNotifyWhoeverAddedFeed(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.StartJobs()

	f.addFeed(f.site.URL + feedPath)
	f.WaitForJobs()

	require.Len(t, f.describeEvents(), 1)
	require.Empty(t, listScheduleChangeTexts(f.Guardian))
}

func TestUploaderIsToldThatFileMovedTheirDrive(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.StartJobs()
	f.Member.UploadFeed(f.CircleID, f.feedID, []uuid.UUID{f.KidID}, buildCalendar(firstGame)).RequireSuccess()
	f.takeFirstDrive()

	movedGame := buildEvent("first", "Otters vs Herons", "2027-03-13 08:00")
	f.Member.UploadFeed(f.CircleID, f.feedID, []uuid.UUID{f.KidID}, buildCalendar(movedGame)).RequireSuccess()
	f.WaitForJobs()

	texts := listScheduleChangeTexts(f.Member)
	require.Len(t, texts, 1)
	require.Contains(t, texts[0], "from Sat, Mar 13 at 9:00 AM to Sat, Mar 13 at 8:00 AM")
}
