import { addDays, addHours, max, startOfDay } from 'date-fns';

import type { Event } from '../../services/api/types';
import { listStandInDrivers } from '../circles/people';
import { compareByArriveAt, findDrive, getArriveAt, type Drive } from '../drives/drives';
import { getTripStatus, isResponsibleForTrip, isUnsettled, type Trip } from '../drives/trips';
import { isTimedEvent } from '../events/events';
import {
  isAwaitingRotationAnswer,
  listDrivesToConfirm,
  type ConfirmationTarget,
} from '../rotations/rotations';
import type { ActionContext, HubAction } from './action-types';

/** Today and tomorrow. */
const ACTION_DAY_COUNT = 2;

/** The window of the server's `needs_driver` alert. */
const ALERT_WINDOW_HOURS = 48;

/** The server alerts about a pick-up together with a drop-off that is at most this much earlier. */
const MAX_PAIRED_ALERT_HOURS = 12;

function isDueSoon(dueAt: Date, now: Date): boolean {
  return dueAt < addDays(startOfDay(now), ACTION_DAY_COUNT);
}

function isInAlertWindow(event: Event, dueAt: Date, now: Date): boolean {
  const dropOffAt = getArriveAt(event, 'to');
  const isPaired = dueAt <= addHours(dropOffAt, MAX_PAIRED_ALERT_HOURS);
  return (isPaired ? dropOffAt : dueAt) <= addHours(now, ALERT_WINDOW_HOURS);
}

function findUpcomingDrive({ rows, userId, now }: ActionContext, driveSlotId: string): Drive | undefined {
  const drive = findDrive(rows, driveSlotId, userId);
  return drive && drive.expiresAt >= now && isTimedEvent(drive.event) && !drive.event.cancelled
    ? drive
    : undefined;
}

function buildDriveAction(drive: Drive, isMine: boolean): HubAction {
  return { kind: 'unsettledDrive', id: drive.slot.id, dueAt: drive.arriveAt, isMine, drive };
}

/** The requests that the user was asked and has not declined, however far ahead. */
export function listCoverageActions(context: ActionContext): HubAction[] {
  const { rows, userId } = context;
  return rows
    .listRowsBy('coverageRequests', 'state', 'pending')
    .filter((request) => request.targetUserIds.includes(userId) && !request.declinedUserIds.includes(userId))
    .flatMap((request): HubAction[] => {
      const drive = findUpcomingDrive(context, request.driveSlotId);
      if (!drive) return [];
      return [
        { kind: 'coverageRequest', id: drive.slot.id, dueAt: drive.arriveAt, isMine: true, drive, request },
      ];
    });
}

/** The drives that await the user's answer, however far ahead. Those after the alert window share one action. */
export function listAnswerActions(context: ActionContext): HubAction[] {
  const drives = context.rows
    .listUnconfirmedDriveSlots(context.userId)
    .filter((slot) => !isAwaitingRotationAnswer(context.rows, slot, context.userId, context.now))
    .flatMap((slot) => findUpcomingDrive(context, slot.id) ?? [])
    .sort(compareByArriveAt);
  const laterDrives = drives.filter((drive) => !isInAlertWindow(drive.event, drive.arriveAt, context.now));
  const [firstLaterDrive] = laterDrives;
  if (!firstLaterDrive || laterDrives.length === 1)
    return drives.map((drive) => buildDriveAction(drive, true));
  return [
    ...drives.slice(0, -laterDrives.length).map((drive) => buildDriveAction(drive, true)),
    {
      kind: 'unansweredDrives',
      id: 'unansweredDrives',
      dueAt: firstLaterDrive.arriveAt,
      isMine: true,
      drives: laterDrives,
    },
  ];
}

/** One action for each rotation and each driver whom the user answers for. It replaces those drives' own actions. */
export function listRotationActions({ rows, userId, now }: ActionContext): HubAction[] {
  const targets = rows
    .listRows('rotations')
    .flatMap(({ id: rotationId, circleId }): ConfirmationTarget[] => [
      { rotationId },
      ...listStandInDrivers(rows, circleId).map(({ id }) => ({ rotationId, standInDriverId: id })),
    ]);
  return targets.flatMap((target): HubAction[] => {
    const drives = listDrivesToConfirm(rows, target, userId, now);
    const [firstDrive] = drives;
    if (!firstDrive) return [];
    const id = `${target.rotationId}:${target.standInDriverId ?? userId}`;
    const dueAt = firstDrive.arriveAt;
    return [
      { kind: 'rotationDrives', id, dueAt, isMine: true, target, firstDrive, driveCount: drives.length },
    ];
  });
}

/** The notices that the user can send, until their last drive is over. None comes before an overdue ride. */
export function listStandInNoticeActions({ rows, userId, now }: ActionContext): HubAction[] {
  return rows
    .listRows('standInNotices')
    .filter((notice) => notice.userId === userId || notice.sharedWithUserIds?.includes(userId))
    .filter(({ expiresAt }) => !expiresAt || new Date(expiresAt) > now)
    .flatMap((notice): HubAction[] => {
      const standIn = rows.getRow('standInDrivers', notice.standInDriverId);
      const dueAt = max([notice.dueAt ?? now, now]);
      return standIn ? [{ kind: 'standInNotice', id: notice.id, dueAt, isMine: true, notice, standIn }] : [];
    });
}

function buildTripAction(trip: Trip, isMine: boolean): HubAction {
  const { id, dueAt, event, kids } = trip;
  switch (trip.kind) {
    case 'drive':
      return buildDriveAction(trip.drive, isMine);
    case 'unseated':
      return { kind: 'unseatedKids', id, dueAt, isMine, event, kids, direction: trip.direction };
    case 'timeNotSet':
      return { kind: 'timeNotSet', id, dueAt, isMine, event, kids };
  }
}

/**
 * The user's unsettled trips in the alert window, and other families' open drives and kids in no car of
 * today and tomorrow. A missing time shows all week, because no drive can be arranged until it is set.
 */
export function listTripActions({ rows, weekTrips, userId, now }: ActionContext): HubAction[] {
  return weekTrips
    .filter(isUnsettled)
    .filter((trip) => trip.kind !== 'drive' || !isAwaitingRotationAnswer(rows, trip.drive.slot, userId, now))
    .flatMap((trip) => {
      const isMine = isResponsibleForTrip(trip, userId);
      const needsVolunteer = getTripStatus(trip) === 'open' || trip.kind === 'unseated';
      const isShown = isMine
        ? trip.kind === 'timeNotSet' || isInAlertWindow(trip.event, trip.dueAt, now)
        : needsVolunteer && isDueSoon(trip.dueAt, now);
      return isShown ? buildTripAction(trip, isMine) : [];
    });
}
