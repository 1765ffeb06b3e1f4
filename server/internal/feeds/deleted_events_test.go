package feeds_test

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestDeletedEventStaysDeleted(t *testing.T) {
	t.Parallel()
	f := startWithFeed(t, firstGame, secondGame)
	f.Guardian.DeleteEvent(f.getFirstEvent().ID).RequireSuccess()

	f.syncFeed()

	require.Equal(t, []string{"2027-03-20 10:30 Otters at Falcons"}, f.describeEvents())
}

func TestDeletedEventStaysDeletedThroughNewUIDAndTime(t *testing.T) {
	t.Parallel()
	f := startWithFeed(t, firstGame)
	f.Guardian.DeleteEvent(f.getFirstEvent().ID).RequireSuccess()

	f.importCalendar(buildEvent("new", "Otters vs Herons", "2027-03-13 09:00"))
	f.importCalendar(buildEvent("new", "Otters vs Herons", "2027-03-13 11:00"))

	require.Empty(t, f.describeEvents())
}

func TestDeletedEventReturnsOnAnotherDate(t *testing.T) {
	t.Parallel()
	f := startWithFeed(t, firstGame)
	f.Guardian.DeleteEvent(f.getFirstEvent().ID).RequireSuccess()

	f.importCalendar(buildEvent("first", "Otters vs Herons", "2027-04-03 11:00"))

	require.Equal(t, []string{"2027-04-03 11:00 Otters vs Herons"}, f.describeEvents())
}

func TestEventDeletedWhileCancelledReturnsWhenRestored(t *testing.T) {
	t.Parallel()
	f := startWithFeed(t, firstGame, secondGame)
	f.importCalendar(secondGame)
	f.Guardian.DeleteEvent(f.getFirstEvent().ID).RequireSuccess()

	f.importCalendar(firstGame, secondGame)

	require.Equal(t, []string{"2027-03-13 09:00 Otters vs Herons", "2027-03-20 10:30 Otters at Falcons"}, f.describeEvents())
}
