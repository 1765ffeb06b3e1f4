package contract_test

import (
	"slices"

	"thirdrow/server/test/testserver"
)

// listExamples returns a valid request for each operation, or several where fields exclude each other.
func (f fixture) listExamples() []request {
	return slices.Concat(
		f.listAccountExamples(), f.listCircleExamples(), f.listEventExamples(), f.listDriveExamples(), f.listRotationExamples(),
		f.listFeedExamples(), f.listSignupExamples(), f.listPackingExamples(), f.listPageExamples(),
	)
}

func (f fixture) listAccountExamples() []request {
	return []request{
		{operationID: "getHealth"},
		{operationID: "getReadiness"},
		{operationID: "requestSignInCode", body: JSON{"email": f.member.Email}},
		{operationID: "verifySignInCode", body: JSON{"email": f.owner.Email, "code": f.signInCode, "timeZone": "UTC"}},
		{operationID: "signOut"},
		{operationID: "updateAccount", body: JSON{
			"displayName": "Olga", "phone": "312 555 0100", "timeZone": "UTC", "homeAddress": "1 Elm St", "homeLat": 41.9, "homeLng": -87.6,
			"leadBufferMin": 10, "notifyPrefs": JSON{"member_joined": false}, "uses24HourClock": true,
		}},
		{operationID: "deleteAccount"},
		{operationID: "getChanges", parameters: JSON{"since": "e30"}},
		{operationID: "registerDevice", body: JSON{"platform": "ios", "pushToken": "push-token"}},
		{operationID: "replaceReminderAcknowledgments", body: JSON{"reminders": []any{JSON{"id": f.notificationID, "version": 1}}}},
		{operationID: "markNotificationsRead", body: JSON{"ids": []any{f.notificationID}}},
	}
}

func (f fixture) listCircleExamples() []request {
	circle, standIn := JSON{"id": f.circleID}, JSON{"id": f.standInID}
	kid := JSON{"name": "Leo", "color": "#112233", "driverNotes": "Booster seat", "guardianUserIds": []any{f.owner.UserID}}
	return []request{
		{"createCircle", nil, JSON{"id": f.chooseNewID(f.circleID), "name": "Southside", "timeZone": "UTC"}},
		{"joinCircle", nil, JSON{"inviteCode": f.inviteCode}},
		{"renameCircle", circle, JSON{"name": "Southside"}},
		{"rotateInviteCode", circle, nil},
		{"removeMember", JSON{"id": f.circleID, "userId": f.member.UserID}, nil},
		{"createKid", circle, testserver.MergeJSON(kid, JSON{"id": f.chooseNewID(f.kidID)})},
		{"createKid", circle, JSON{"id": f.chooseNewID(f.kidID), "name": "Leo", "color": "#112233", "sourceKidId": f.kidOfSecondCircleID}},
		{"updateKid", JSON{"id": f.kidID}, kid},
		{"deleteKid", JSON{"id": f.kidID}, nil},
		{"createStandInDriver", circle, JSON{"id": f.chooseNewID(f.standInID), "name": "Nina", "phone": "312 555 0101"}},
		{"updateStandInDriver", standIn, JSON{"name": "Nina", "phone": "312 555 0101"}},
		{"deleteStandInDriver", standIn, nil},
		{"regenerateStandInLink", standIn, nil},
		{"dismissStandInNotice", JSON{"id": f.standInNoticeID}, nil},
	}
}

func (f fixture) listEventExamples() []request {
	event := JSON{
		"title": "Scrimmage", "type": "game", "kidIds": []any{f.kidID}, "sport": "Soccer", "setting": "outdoor",
		"start": "2027-03-09T16:00:00-06:00", "end": "2027-03-09T17:00:00-06:00", "timeZone": testserver.TimeZone,
		"locationText": "Field 2", "lat": 41.9, "lng": -87.6, "arrivalOffsetMinutes": 10, "travelDurationMinutes": 25,
		"recurrenceRule": JSON{
			"weekdays": []any{2}, "until": "2027-03-16",
			"intervalWeeks": 1, "skippedRanges": []any{JSON{"from": "2027-03-15", "to": "2027-03-19"}},
		},
	}
	return []request{
		{"createEvent", JSON{"id": f.circleID}, testserver.MergeJSON(event, JSON{"id": f.chooseNewID(f.eventID)})},
		{"updateEvent", JSON{"id": f.eventID, "applyTo": "future"}, testserver.MergeJSON(event, JSON{"cancelled": false})},
		{"updateEvent", JSON{"id": f.eventID}, JSON{"kidIds": []any{f.kidID}, "expectedKidIds": []any{f.kidID}}},
		{"deleteEvent", JSON{"id": f.eventID, "applyTo": "future"}, nil},
	}
}

