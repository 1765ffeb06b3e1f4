// Each builder returns a valid row. The default ids refer to each other: user-1 is the organizer of
// circle-1 and the guardian of kid-1, whose event-1 is on Tuesday 2027-01-12, 17:00-18:30 in Chicago.
import type * as Api from '../../src/services/api/types';

const CREATED_AT = '2027-01-01T12:00:00Z';
const TIME_ZONE = 'America/Chicago';

function createBuilder<Row>(defaults: Row) {
  return (overrides: Partial<Row> = {}): Row => ({ ...defaults, ...overrides });
}

export const buildUser = createBuilder<Api.User>({
  id: 'user-1',
  email: 'dana@example.com',
  displayName: 'Dana',
  phone: null,
  timeZone: TIME_ZONE,
  homeAddress: null,
  homeLat: null,
  homeLng: null,
  leadBufferMin: 15,
  notifyPrefs: {},
  uses24HourClock: false,
  createdAt: CREATED_AT,
});

export const buildCircle = createBuilder<Api.Circle>({
  id: 'circle-1',
  name: 'Northside',
  inviteCode: 'K7MQ4XWP',
  inviteUrl: 'https://thirdrow.example/join/K7MQ4XWP',
  ownerId: 'user-1',
  timeZone: TIME_ZONE,
});

export const buildMember = createBuilder<Api.Member>({
  id: 'member-1',
  circleId: 'circle-1',
  userId: 'user-1',
  role: 'organizer',
  joinedAt: CREATED_AT,
  displayName: 'Dana',
  phone: null,
});

export const buildKid = createBuilder<Api.Kid>({
  id: 'kid-1',
  circleId: 'circle-1',
  profileId: 'profile-1',
  name: 'Maya',
  color: '#2563EB',
  guardianUserIds: ['user-1'],
  driverNotes: '',
});

export const buildStandInDriver = createBuilder<Api.StandInDriver>({
  id: 'stand-in-1',
  circleId: 'circle-1',
  name: 'Grandma Jo',
  phone: '+13125550142',
  linkUrl: 'https://thirdrow.example/drives/stand-in-token',
});

export const buildStandInNotice = createBuilder<Api.StandInNotice>({
  id: 'stand-in-notice-1',
  circleId: 'circle-1',
  standInDriverId: 'stand-in-1',
  userId: 'user-1',
  text: 'Soccer practice moved to 5:30 PM.',
  createdAt: CREATED_AT,
  sharedWithUserIds: [],
  dueAt: '2027-01-12T23:00:00Z',
  expiresAt: '2027-01-13T00:30:00Z',
});

export const buildSeries = createBuilder<Api.Series>({
  id: 'series-1',
  circleId: 'circle-1',
  rule: { weekdays: [2], until: '2027-03-30' },
  startDate: '2027-01-12',
  startTime: '17:00',
  durationMin: 90,
  timeZone: TIME_ZONE,
});

export const buildEvent = createBuilder<Api.Event>({
  id: 'event-1',
  circleId: 'circle-1',
  createdByUserId: 'user-1',
  title: 'Soccer practice',
  type: 'practice',
  sport: null,
  setting: 'unknown',
  kidIds: ['kid-1'],
  start: '2027-01-12T23:00:00Z',
  end: '2027-01-13T00:30:00Z',
  timeZone: TIME_ZONE,
  utcOffsetMinutes: -360,
  allDay: false,
  isTimeTbd: false,
  isEndEstimated: false,
  locationText: '',
  lat: null,
  lng: null,
  arrivalOffsetMinutes: 0,
  travelDurationMinutes: null,
  noRideDirections: [],
  notRidingKidIds: { to: [], from: [] },
  cancelled: false,
  seriesId: null,
  feedId: null,
  externalUid: null,
  teamId: null,
  editedFields: [],
});

