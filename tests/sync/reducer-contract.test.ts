import type { RowView } from '../../src/domain/row-view';
import type { EntityType, SyncChanges } from '../../src/services/api/types';
import {
  getMutationDefinition,
  type MutationName,
  type MutationParams,
} from '../../src/sync/mutations/registry';
import { applyMutation } from '../support/apply-mutation';
import { buildRowView } from '../support/build-row-view';
import * as builders from '../support/builders';

const circleId = 'circle-1';
const eventId = 'event-1';
const driveSlotId = 'drive-slot-1';
const coverageRequestId = 'coverage-request-1';
const standInDriverId = 'stand-in-1';
const sheetId = 'sheet-1';
const listId = 'packing-list-1';
const timeZone = 'America/Chicago';
const slotInput = { id: 'new-slot', date: '2027-01-23', label: 'Drinks', needed: 1 };

const ROWS: Required<SyncChanges> = {
  users: [builders.buildUser()],
  circles: [builders.buildCircle()],
  members: [builders.buildMember()],
  kids: [builders.buildKid()],
  standInDrivers: [builders.buildStandInDriver()],
  standInNotices: [builders.buildStandInNotice()],
  series: [builders.buildSeries()],
  events: [builders.buildEvent()],
  driveSlots: [
    builders.buildDriveSlot(),
    builders.buildDriveSlot({
      id: 'my-slot',
      state: 'assigned',
      driverUserId: 'user-1',
      rotationId: 'rotation-1',
    }),
  ],
  coverageRequests: [builders.buildCoverageRequest()],
  rotations: [builders.buildRotation()],
  scheduleFeeds: [builders.buildScheduleFeed()],
  teams: [builders.buildTeam()],
  signupSheets: [builders.buildSignupSheet()],
  signupSlots: [builders.buildSignupSlot({ needed: 3 })],
  claims: [builders.buildClaim()],
  notifications: [builders.buildNotification()],
  packingLists: [builders.buildPackingList()],
  packingItems: [builders.buildPackingItem({ checked: true })],
};

const PARAMS: { [Name in MutationName]: MutationParams<Name> } = {
  updateAccount: { input: { displayName: 'Dee' } },
  createCircle: { input: { id: 'new', name: 'Eastside', timeZone } },
  renameCircle: { circleId, input: { name: 'Eastside' } },
  rotateInviteCode: { circleId },
  removeMember: { circleId, userId: 'user-1' },
  createKid: { circleId, input: { id: 'new', name: 'Leo', color: '#2563EB' } },
  updateKid: { kidId: 'kid-1', input: { name: 'Leo' } },
  deleteKid: { kidId: 'kid-1' },
  createStandInDriver: { circleId, input: { id: 'new', name: 'Nanny', phone: '+13125550143' } },
  updateStandInDriver: { standInDriverId, input: { name: 'Nanny' } },
  deleteStandInDriver: { standInDriverId },
  regenerateStandInLink: { standInDriverId },
  dismissStandInNotice: { noticeId: 'stand-in-notice-1' },
  createEvent: {
    circleId,
    input: {
      id: 'new',
      title: 'Game',
      type: 'game',
      kidIds: [],
      start: '2027-01-16T15:00:00Z',
      end: '2027-01-16T16:00:00Z',
      timeZone,
    },
  },
  updateEvent: { eventId, input: { start: '2027-01-12T22:00:00Z' } },
  deleteEvent: { eventId },
  takeDriveSlot: { driveSlotId },
  assignDriver: { driveSlotId, input: { standInDriverId, expectedDriverId: null } },
  answerAssignment: { driveSlotId: 'my-slot', input: { isAccepted: false, expectedDriverId: 'user-1' } },
  createDriveSlot: { eventId, input: { id: 'new', direction: 'to' } },
  updateDriveSlot: { driveSlotId, input: { seats: 6 } },
  deleteDriveSlot: { driveSlotId },
  setRide: { eventId, direction: 'to', kidId: 'kid-1', input: { driveSlotId: null, isNotRiding: true } },
  setRideNeeded: { eventId, direction: 'to', input: { isRideNeeded: false } },
  createCoverageRequest: { driveSlotId: 'my-slot', input: { id: 'new' } },
  acceptCoverageRequest: { coverageRequestId },
  declineCoverageRequest: { coverageRequestId },
  withdrawCoverageRequest: { coverageRequestId },
  confirmRotationDrives: { rotationId: 'rotation-1', input: {} },
  deleteRotation: { rotationId: 'rotation-1' },
  markNotificationsRead: { input: { ids: ['notification-1'] } },
  updateFeed: { feedId: 'feed-1', input: { name: 'League' } },
  deleteFeed: { feedId: 'feed-1', keepEvents: true },
  refreshFeed: { feedId: 'feed-1' },
  createTeam: { circleId, input: { id: 'new', name: 'Lions' } },
  createSheet: { teamId: 'team-1', input: { id: 'new', title: 'Potluck', slots: [slotInput] } },
  updateSheet: { sheetId, input: { slots: [slotInput], deletedSlotIds: ['signup-slot-1'] } },
  deleteSheet: { sheetId },
  importSeason: { sheetId, input: { feedId: 'feed-1', label: 'Snacks', needed: 1 } },
  closeSheet: { sheetId },
  createClaim: { slotId: 'signup-slot-1', input: { id: 'new' } },
  deleteClaim: { claimId: 'claim-1' },
  createPackingList: { input: { id: 'new', title: 'Swim bag', items: [{ id: 'new-item', text: 'Towel' }] } },
  updatePackingList: { listId, input: { title: 'Swim bag' } },
  deletePackingList: { listId },
  uncheckPackingList: { listId },
  createPackingItem: { listId, input: { id: 'new', text: 'Towel' } },
  updatePackingItem: { itemId: 'packing-item-1', input: { checked: false } },
  deletePackingItem: { itemId: 'packing-item-1' },
};

const names = Object.keys(PARAMS) as MutationName[];
const namesWithReducer = names.filter((name) => getMutationDefinition(name).reduce);

function listAllRows(rows: RowView) {
  return (Object.keys(ROWS) as EntityType[]).map((entityType) => new Set(rows.listRows(entityType)));
}

test.each(namesWithReducer)('%s changes the rows once, however often it is replayed', (name) => {
  const rows = buildRowView(ROWS);
  const rowsBefore = listAllRows(rows);

  const rowsAfter = listAllRows(applyMutation(rows, name, PARAMS[name]));

  expect(rowsAfter).not.toEqual(rowsBefore);
  expect(listAllRows(applyMutation(rows, name, PARAMS[name]))).toEqual(rowsAfter);
});

test.each(names)('%s tolerates missing rows', (name) => {
  const definition = getMutationDefinition(name);

  expect(() => applyMutation(buildRowView(), name, PARAMS[name])).not.toThrow();
  expect(definition.getItemIds(PARAMS[name], buildRowView())).not.toContain(undefined);
  expect(definition.describe(PARAMS[name], buildRowView())).not.toContain('undefined');
});
