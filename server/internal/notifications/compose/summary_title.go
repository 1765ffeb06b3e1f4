package compose

import (
	"fmt"
	"slices"
)

// summaryFormats holds the title for several facts of one topic.
var summaryFormats = map[topic]string{
	topicCancelled:  "%d events are off the schedule",
	topicChanged:    "%d events changed",
	topicRestored:   "%d events are back on",
	topicAssigned:   "%d new drives for you",
	topicUnassigned: "%d drives are no longer yours",
	topicDriver:     "%d drives changed hands",
	topicRiders:     "%d drives have different riders",
	topicDuty:       "%d of your signups changed",
	topicGuestDuty:  "%d guest signups changed",
	topicAdded:      "%d events added",
}

// formatSummaryTitle heads a notice of several facts. Drives that need a driver take precedence over the rest.
func formatSummaryTitle(facts []fact) string {
	if slices.ContainsFunc(facts, fact.needsDriver) {
		return formatNeedsDriverTitle(facts)
	}
	format := summaryFormats[facts[0].topic]
	if slices.ContainsFunc(facts, func(f fact) bool { return f.topic != facts[0].topic }) {
		format = "%d changes to your schedule"
	}
	return formatSubjectPrefix(facts) + fmt.Sprintf(format, len(facts))
}

func formatNeedsDriverTitle(facts []fact) string {
	openFacts := slices.DeleteFunc(slices.Clone(facts), func(f fact) bool { return !f.needsDriver() })
	firstFact := slices.MinFunc(openFacts, func(a, b fact) int { return a.dueAt.Compare(b.dueAt) })
	title := "1 drive needs a driver on " + firstFact.needsDriverAtText
	if len(openFacts) > 1 {
		title = fmt.Sprintf("%d drives need a driver, starting %s", len(openFacts), firstFact.needsDriverAtText)
	}
	if otherCount := len(facts) - len(openFacts); otherCount > 0 {
		title += ", plus " + formatCount(otherCount, "other change", "other changes")
	}
	return formatSubjectPrefix(openFacts) + title
}

// formatSubjectPrefix returns "Soccer practice: " if all facts have that title, or else "".
func formatSubjectPrefix(facts []fact) string {
	if slices.ContainsFunc(facts, func(f fact) bool { return f.subject.title != facts[0].subject.title }) {
		return ""
	}
	return facts[0].subject.title + ": "
}
