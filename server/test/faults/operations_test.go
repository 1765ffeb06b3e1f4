package faults_test

import (
	"cmp"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"

	"thirdrow/server/test/testserver"
)

var operations = []func(*device){
	(*device).updateAccount, (*device).createKid, (*device).createStandIn,
	(*device).createEvent, (*device).createSeries, (*device).moveEvent, (*device).setCancelled,
	(*device).addCar, (*device).setSeats, (*device).setRide,
	(*device).takeDrive, (*device).assignDriver, (*device).declineDrive,
	(*device).requestCoverage, (*device).acceptCoverage, (*device).createRotation,
	(*device).addSignupSlot, (*device).claimSlot, (*device).claimSlotForOther,
	(*device).claimSlotInPortal, (*device).releaseClaimInPortal,
	(*device).addPackingItem, (*device).updatePackingItem,
	(*device).deletePerson, (*device).deleteEventOrCar, (*device).deleteClaimOrItem,
}

func (d *device) chooseBoolean() bool {
	return d.random.IntN(2) == 0
}

func (d *device) chooseEventTimes() JSON {
	return buildEventTimes(time.Now().Add(time.Duration(24+d.random.IntN(72)) * time.Hour))
}

func (d *device) buildCirclePath(collection string) string {
	return fmt.Sprintf("/circles/%s/%s", d.circleID, collection)
}

func (d *device) updateAccount() {
	fields := JSON{"displayName": d.generateText(), "leadBufferMin": float64(d.random.IntN(60))}
	if d.sendWrite(http.MethodPatch, "/me", fields) {
		d.expectRow("users", d.UserID, fields)
	}
}

func (d *device) createKid() {
	d.createRow("kids", d.buildCirclePath("kids"), JSON{"name": d.generateText(), "color": "#2F6FDE"}, d.membershipID.Load())
}

func (d *device) createStandIn() {
	d.createRow("standInDrivers", d.buildCirclePath("stand-in-drivers"), JSON{"name": d.generateText(), "phone": "312 555 0142"})
}

func (d *device) buildEvent() JSON {
	return testserver.MergeJSON(testserver.BuildEvent(d.chooseEventTimes()), JSON{"kidIds": []any{d.chooseRow("kids")["id"]}})
}

func (d *device) createEvent() {
	d.createRow("events", d.buildCirclePath("events"), d.buildEvent())
}

func (d *device) createSeries() {
	rule := JSON{"weekdays": []int{1 + d.random.IntN(7)}, "until": time.Now().AddDate(0, 0, 18).Format(time.DateOnly)}
	d.createRow("events", d.buildCirclePath("events"), testserver.MergeJSON(d.buildEvent(), JSON{"recurrenceRule": rule}))
}

func (d *device) moveEvent() {
	d.sendWrite(http.MethodPatch, fmt.Sprint("/events/", d.chooseRow("driveSlots")["eventId"]), d.chooseEventTimes())
}

func (d *device) setCancelled() {
	d.sendWrite(http.MethodPatch, fmt.Sprint("/events/", d.chooseRow("driveSlots")["eventId"]), JSON{"cancelled": d.random.IntN(4) == 0})
}

func (d *device) addCar() {
	slot := d.chooseRow("driveSlots")
	d.createRow("driveSlots", fmt.Sprintf("/events/%v/drive-slots", slot["eventId"]), JSON{
		"direction": slot["direction"], "seats": 1,
	}, slot["eventId"])
}

func (d *device) setSeats() {
	d.sendWrite(http.MethodPatch, fmt.Sprint("/drive-slots/", d.chooseRow("driveSlots")["id"]), JSON{"seats": 1 + d.random.IntN(3)})
}

func (d *device) setRide() {
	slot := d.chooseRow("driveSlots")
	path := fmt.Sprintf("/events/%v/directions/%v/rides/%v", slot["eventId"], slot["direction"], d.chooseRow("kids")["id"])
	d.sendWrite(http.MethodPut, path, JSON{"driveSlotId": slot["id"]})
}

func (d *device) takeDrive() {
	d.sendWrite(http.MethodPost, fmt.Sprintf("/drive-slots/%v/take", d.chooseRow("driveSlots")["id"]), nil)
}

func (d *device) assignDriver() {
	slot, body := d.chooseRow("driveSlots"), JSON{"userId": d.chooseRow("members")["userId"]}
	if d.chooseBoolean() {
		body = JSON{"standInDriverId": d.chooseRow("standInDrivers")["id"]}
	}
	body["expectedDriverId"] = getDriverID(slot)
	d.sendWrite(http.MethodPost, fmt.Sprintf("/drive-slots/%v/assign", slot["id"]), body)
}