export const buildDriveSlot = createBuilder<Api.DriveSlot>({
  id: 'drive-slot-1',
  circleId: 'circle-1',
  eventId: 'event-1',
  direction: 'to',
  position: 0,
  seats: 4,
  riderKidIds: ['kid-1'],
  state: 'open',
  driverUserId: null,
  standInDriverId: null,
  assignedByUserId: null,
  isConfirmed: false,
  rotationId: null,
  departAt: '2027-01-12T22:25:00Z',
  travelMinutes: 20,
  isTravelFallback: true,
});

export const buildCoverageRequest = createBuilder<Api.CoverageRequest>({
  id: 'coverage-request-1',
  circleId: 'circle-1',
  driveSlotId: 'drive-slot-1',
  fromUserId: 'user-2',
  note: '',
  targetUserIds: ['user-1'],
  declinedUserIds: [],
  state: 'pending',
  acceptedBy: null,
  createdAt: CREATED_AT,
});

export const buildRotation = createBuilder<Api.Rotation>({
  id: 'rotation-1',
  circleId: 'circle-1',
  createdByUserId: 'user-1',
  seriesId: 'series-1',
  feedId: null,
  drivers: [{ userId: 'user-1' }],
});

export const buildScheduleFeed = createBuilder<Api.ScheduleFeed>({
  id: 'feed-1',
  circleId: 'circle-1',
  createdByUserId: 'user-1',
  name: 'Tigers schedule',
  host: 'league.example',
  fileName: null,
  kidIds: ['kid-1'],
  color: '#2563EB',
  isSyncing: false,
  lastSyncAt: CREATED_AT,
  lastError: null,
  failingSince: null,
  gameCount: 0,
  practiceCount: 0,
  otherCount: 0,
  skippedCount: 0,
});

export const buildTeam = createBuilder<Api.Team>({
  id: 'team-1',
  circleId: 'circle-1',
  name: 'Tigers',
  ownerUserId: 'user-1',
});

export const buildSignupSheet = createBuilder<Api.SignupSheet>({
  id: 'sheet-1',
  circleId: 'circle-1',
  teamId: 'team-1',
  title: 'Game snacks',
  note: '',
  state: 'published',
  portalToken: 'portal-token',
  portalUrl: 'https://thirdrow.example/portal/portal-token',
  createdAt: CREATED_AT,
});

export const buildSignupSlot = createBuilder<Api.SignupSlot>({
  id: 'signup-slot-1',
  circleId: 'circle-1',
  sheetId: 'sheet-1',
  date: '2027-01-16',
  label: 'Snacks',
  needed: 1,
  position: 0,
  eventId: null,
  cancelled: false,
});

export const buildClaim = createBuilder<Api.Claim>({
  id: 'claim-1',
  circleId: 'circle-1',
  slotId: 'signup-slot-1',
  claimantUserId: 'user-1',
  guestName: null,
  createdAt: CREATED_AT,
});

export const buildNotification = createBuilder<Api.Notification>({
  id: 'notification-1',
  userId: 'user-1',
  kind: 'drive_reminder',
  refId: 'drive-slot-1',
  version: 1,
  title: 'Leave by 4:25 PM',
  body: 'Drop-off for Soccer practice',
  targetType: 'event',
  targetId: 'event-1',
  sendAt: '2027-01-12T21:25:00Z',
  expiresAt: '2027-01-12T22:25:00Z',
  sentAt: null,
  readAt: null,
});

export const buildPackingList = createBuilder<Api.PackingList>({
  id: 'packing-list-1',
  ownerUserId: 'user-1',
  eventId: null,
  title: 'Soccer bag',
  isTemplate: false,
  forecast: null,
  createdAt: CREATED_AT,
});

export const buildPackingItem = createBuilder<Api.PackingItem>({
  id: 'packing-item-1',
  listId: 'packing-list-1',
  text: 'Shin guards',
  reason: null,
  checked: false,
  position: 0,
});

export const buildSyncScope = createBuilder<Api.SyncScope>({
  id: 'circle-1',
  isSnapshot: false,
  changes: {},
  deletions: [],
});

export const buildSyncPage = createBuilder<Api.SyncPage>({ cursor: 'cursor-1', hasMore: false, scopes: [] });
