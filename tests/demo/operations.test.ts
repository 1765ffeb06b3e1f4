import { ENTITY_TYPES } from '../../dev/api/change-log';
import type { FakeApi } from '../../dev/api/fake-api';
import { createFakeHttpClient } from '../../dev/api/http-client';
import { addBearerToken, createRequestSender } from '../../src/services/api/client';
import { APP_OPERATIONS, OPENAPI_DOCUMENT } from '../support/app-operations';
import { createSeededApi, EMAIL } from './seeded-api';

jest.useFakeTimers({ now: new Date('2027-03-08T09:00'), advanceTimers: true });

/** Returns a seeded row's id for each path parameter, and a value for each query parameter. */
function buildParams({ rows }: FakeApi) {
  const openDrive = rows.listRowsBy('driveSlots', 'state', 'open')[0]!;
  const sheet = rows.listRowsBy('signupSheets', 'state', 'published')[0]!;
  const list = rows.listRows('packingLists')[0]!;
  return {
    circleId: openDrive.circleId,
    claimId: rows.listRows('claims').at(-1)!.id,
    coverageRequestId: rows.listRowsBy('coverageRequests', 'state', 'pending')[0]!.id,
    date: list.forecast!.date,
    direction: openDrive.direction,
    driveSlotId: openDrive.id,
    eventId: openDrive.eventId,
    feedId: rows.listRows('scheduleFeeds')[0]!.id,
    itemId: rows.listRows('packingItems')[0]!.id,
    keepEvents: false,
    kidId: openDrive.riderKidIds[0]!,
    listId: list.id,
    noticeId: rows.listRows('standInNotices')[0]!.id,
    rotationId: rows.listRows('rotations')[0]!.id,
    sheetId: sheet.id,
    slotId: rows.listRowsBy('signupSlots', 'sheetId', sheet.id).at(-1)!.id,
    standInDriverId: rows.listRows('standInDrivers')[0]!.id,
    teamId: sheet.teamId,
    userId: rows.listRows('members').at(-1)!.userId,
  };
}

/** Returns a body with those of `fieldNames` that a handler needs. */
function buildInput(api: FakeApi, fieldNames: string[]) {
  const { driveSlotId, feedId, kidId, userId } = buildParams(api);
  const { start, end, timeZone } = api.rows.listRows('events')[0]!;
  const values = {
    code: api.authenticator.issueCode(EMAIL),
    color: '#2F6FDE',
    direction: 'to',
    drivers: [{ userId }],
    driveSlotId,
    email: EMAIL,
    end,
    expectedDriverId: null,
    feedId,
    file: new Blob([]),
    id: 'new-row',
    ids: [],
    inviteCode: api.rows.listRows('circles')[0]!.inviteCode,
    items: [],
    kidIds: [kidId],
    label: 'Snacks',
    name: 'Otters',
    needed: 2,
    slots: [],
    start,
    timeZone,
    title: 'Swim meet',
    url: 'webcal://league.example/otters.ics',
  };
  return Object.fromEntries(Object.entries(values).filter(([name]) => fieldNames.includes(name)));
}

test.each(APP_OPERATIONS)('$operationId answers $successStatus on the seed', async (operation) => {
  const api = createSeededApi();
  const { token } = api.authenticator.verifyCode({ email: EMAIL, code: api.authenticator.issueCode(EMAIL) });
  const send = addBearerToken(createRequestSender(createFakeHttpClient(api)), token);
  const handleRequest = jest.spyOn(api, 'handleRequest');

  await operation.sendOperation(send, { ...buildParams(api), input: buildInput(api, operation.inputFields) });

  expect(handleRequest.mock.results).toMatchObject([{ value: { status: operation.successStatus } }]);
});

test('the change log covers every entity type', () => {
  expect(ENTITY_TYPES).toEqual(OPENAPI_DOCUMENT.components.schemas.EntityType!.enum);
});