func (f fixture) listDriveExamples() []request {
	ownSlot := JSON{"id": f.ownSlotID}
	expectedDrive := JSON{"expectedArriveAt": "2027-03-09T17:00:00-06:00", "expectedLocationText": "Field 2"}
	expectedDriver := testserver.MergeJSON(expectedDrive, JSON{"expectedDriverId": f.owner.UserID})
	return []request{
		{"createDriveSlot", JSON{"id": f.eventID}, JSON{"id": f.chooseNewID(f.ownSlotID), "direction": "to", "seats": 3}},
		{"setRideNeeded", JSON{"id": f.eventID, "direction": "to", "applyTo": "future"}, JSON{"isRideNeeded": false}},
		{"setRide", JSON{"id": f.eventID, "direction": "to", "kidId": f.kidID}, JSON{"driveSlotId": f.openSlotID, "isNotRiding": false}},
		{"updateDriveSlot", ownSlot, JSON{"seats": 6}},
		{"deleteDriveSlot", ownSlot, nil},
		{"takeDriveSlot", JSON{"id": f.openSlotID}, expectedDrive},
		{"assignDriver", ownSlot, testserver.MergeJSON(expectedDriver, JSON{"userId": f.member.UserID})},
		{"assignDriver", ownSlot, JSON{"standInDriverId": f.standInID, "expectedDriverId": f.owner.UserID}},
		{"answerAssignment", ownSlot, testserver.MergeJSON(expectedDriver, JSON{"isAccepted": false})},
		{"createCoverageRequest", JSON{"id": f.openSlotID}, JSON{
			"id": f.chooseNewID(f.coverageID), "note": "Stuck at work", "targetUserIds": []any{f.member.UserID},
		}},
		{"acceptCoverageRequest", JSON{"id": f.coverageID}, expectedDrive},
		{"declineCoverageRequest", JSON{"id": f.coverageID}, nil},
		{"withdrawCoverageRequest", JSON{"id": f.ownCoverageID}, nil},
	}
}

func (f fixture) listRotationExamples() []request {
	circle, rotation := JSON{"id": f.circleID}, JSON{"id": f.rotationID}
	members := []any{JSON{"userId": f.member.UserID, "weekdays": []any{2}, "directions": []any{"to"}}}
	standIns := []any{JSON{"standInDriverId": f.standInID}}
	return []request{
		{"previewRotation", circle, JSON{"seriesId": f.seriesID, "drivers": members, "from": "2027-03-09T00:00:00Z"}},
		{"previewRotation", circle, JSON{"feedId": f.uploadedFeedID, "drivers": standIns}},
		{"createRotation", circle, JSON{"id": f.chooseNewID(f.rotationID), "seriesId": f.seriesID, "drivers": members}},
		{"createRotation", circle, JSON{"id": f.chooseNewID(f.rotationID), "feedId": f.uploadedFeedID, "drivers": standIns}},
		{"rebalanceRotation", rotation, JSON{"drivers": members, "from": "2027-03-09T00:00:00Z"}},
		{"rebalanceRotation", rotation, JSON{"drivers": standIns}},
		{"confirmRotationDrives", rotation, JSON{"standInDriverId": f.standInID}},
		{"confirmRotationDrives", rotation, JSON{"expectedDrives": []any{
			JSON{"driveSlotId": f.ownSlotID, "expectedArriveAt": "2027-03-09T17:00:00-06:00", "expectedLocationText": "Field 2"},
		}}},
		{"deleteRotation", rotation, nil},
	}
}

func (f fixture) listFeedExamples() []request {
	circle, kidIDs := JSON{"id": f.circleID}, []any{f.kidID}
	return []request{
		{
			"createFeed", circle,
			JSON{"id": f.chooseNewID(f.linkedFeedID), "url": f.feedURL + "/games", "kidIds": kidIDs, "color": "#112233"},
		},
		{"uploadFeed", circle, JSON{"id": f.chooseNewID(f.uploadedFeedID), "file": calendar, "kidIds": kidIDs, "color": "#112233"}},
		{"updateFeed", JSON{"id": f.uploadedFeedID}, JSON{"name": "Otters", "kidIds": kidIDs, "color": "#112233"}},
		{"updateFeed", JSON{"id": f.uploadedFeedID}, JSON{"kidIds": kidIDs, "expectedKidIds": kidIDs}},
		{"updateFeed", JSON{"id": f.linkedFeedID}, JSON{"url": f.feedURL + "/moved"}},
		{"deleteFeed", JSON{"id": f.uploadedFeedID, "keepEvents": false}, nil},
		{"refreshFeed", JSON{"id": f.linkedFeedID}, nil},
	}
}

