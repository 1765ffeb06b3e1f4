import type { Direction, RotationDriver } from '../../services/api/types';
import { listKidsByIds, listMembers, listStandInDrivers } from '../circles/people';
import { formatWeekdays } from '../dates';
import { DIRECTION_LABELS } from '../drives/drive-text';
import type { RowView } from '../row-view';
import { joinDetails } from '../text';

export const ALL_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** A member or a stand-in. `id` is the member's user id, or the stand-in's id. */
export interface CircleDriver {
  id: string;
  name: string;
  isStandIn: boolean;
}

/** Returns the user, then the other members, then the stand-ins. */
export function listCircleDrivers(rows: RowView, circleId: string, userId: string): CircleDriver[] {
  const members = listMembers(rows, circleId).sort(
    (first, second) => Number(second.userId === userId) - Number(first.userId === userId),
  );
  return [
    ...members.map((member) => ({ id: member.userId, name: member.displayName, isStandIn: false })),
    ...listStandInDrivers(rows, circleId).map(({ id, name }) => ({ id, name, isStandIn: true })),
  ];
}

/**
 * Returns one guardian for each family among `kidIds`, so that a family with two accounts does not drive
 * double. A single family shares among its guardians.
 */
export function listDefaultDrivers(rows: RowView, kidIds: string[], userId: string): RotationDriver[] {
  const kids = listKidsByIds(rows, kidIds);
  if (kids.length === 0) return [{ userId }];
  const driverIds: string[] = [];
  for (const { guardianUserIds } of kids) {
    if (guardianUserIds.some((id) => driverIds.includes(id))) continue;
    driverIds.push(...(guardianUserIds.includes(userId) ? [userId] : guardianUserIds.slice(0, 1)));
  }
  const allGuardianIds = [...new Set(kids.flatMap((kid) => kid.guardianUserIds))];
  return (driverIds.length > 1 ? driverIds : allGuardianIds).map((id) => ({ userId: id }));
}

/** A valid driver has exactly one of the two ids. */
export function getRotationDriverId(driver: RotationDriver): string {
  return driver.userId ?? driver.standInDriverId ?? '';
}

export function buildRotationDriver({ id, isStandIn }: CircleDriver): RotationDriver {
  return isStandIn ? { standInDriverId: id } : { userId: id };
}

/** Returns undefined for a driver who does both directions. */
export function getOnlyDirection({ directions }: RotationDriver): Direction | undefined {
  return directions?.length === 1 ? directions[0] : undefined;
}

/** Names the allowed days or the excluded ones, whichever are fewer. */
function formatAllowedDays(weekdays: number[]): string {
  const excludedDays = ALL_WEEKDAYS.filter((weekday) => !weekdays.includes(weekday));
  if (excludedDays.length === 0) return 'Any day';
  if (excludedDays.length < weekdays.length) return `Not ${formatWeekdays(excludedDays)}`;
  return formatWeekdays([...weekdays].sort());
}

/** "Any day", "Not Tue" or "Mon, Wed · Pick-ups only". */
export function formatDriverConstraints(driver: RotationDriver): string {
  const direction = getOnlyDirection(driver);
  return joinDetails(
    formatAllowedDays(driver.weekdays ?? ALL_WEEKDAYS),
    direction && `${DIRECTION_LABELS[direction]}s only`,
  );
}