func (d *device) declineDrive() {
	slot := d.chooseRow("driveSlots")
	d.sendWrite(http.MethodPost, fmt.Sprintf("/drive-slots/%v/answer", slot["id"]), JSON{
		"isAccepted": false, "expectedDriverId": getDriverID(slot),
	})
}

func getDriverID(slot JSON) any {
	return cmp.Or(slot["driverUserId"], slot["standInDriverId"])
}

func (d *device) requestCoverage() {
	slot := d.chooseRow("driveSlots")
	d.createRow("coverageRequests", fmt.Sprintf("/drive-slots/%v/coverage", slot["id"]), nil, slot["id"], slot["eventId"])
}

// acceptCoverage expects to be the only acceptor, so a second acknowledgment fails the test.
func (d *device) acceptCoverage() {
	request := d.chooseMatchingRow("coverageRequests", func(row JSON) bool { return row["state"] == "pending" })
	if d.sendWrite(http.MethodPost, fmt.Sprintf("/coverage/%v/accept", request["id"]), nil) {
		slot := d.getCircleRow("driveSlots", request["driveSlotId"])
		d.expectRow("coverageRequests", request["id"], JSON{"acceptedBy": d.UserID.String()}, slot["id"], slot["eventId"])
	}
}

func (d *device) createRotation() {
	drivers := []JSON{{"userId": d.UserID}, {"standInDriverId": d.chooseRow("standInDrivers")["id"]}}
	d.sendWrite(http.MethodPost, d.buildCirclePath("rotations"), JSON{
		"id": uuid.New(), "seriesId": d.chooseRow("series")["id"], "drivers": drivers,
	})
}

func buildSignupSlot(label string) JSON {
	return JSON{"id": uuid.NewString(), "date": time.Now().AddDate(0, 0, 7).Format(time.DateOnly), "label": label, "needed": 2.0}
}

func (d *device) addSignupSlot() {
	isOwnSheet := func(sheet JSON) bool {
		return d.getCircleRow("teams", sheet["teamId"])["ownerUserId"] == d.UserID.String()
	}
	sheet, slot := d.chooseMatchingRow("signupSheets", isOwnSheet), buildSignupSlot(d.generateText())
	if d.sendWrite(http.MethodPatch, fmt.Sprint("/sheets/", sheet["id"]), JSON{"slots": []JSON{slot}}) {
		d.expectRow("signupSlots", slot["id"], slot)
	}
}

// claimSlot expects no row, because a member's second claim on a slot succeeds without one.
func (d *device) claimSlot() {
	d.sendWrite(http.MethodPost, fmt.Sprintf("/signup-slots/%v/claims", d.chooseRow("signupSlots")["id"]), JSON{"id": uuid.New()})
}

func (d *device) claimSlotForOther() {
	path := fmt.Sprintf("/signup-slots/%v/claims", d.chooseRow("signupSlots")["id"])
	if d.chooseBoolean() {
		d.createRow("claims", path, JSON{"guestName": d.generateText()})
	} else {
		d.sendWrite(http.MethodPost, path, JSON{"id": uuid.New(), "claimantUserId": d.chooseRow("members")["userId"]})
	}
}

func (d *device) addPackingItem() {
	d.createRow("packingItems", fmt.Sprintf("/packing-lists/%s/items", d.packingListID), JSON{"text": d.generateText()})
}

func (d *device) updatePackingItem() {
	id, fields := d.chooseRow("packingItems")["id"], JSON{"text": d.generateText(), "checked": d.chooseBoolean()}
	if d.sendWrite(http.MethodPatch, fmt.Sprint("/packing-items/", id), fields) {
		d.expectRow("packingItems", id, fields)
	}
}

func (d *device) deletePerson() {
	if d.chooseBoolean() {
		d.deleteRow("kids", "/kids/")
	} else {
		d.deleteRow("standInDrivers", "/stand-in-drivers/")
	}
}

func (d *device) deleteEventOrCar() {
	if d.chooseBoolean() {
		d.deleteRow("events", "/events/")
	} else {
		d.deleteRow("driveSlots", "/drive-slots/")
	}
}

func (d *device) deleteClaimOrItem() {
	if d.chooseBoolean() {
		d.deleteRow("claims", "/claims/")
	} else {
		d.deleteRow("packingItems", "/packing-items/")
	}
}