func (f fixture) listSignupExamples() []request {
	sheet, slot := JSON{"id": f.sheetID}, JSON{"id": f.signupSlotID}
	newSlots := []any{testserver.BuildSignupSlot(JSON{"id": f.chooseNewID(f.signupSlotID)})}
	return []request{
		{"createTeam", JSON{"id": f.circleID}, JSON{"id": f.chooseNewID(f.teamID), "name": "Hawks"}},
		{
			"createSheet", JSON{"id": f.teamID},
			JSON{"id": f.chooseNewID(f.sheetID), "title": "Potluck", "note": "No nuts", "slots": newSlots},
		},
		{
			"updateSheet", sheet,
			JSON{"title": "Potluck", "note": "No nuts", "slots": newSlots, "deletedSlotIds": []any{f.spareSignupSlotID}},
		},
		{"updateSheet", sheet, JSON{"slotPatches": []any{JSON{"id": f.signupSlotID, "date": "2027-03-27", "label": "Fruit", "needed": 2}}}},
		{"deleteSheet", sheet, nil},
		{"importSeason", sheet, JSON{"feedId": f.uploadedFeedID, "label": "Snacks", "needed": 1, "excludedDates": []any{"2027-03-27"}}},
		{"publishSheet", sheet, nil},
		{"regeneratePortalLink", sheet, nil},
		{"closeSheet", sheet, nil},
		{"createClaim", slot, JSON{"id": f.chooseNewID(f.claimID), "claimantUserId": f.member.UserID}},
		{"createClaim", slot, JSON{"id": f.chooseNewID(f.claimID), "guestName": "Robin"}},
		{"deleteClaim", JSON{"id": f.claimID}, nil},
	}
}

func (f fixture) listPackingExamples() []request {
	list, item := JSON{"id": f.packingListID}, JSON{"id": f.packingItemID}
	newItem := JSON{"id": f.chooseNewID(f.packingItemID), "text": "Rain jacket", "reason": "60% rain"}
	return []request{
		{"createPackingList", nil, JSON{
			"id": f.chooseNewID(f.packingListID), "title": "Game bag", "items": []any{newItem}, "eventId": f.eventID, "isTemplate": false,
			"forecast": JSON{"date": "2027-03-09", "highC": 8, "lowC": 3, "precipProb": 60, "summary": "Rain"},
		}},
		{"updatePackingList", list, JSON{"title": "Game bag", "itemIds": []any{f.packingItemID}}},
		{"deletePackingList", list, nil},
		{"uncheckPackingList", list, nil},
		{"createPackingItem", list, newItem},
		{"updatePackingItem", item, JSON{"text": "Socks", "checked": true}},
		{"deletePackingItem", item, nil},
		{"getForecast", JSON{"date": "2027-03-09", "lat": 41.9, "lng": -87.6}, nil},
	}
}

func (f fixture) listPageExamples() []request {
	portal, drives := JSON{"token": f.portalToken}, JSON{"token": f.standInToken}
	return []request{
		{"getInvitationPage", JSON{"code": f.inviteCode}, nil},
		{"getPortalPage", portal, nil},
		{"getGuestCalendar", portal, nil},
		{"claimAsGuest", portal, JSON{"slotId": f.signupSlotID, "guestName": "Robin"}},
		{"releaseAsGuest", portal, JSON{"claimId": f.claimID}},
		{"reopenGuestClaim", portal, nil},
		{"reopenGuestRelease", portal, nil},
		{"getStandInPage", drives, nil},
		{"getStandInCalendar", drives, nil},
		{"answerAsStandIn", drives, JSON{"driveSlotId": []any{f.standInSlotID}, "isAccepted": true}},
		{"answerAsStandIn", drives, JSON{
			"driveSlotId": []any{f.standInSlotID}, "isAccepted": false, "driveHash": []any{"0123456789abcdef"},
			"expectedArriveAt": []any{"2027-03-09T23:00:00Z"}, "expectedLocationText": []any{"Field 2"},
		}},
		{"reopenStandInAnswer", drives, nil},
	}
}
