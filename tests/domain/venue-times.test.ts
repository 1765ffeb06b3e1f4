import { buildStandInDraft } from '../../src/domain/drives/drive-messages';
import { formatArrivalTime } from '../../src/domain/drives/drive-text';
import { findDrive } from '../../src/domain/drives/drives';
import { buildWeekRecap, formatRecapText } from '../../src/domain/drives/week-recap';
import { buildRowView } from '../support/build-row-view';
import { buildEvent, buildStandInDriver } from '../support/builders';
import { buildCarpoolRows } from '../support/carpool-rows';

const LOCALE = { uses24HourClock: false, regionCode: 'US' };
const NOW = new Date('2027-01-11T15:00:00Z');

// The drop-off is on Tuesday at 17:00 for the device, and on Wednesday at 08:00 at the venue.
const rows = buildRowView(
  buildCarpoolRows({ events: [buildEvent({ timeZone: 'Asia/Tokyo', utcOffsetMinutes: 540 })] }),
);
const drive = findDrive(rows, 'drive-slot-1', 'user-1');

test('a screen adds the venue’s time to the device’s', () => {
  expect(formatArrivalTime(drive, LOCALE)).toBe('5:00 PM (8:00 AM at the venue)');
});

test('a stand-in’s text has the venue’s date and time', () => {
  const { body } = buildStandInDraft(rows, drive, buildStandInDriver(), LOCALE, NOW);

  expect(body).toContain('When: Wed, Jan 13, be there by 8:00 AM venue time');
});

test('the recap’s text has the venue’s date and time', () => {
  const text = formatRecapText(buildWeekRecap(rows, NOW, 'everyone', 'user-1', NOW), LOCALE);

  expect(text).toContain('Wed, Jan 13 at 8:00 AM venue time Soccer practice drop-off');
});
