package feeds

import (
	"cmp"

	"thirdrow/server/internal/store"
)

// typeRules are tried in order: "Practice at Field 2" is a practice, "Otters vs Elite Training" is a
// game, and "Meet the teacher" is not a swim meet.
var typeRules = []struct {
	eventType store.EventType
	phrases   []string
}{
	{store.EventTypeOther, []string{"no practice", "no practices", "no training", "no rehearsal", "no game", "no games"}},
	{store.EventTypePractice, []string{"practice", "practices"}},
	{store.EventTypeGame, []string{"vs", "versus", "scrimmage"}},
	{store.EventTypePractice, []string{
		"training", "workout", "conditioning", "clinic", "skills", "tryout", "tryouts", "rehearsal", "open gym",
	}},
	{store.EventTypeSchool, []string{
		"no school", "of school", "to school", "dismissal", "early release", "teacher", "teachers", "conferences",
		"field trip", "pta", "pto", "open house", "assembly", "book fair", "science fair", "graduation",
	}},
	{store.EventTypeOther, []string{
		"party", "meeting", "photo", "photos", "picture", "pictures", "banquet", "dinner", "lunch", "breakfast", "picnic",
		"fundraiser", "lesson", "class", "camp", "concert", "recital", "registration", "pickup", "game night",
		"bye", "meet the", "meet and greet",
	}},
	{store.EventTypeGame, []string{
		"game", "games", "match", "meet", "tournament", "playoff", "playoffs", "semifinal", "championship", "championships",
		"doubleheader", "invitational", "jamboree", "regatta", "v",
	}},
}

type sport struct {
	name         string
	usualSetting store.EventSetting
	phrases      []string
}

// sports are tried in order, so "field hockey" precedes "hockey".
var sports = []sport{
	{"Soccer", store.EventSettingOutdoor, []string{"soccer", "futsal", "fútbol", "ayso", "fc", "football club"}},
	{"Baseball", store.EventSettingOutdoor, []string{"baseball", "t ball", "tee ball"}},
	{"Softball", store.EventSettingOutdoor, []string{"softball", "fastpitch"}},
	{"Basketball", store.EventSettingIndoor, []string{"basketball", "hoops"}},
	{"Football", store.EventSettingOutdoor, []string{"football"}},
	{"Field hockey", store.EventSettingOutdoor, []string{"field hockey"}},
	{"Hockey", store.EventSettingIndoor, []string{"hockey"}},
	{"Lacrosse", store.EventSettingOutdoor, []string{"lacrosse", "lax"}},
	{"Volleyball", store.EventSettingIndoor, []string{"volleyball"}},
	{"Swimming", store.EventSettingUnknown, []string{"swim", "swimming"}},
	{"Tennis", store.EventSettingOutdoor, []string{"tennis"}},
	{"Track", store.EventSettingOutdoor, []string{
		"track meet", "track practice", "track team", "track club", "track and field", "track field", "cross country",
	}},
	{"Gymnastics", store.EventSettingIndoor, []string{"gymnastics"}},
	{"Dance", store.EventSettingIndoor, []string{"dance", "ballet"}},
	{"Wrestling", store.EventSettingIndoor, []string{"wrestling"}},
	{"Martial arts", store.EventSettingIndoor, []string{"martial arts", "karate", "taekwondo", "judo"}},
	{"Golf", store.EventSettingOutdoor, []string{"golf"}},
	{"Rugby", store.EventSettingOutdoor, []string{"rugby"}},
}

var (
	schoolPhrases      = []string{"school", "schools", "elementary", "preschool", "kindergarten", "daycare", "pta", "pto"}
	indoorVenuePhrases = []string{
		"gym", "gymnasium", "arena", "rink", "dome", "fieldhouse",
		"field house", "natatorium", "studio", "auditorium", "library",
	}
	outdoorVenuePhrases = []string{"field", "fields", "stadium", "diamond", "pitch", "turf", "ballpark"}
)

// classifyEvent guesses the type, sport and setting. Users can correct each.
func classifyEvent(event *store.Event, description, calendarName string) {
	titleWords, calendarWords := splitWords(event.Title), splitWords(calendarName)
	eventSport := findSport(titleWords, calendarWords, splitWords(description))
	if eventSport.name != "" {
		event.Sport = new(eventSport.name)
	}
	event.Type = classifyType(titleWords, event.Sport == nil && calendarWords.containsAny(schoolPhrases...))
	event.Setting = classifySetting(titleWords, splitWords(event.LocationText), eventSport)
}

// findSport returns the sport of the first source that names one, or the zero value.
func findSport(sources ...wordList) sport {
	for _, words := range sources {
		for _, candidate := range sports {
			if words.containsAny(candidate.phrases...) {
				return candidate
			}
		}
	}
	return sport{}
}

func classifyType(titleWords wordList, isSchoolCalendar bool) store.EventType {
	var eventType store.EventType
	for _, rule := range typeRules {
		if titleWords.containsAny(rule.phrases...) {
			eventType = rule.eventType
			break
		}
	}
	switch {
	case isSchoolCalendar && (eventType == "" || eventType == store.EventTypeOther):
		return store.EventTypeSchool
	case eventType != "":
		return eventType
	case titleWords.containsAny("at"):
		return store.EventTypeGame
	case titleWords.containsAny(schoolPhrases...):
		return store.EventTypeSchool
	default:
		return store.EventTypeOther
	}
}

// classifySetting trusts "park" least, because it is also part of street and town names.
func classifySetting(titleWords, locationWords wordList, eventSport sport) store.EventSetting {
	allWords := titleWords + locationWords
	switch {
	case allWords.containsAny("outdoor", "outdoors"):
		return store.EventSettingOutdoor
	case allWords.containsAny("indoor", "indoors", "futsal"), locationWords.containsAny(indoorVenuePhrases...):
		return store.EventSettingIndoor
	case locationWords.containsAny(outdoorVenuePhrases...), eventSport.name == "" && locationWords.containsAny("park"):
		return store.EventSettingOutdoor
	default:
		return cmp.Or(eventSport.usualSetting, store.EventSettingUnknown)
	}
}
