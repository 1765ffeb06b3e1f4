package compose

import (
	"fmt"
	"slices"
)

// maxUntoldNames keeps a message short when a whole season changes.
const maxUntoldNames = 6

// formatUntoldStandIns returns "" unless the write left the recipient a text to send.
func (r Recipient) formatUntoldStandIns(write Write) string {
	var names []string
	for _, standInID := range write.UntoldStandInIDsByUserID[r.User.ID] {
		names = append(names, r.getName(standInID))
	}
	if len(names) == 0 {
		return ""
	}
	return formatUntold(names) + " Text them from your Hub."
}

// formatUntoldGuests also names the guests of the facts that the notice only counts.
func formatUntoldGuests(facts []fact) string {
	var names []string
	for _, f := range facts {
		for _, name := range f.guestNames {
			names = append(names, name+" (guest)")
		}
	}
	if len(names) == 0 {
		return ""
	}
	slices.Sort(names)
	return formatUntold(slices.Compact(names))
}

func formatUntold(names []string) string {
	if len(names) == 1 {
		return names[0] + " hasn’t been told."
	}
	if len(names) > maxUntoldNames {
		names = slices.Concat(names[:maxUntoldNames], []string{fmt.Sprintf("%d more", len(names)-maxUntoldNames)})
	}
	return joinWords(names) + " haven’t been told."
}
