import {
  buildArrivalDraft,
  buildStandInDraft,
  formatSkippedGuardians,
} from '../../src/domain/drives/drive-messages';
import { findDrive } from '../../src/domain/drives/drives';
import { buildRowView } from '../support/build-row-view';
import { buildDriveSlot, buildEvent, buildKid, buildStandInDriver, buildUser } from '../support/builders';
import { buildCarpoolRows } from '../support/carpool-rows';

const NOW = new Date('2027-01-11T15:00:00Z');
const LOCALE = { uses24HourClock: false, regionCode: 'US' };
const FULL_CAR = { driveSlots: [buildDriveSlot({ riderKidIds: ['kid-1', 'kid-2', 'kid-3'] })] };

function buildFixture(overrides = {}) {
  const rows = buildRowView(buildCarpoolRows(overrides));
  return { rows, drive: findDrive(rows, 'drive-slot-1', 'user-1')! };
}

test('the arrival text goes to the other guardians who have a phone', () => {
  const { rows, drive } = buildFixture(FULL_CAR);

  expect(buildArrivalDraft(rows, drive, buildUser())).toEqual({
    recipients: ['+13125550102'],
    body: 'Dana here, about 5 minutes away. I’m taking Maya, Omar and Zoe to Soccer practice.',
  });
});

test('the arrival text lists the guardian of siblings once', () => {
  const kids = ['kid-1', 'kid-2'].map((id) => buildKid({ id, guardianUserIds: ['user-2'] }));
  const { rows, drive } = buildFixture({ ...FULL_CAR, kids });

  expect(buildArrivalDraft(rows, drive, buildUser()).recipients).toEqual(['+13125550102']);
});

test('the arrival text of a pick-up says that the riders are going home', () => {
  const { rows, drive } = buildFixture({ driveSlots: [buildDriveSlot({ direction: 'from' })] });

  expect(buildArrivalDraft(rows, drive, buildUser()).body).toContain(
    'I’m bringing Maya home from Soccer practice.',
  );
});

test('names the guardians who have no phone', () => {
  const { rows, drive } = buildFixture(FULL_CAR);

  expect(formatSkippedGuardians(rows, drive, 'user-1')).toBe(
    'The text skips Priya, who has no phone number.',
  );
});

test('does not name the driver as skipped', () => {
  const { rows, drive } = buildFixture(FULL_CAR);

  expect(formatSkippedGuardians(rows, drive, 'user-3')).toBeUndefined();
});

test('the stand-in text has the time, venue, riders, parents’ phones and link', () => {
  const { rows, drive } = buildFixture(FULL_CAR);

  expect(buildStandInDraft(rows, drive, buildStandInDriver(), LOCALE, NOW).body.split('\n')).toEqual([
    'Hi Grandma Jo, can you drive the Soccer practice drop-off?',
    'When: Tue, Jan 12, be there by 5:00 PM',
    'Where: Juniper Park',
    'Riders: Maya, Omar and Zoe',
    'Parents: Dana (312) 555-0101, Sam (312) 555-0102, Priya (no phone number)',
    'Answer and see the latest details: https://thirdrow.example/drives/stand-in-token',
  ]);
});

test('the stand-in text labels an estimated end as a guess', () => {
  const { rows, drive } = buildFixture({
    events: [buildEvent({ isEndEstimated: true })],
    driveSlots: [buildDriveSlot({ direction: 'from' })],
  });

  expect(buildStandInDraft(rows, drive, buildStandInDriver(), LOCALE, NOW).body).toContain(
    '6:30 PM (a guess)',
  );
});

test('the stand-in text has no link line before the stand-in has synced', () => {
  const { rows, drive } = buildFixture();

  const { body } = buildStandInDraft(rows, drive, buildStandInDriver({ linkUrl: '' }), LOCALE, NOW);

  expect(body.split('\n').at(-1)).toBe('Parents: Dana (312) 555-0101');
});

test('the stand-in text for an overdue drive says to leave now', () => {
  const { rows, drive } = buildFixture();
  const now = new Date('2027-01-12T23:05:00Z');

  const { body } = buildStandInDraft(rows, drive, buildStandInDriver(), LOCALE, now);

  expect(body).toContain('When: It was due Tue, Jan 12 at 5:00 PM, so please leave now');
});
