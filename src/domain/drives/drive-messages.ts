import type { Member, StandInDriver, StandInNotice, User } from '../../services/api/types';
import type { LocaleSettings } from '../../services/device/runtime';
import type { SmsDraft } from '../../services/device/sharing';
import { isGuardian, listMembers } from '../circles/people';
import { formatShortDate } from '../dates';
import { getDateInEventZone } from '../events/time-zones';
import { formatNameList, getFirstName } from '../names';
import { formatPhone } from '../phone';
import type { RowView } from '../row-view';
import { formatDriveTitle, formatRiderNames, formatVenueArrivalTime } from './drive-text';
import type { Drive } from './drives';

/** Returns each guardian of the drive's riders once. */
function listRiderGuardians(rows: RowView, { slot, riders }: Drive): Member[] {
  return listMembers(rows, slot.circleId).filter(({ userId }) =>
    riders.some((kid) => isGuardian(kid, userId)),
  );
}

export function listOtherGuardians(rows: RowView, drive: Drive, userId: string): Member[] {
  return listRiderGuardians(rows, drive).filter((guardian) => guardian.userId !== userId);
}

/** The five-minutes-out text. Its pick-up wording holds both before and after the riders get in. */
export function buildArrivalDraft(rows: RowView, drive: Drive, driver: User): SmsDraft {
  const phones = listOtherGuardians(rows, drive, driver.id).flatMap(({ phone }) => phone ?? []);
  const riderNames = formatRiderNames(drive);
  const purpose =
    drive.slot.direction === 'to' ? `taking ${riderNames} to` : `bringing ${riderNames} home from`;
  return {
    recipients: [...new Set(phones)],
    body: `${getFirstName(driver.displayName)} here, about 5 minutes away. I’m ${purpose} ${drive.event.title}.`,
  };
}

/** Names the guardians whom the five-minutes-out text cannot reach. Undefined when it reaches them all. */
export function formatSkippedGuardians(rows: RowView, drive: Drive, userId: string): string | undefined {
  const names = listOtherGuardians(rows, drive, userId)
    .filter(({ phone }) => !phone)
    .map(({ displayName }) => displayName);
  if (names.length === 0) return undefined;
  return `The text skips ${formatNameList(names)}, who ${names.length === 1 ? 'has' : 'have'} no phone number.`;
}

/** The details of one drive. The date is absolute, because the text may be read on another day. */
export function buildStandInDraft(
  rows: RowView,
  drive: Drive,
  standIn: StandInDriver,
  locale: Pick<LocaleSettings, 'uses24HourClock' | 'regionCode'>,
  now: Date,
): SmsDraft {
  const contacts = listRiderGuardians(rows, drive).map(
    ({ displayName, phone }) =>
      `${displayName} ${phone ? formatPhone(phone, locale.regionCode) : '(no phone number)'}`,
  );
  const dateText = formatShortDate(getDateInEventZone(drive.event, drive.arriveAt));
  const timeText = formatVenueArrivalTime(drive, locale);
  const isOverdue = drive.arriveAt <= now && now <= drive.expiresAt;
  const lines = [
    `Hi ${standIn.name}, can you drive the ${formatDriveTitle(drive)}?`,
    isOverdue
      ? `When: It was due ${dateText} at ${timeText}, so please leave now`
      : `When: ${dateText}, be there by ${timeText}`,
    drive.event.locationText && `Where: ${drive.event.locationText}`,
    drive.riders.length > 0 && `Riders: ${formatRiderNames(drive)}`,
    contacts.length > 0 && `Parents: ${contacts.join(', ')}`,
    // A stand-in has no link until the server has stored them.
    standIn.linkUrl && `Answer and see the latest details: ${standIn.linkUrl}`,
  ];
  return { recipients: [standIn.phone], body: lines.filter(Boolean).join('\n') };
}

export function buildStandInNoticeDraft({ phone, linkUrl }: StandInDriver, notice: StandInNotice): SmsDraft {
  return { recipients: [phone], body: `${notice.text}\n${linkUrl}` };
}

export function buildStandInLinkDraft({ name, phone, linkUrl }: StandInDriver): SmsDraft {
  return { recipients: [phone], body: `Hi ${name}, this private link always shows your drives: ${linkUrl}` };
}
