import { listClaimedDuties, listUnclaimedDuties } from '../../src/domain/signups/duties';
import { buildSheetUpdate, toSheetFormValues } from '../../src/domain/signups/sheet-form';
import { formatOpenSlotsMessage } from '../../src/domain/signups/signup-text';
import { listActiveSheets, summarizeSheet } from '../../src/domain/signups/signups';
import { buildRowView } from '../support/build-row-view';
import { buildClaim, buildSignupSheet, buildSignupSlot } from '../support/builders';
import { buildSignupRows, MANAGED_BY_SAM } from '../support/signup-rows';

const VIEWER = { userId: 'user-1', today: new Date(2027, 0, 12) };

function buildRows(overrides = {}) {
  return buildRowView(buildSignupRows(overrides));
}

function buildJanuarySlots(...days: number[]) {
  return days.map((day) => buildSignupSlot({ id: `slot-${day}`, date: `2027-01-${day}` }));
}

test('the counts of a running sheet leave out past and cancelled slots', () => {
  const rows = buildRows({
    signupSlots: [...buildJanuarySlots(11, 12), buildSignupSlot({ cancelled: true })],
  });

  expect(summarizeSheet(rows, buildSignupSheet(), VIEWER).neededCount).toBe(1);
});

test('the counts of a finished sheet include its past slots', () => {
  const rows = buildRows({ signupSlots: buildJanuarySlots(11, 12) });

  expect(summarizeSheet(rows, buildSignupSheet({ state: 'finished' }), VIEWER).neededCount).toBe(2);
});

test('a draft is not listed for a member who cannot manage it', () => {
  const rows = buildRows({ ...MANAGED_BY_SAM, signupSheets: [buildSignupSheet({ state: 'draft' })] });

  expect(listActiveSheets(rows, 'user-1')).toEqual([]);
});

test('unclaimed duties cover today and the next six days', () => {
  const duties = listUnclaimedDuties(buildRows({ signupSlots: buildJanuarySlots(11, 12, 18, 19) }), VIEWER);

  expect(duties.map(({ slot }) => slot.date)).toEqual(['2027-01-12', '2027-01-18']);
});

test.each([
  ['full', { claims: [buildClaim({ claimantUserId: 'user-2' })] }],
  ['claimed by me', { signupSlots: [buildSignupSlot({ needed: 2 })], claims: [buildClaim()] }],
  ['cancelled', { signupSlots: [buildSignupSlot({ cancelled: true })] }],
  ['on a draft', { signupSheets: [buildSignupSheet({ state: 'draft' })] }],
  ['on a finished sheet', { signupSheets: [buildSignupSheet({ state: 'finished' })] }],
])('a slot that is %s is not an unclaimed duty', (_description, overrides) => {
  expect(listUnclaimedDuties(buildRows(overrides), VIEWER)).toEqual([]);
});

test('a claim stays a duty after its sheet is closed', () => {
  const rows = buildRows({ signupSheets: [buildSignupSheet({ state: 'finished' })], claims: [buildClaim()] });

  expect(listClaimedDuties(rows, VIEWER)).toHaveLength(1);
});

test('claimed duties run from today into later years', () => {
  const dates = ['2026-12-31', '2027-01-11', '2027-01-12', '2027-02-01', '2031-01-01'];
  const rows = buildRows({
    signupSlots: dates.map((date) => buildSignupSlot({ id: date, date })),
    claims: dates.map((date) => buildClaim({ id: date, slotId: date })),
  });

  const duties = listClaimedDuties(rows, VIEWER);

  expect(duties.map(({ slot }) => slot.date)).toEqual(['2027-01-12', '2027-02-01', '2031-01-01']);
});

test('a claimed slot becomes a duty when a pending edit moves it out of the past', () => {
  const slot = buildSignupSlot({ date: '2026-12-01' });
  const rows = buildRows({ signupSlots: [slot], claims: [buildClaim()] });

  rows.updateRow('signupSlots', slot.id, { date: '2027-01-16' });

  expect(listClaimedDuties(rows, VIEWER)).toHaveLength(1);
});

test('listing claimed duties reads no claim of a past slot', () => {
  const rows = buildRows({ signupSlots: [buildSignupSlot({ date: '2026-12-01' })], claims: [buildClaim()] });
  const listRowsBy = jest.spyOn(rows, 'listRowsBy');

  listClaimedDuties(rows, VIEWER);

  expect(listRowsBy).not.toHaveBeenCalled();
});

test('the text of open slots counts those after the eighth', () => {
  const rows = buildRows({ signupSlots: buildJanuarySlots(13, 14, 15, 16, 17, 18, 19, 20, 21, 22) });

  const lines = formatOpenSlotsMessage(summarizeSheet(rows, buildSignupSheet(), VIEWER)).split('\n');

  expect(lines.slice(-3, -1)).toEqual(['• Snacks, Wed, Jan 20: 1 needed', '…and 2 more']);
});

test('a sheet update names only the changed and the deleted slots', () => {
  const saved = toSheetFormValues(
    buildRows({ signupSlots: buildJanuarySlots(13, 14, 15) }),
    buildSignupSheet(),
  );
  const [untouchedSlot, changedSlot] = saved.slots;

  const update = buildSheetUpdate(saved, {
    ...saved,
    slots: [untouchedSlot!, { ...changedSlot!, needed: 3 }],
  });

  expect(update).toEqual({
    slotPatches: [{ id: 'slot-14', needed: 3 }],
    deletedSlotIds: ['slot-15'],
  });
});
