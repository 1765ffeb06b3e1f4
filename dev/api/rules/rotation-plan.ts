import { getISODay, isAfter, max } from 'date-fns';

import { getDriverId, listEventDriveSlots } from '../../../src/domain/drives/drives';
import { getRotationDriverId } from '../../../src/domain/rotations/rotation-drivers';
import { findRotation, listSourceEvents, type RotationSource } from '../../../src/domain/rotations/rotations';
import type {
  DriveSlot,
  PreviewRotationInput,
  Rotation,
  RotationDriver,
  RotationPlan,
  RotationTotal,
} from '../../../src/services/api/types';
import { createError } from '../errors';
import type { HandlerContext } from '../operations';

type SourceIds = Partial<Pick<Rotation, 'seriesId' | 'feedId'>>;
type PlanInput = SourceIds & Pick<PreviewRotationInput, 'drivers' | 'from'>;

export function toRotationSource({ seriesId, feedId }: SourceIds): RotationSource {
  if (seriesId) return { seriesId };
  if (feedId) return { feedId };
  throw createError('not_found', 'seriesId and feedId are both absent');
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
  const source = toRotationSource(input);
  const rotationId = findRotation(rows, source)?.id;
  const from = max([now, input.from ?? now]);
  const isPlannable = (slot: DriveSlot): boolean =>
    isAfter(slot.departAt, from) && (slot.state === 'open' || slot.rotationId === rotationId);

  const slots = listSourceEvents(rows, source).flatMap((event) => listEventDriveSlots(rows, event));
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
