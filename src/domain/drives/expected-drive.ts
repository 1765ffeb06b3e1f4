import { differenceInMinutes, isSameDay } from 'date-fns';

import type { Direction, Event, ExpectedDriveInput } from '../../services/api/types';
import { getDateInEventZone } from '../events/time-zones';
import { getArriveAt } from './drives';

/** The smallest move in time that a driver must agree to again. */
const RECONFIRMATION_SHIFT_MINUTES = 30;

/** Returns what the user sees of a drive, so that their queued write cannot confirm a later time or venue. */
export function buildExpectedDrive(event: Event, direction: Direction): ExpectedDriveInput {
  return {
    expectedArriveAt: getArriveAt(event, direction).toISOString(),
    expectedLocationText: event.locationText,
  };
}

function hasNewTime(event: Event, direction: Direction, expectedArriveAt: string): boolean {
  const arriveAt = getArriveAt(event, direction);
  return (
    Math.abs(differenceInMinutes(arriveAt, expectedArriveAt)) >= RECONFIRMATION_SHIFT_MINUTES ||
    !isSameDay(getDateInEventZone(event, arriveAt), getDateInEventZone(event, expectedArriveAt))
  );
}

/** Returns whether a driver who agreed to `expected` must agree again. An absent field matches any value. */
export function hasDriveMoved(
  event: Event,
  direction: Direction,
  expected: ExpectedDriveInput = {},
): boolean {
  const { expectedArriveAt, expectedLocationText = event.locationText } = expected;
  return (
    expectedLocationText.toLowerCase() !== event.locationText.toLowerCase() ||
    (expectedArriveAt !== undefined && hasNewTime(event, direction, expectedArriveAt))
  );
}
