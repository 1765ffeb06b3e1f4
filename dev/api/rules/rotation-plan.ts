import { compareAsc, getISODay, isAfter, max } from 'date-fns';

import { getDriverId, listEventDriveSlots } from '../../../src/domain/drives/drives';
import type { RowView } from '../../../src/domain/row-view';
import type {
  DriveSlot,
  PreviewRotationInput,
  Rotation,
  RotationDriver,
  RotationPlan,
  RotationTotal,
} from '../../../src/services/api/types';
import type { HandlerContext } from '../operations';

/** Names either a series or a feed. */
type RotationSource = Partial<Pick<Rotation, 'seriesId' | 'feedId'>>;
type PlanInput = RotationSource & Pick<PreviewRotationInput, 'drivers' | 'from'>;

function hasSource(row: RotationSource, source: RotationSource): boolean {
  return source.seriesId ? row.seriesId === source.seriesId : row.feedId === source.feedId;
}

export function findRotation(rows: RowView, source: RotationSource): Rotation | undefined {
  return rows.listRows('rotations').find((rotation) => hasSource(rotation, source));
}

function listSourceSlots(rows: RowView, source: RotationSource): DriveSlot[] {
  return rows
    .listRows('events')
    .filter((event) => hasSource(event, source) && !event.cancelled)
    .sort((first, second) => compareAsc(first.start, second.start))
    .flatMap((event) => listEventDriveSlots(rows, event));
}

export function getRotationDriverId({ userId, standInDriverId = '' }: RotationDriver): string {
  return userId ?? standInDriverId;
}

function canDrive({ weekdays, directions }: RotationDriver, slot: DriveSlot): boolean {
  const isWeekdayAllowed = weekdays?.includes(getISODay(slot.departAt)) ?? true;
  return isWeekdayAllowed && (directions?.includes(slot.direction) ?? true);
}

function countDrives({ existingCount, plannedCount }: RotationTotal): number {
  return existingCount + plannedCount;
}

/** Gives each future drive that is open or the rotation's own to the available driver with the fewest. */
export function planRotation({ rows, now }: HandlerContext, input: PlanInput): RotationPlan {
  const rotationId = findRotation(rows, input)?.id;
  const from = max([now, input.from ?? now]);
  const isPlannable = (slot: DriveSlot): boolean =>
    isAfter(slot.departAt, from) && (slot.state === 'open' || slot.rotationId === rotationId);

  const slots = listSourceSlots(rows, input);
  const candidates = input.drivers.map((driver) => {
    const driverId = getRotationDriverId(driver);
    const existingCount = slots.filter((slot) => !isPlannable(slot) && getDriverId(slot) === driverId).length;
    return { driver, total: { driverId, existingCount, plannedCount: 0 } };
  });

  const totals = candidates.map(({ total }) => total);
  const plan: RotationPlan = { totals, assignments: [], openDriveSlotIds: [] };
  for (const slot of slots.filter(isPlannable)) {
    const [candidate] = candidates
      .filter(({ driver }) => canDrive(driver, slot))
      .sort((first, second) => countDrives(first.total) - countDrives(second.total));
    if (candidate) {
      candidate.total.plannedCount++;
      plan.assignments.push({ driveSlotId: slot.id, driverId: candidate.total.driverId });
    } else {
      plan.openDriveSlotIds.push(slot.id);
    }
  }
  return plan;
}
