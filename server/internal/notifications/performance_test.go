package notifications_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/require"

	"thirdrow/server/test/testserver"
)

func TestTakeRunsNoMoreQueriesInALargerCircle(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithCircle(t)
	smallCount := f.CountQueries(func() { f.Member.TakeSlot(f.ToSlotID).RequireSuccess() })
	for index := range 5 {
		f.SignUpMember(fmt.Sprint("Parent ", index)).CreateKid(f.CircleID, "Kid")
	}

	largeCount := f.CountQueries(func() { f.Member.TakeSlot(f.FromSlotID).RequireSuccess() })

	// River omits its NOTIFY statement shortly after another one.
	require.InDelta(t, smallCount, largeCount, 1)
}
