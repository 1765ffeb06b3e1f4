package faults_test

import (
	"fmt"
	"math/rand/v2"
	"net/http"
	"slices"
	"sync/atomic"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"thirdrow/server/test/testserver"
)

// candidateCount is how many rows of one type the devices choose among, so that their writes collide.
const candidateCount = 6

// device is one member's client. It chooses writes from its own, often stale, cache, and records
// what the responses guarantee.
type device struct {
	*testserver.Client
	circleID, packingListID uuid.UUID
	random                  *rand.Rand
	cache                   *testserver.SyncCache
	guest                   guest
	// membershipID is replaced when the user exits the circle. It is the parent of their kids, whom the exit deletes.
	membershipID atomic.Pointer[uuid.UUID]

	expectedRows map[testserver.RowKey]expectedRow
	// absentIDs name the rows that the device deleted, or was refused to create, and the guests whose claims it deleted.
	absentIDs         map[string]bool
	acknowledgedCount int
}

// expectedRow must exist with these fields, unless a device deleted it or one of its parents.
type expectedRow struct {
	fields    JSON
	parentIDs []any
}

func (d *device) chooseRow(entityType string) JSON {
	return d.chooseMatchingRow(entityType, func(JSON) bool { return true })
}

// chooseMatchingRow returns a row that does not exist if the cache has no match.
func (d *device) chooseMatchingRow(entityType string, isMatch func(row JSON) bool) JSON {
	rowsByID := map[string]JSON{}
	var ids []string
	for _, rows := range d.cache.RowsByScopeID {
		for key, row := range rows {
			if key.EntityType == entityType && isMatch(row) {
				rowsByID[key.ID], ids = row, append(ids, key.ID)
			}
		}
	}
	if len(ids) == 0 {
		return JSON{"id": uuid.NewString()}
	}
	slices.Sort(ids)
	return rowsByID[ids[d.random.IntN(min(len(ids), candidateCount))]]
}

// getCircleRow returns nil if the cache lacks the row.
func (d *device) getCircleRow(entityType string, id any) JSON {
	return d.cache.RowsByScopeID[d.circleID][testserver.RowKey{EntityType: entityType, ID: fmt.Sprint(id)}]
}

func (d *device) generateText() string {
	return fmt.Sprint("Text ", d.random.Uint32())
}

// sendWrite reports whether the write was acknowledged.
func (d *device) sendWrite(method, path string, body any) bool {
	return d.recordResponse(method, path, d.SendJSON(method, path, body))
}

func (d *device) recordResponse(method, path string, response testserver.Response) bool {
	require.Less(d.Server.T, response.Status, http.StatusInternalServerError, "%s %s: %s", method, path, response.Body)
	require.NotContains(d.Server.T, response.Body, "id_in_use", "%s %s was applied twice", method, path)
	isAcknowledged := response.Status < http.StatusMultipleChoices
	if isAcknowledged {
		d.acknowledgedCount++
	}
	return isAcknowledged
}

func (d *device) createRow(entityType, path string, body JSON, parentIDs ...any) {
	id := uuid.NewString()
	if d.sendWrite(http.MethodPost, path, testserver.MergeJSON(body, JSON{"id": id})) {
		d.expectRow(entityType, id, JSON{"id": id}, parentIDs...)
	} else {
		d.absentIDs[id] = true
	}
}

func (d *device) deleteRow(entityType, collectionPath string) {
	if row := d.chooseRow(entityType); d.sendWrite(http.MethodDelete, fmt.Sprint(collectionPath, row["id"]), nil) {
		d.recordDeletion(row)
	}
}

func (d *device) recordDeletion(row JSON) {
	d.absentIDs[row["id"].(string)] = true
	if guestName, isGuestClaim := row["guestName"].(string); isGuestClaim {
		d.absentIDs[guestName] = true
	}
}

// expectRow is for fields that no other device can overwrite.
func (d *device) expectRow(entityType string, id any, fields JSON, parentIDs ...any) {
	d.expectedRows[testserver.RowKey{EntityType: entityType, ID: fmt.Sprint(id)}] = expectedRow{fields, parentIDs}
}

// checkAcknowledgedWrites takes the absentIDs of all devices.
func (d *device) checkAcknowledgedWrites(absentIDs map[string]bool) {
	rows := map[testserver.RowKey]JSON{}
	for _, scopeRows := range d.cache.RowsByScopeID {
		for key, row := range scopeRows {
			rows[key] = row
			assert.False(d.Server.T, absentIDs[key.ID], "%v was deleted or refused, but exists", key)
		}
	}
	for key, expected := range d.expectedRows {
		hasDeletedParent := slices.ContainsFunc(expected.parentIDs, func(id any) bool { return absentIDs[fmt.Sprint(id)] })
		if !absentIDs[key.ID] && !hasDeletedParent {
			assert.Subset(d.Server.T, rows[key], expected.fields, "an acknowledged write to %v was lost", key)
		}
	}
}
