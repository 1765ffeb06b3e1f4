import type { Circle, Kid, Member, StandInDriver } from '../../services/api/types';
import { FORMER_MEMBER_NAME } from '../names';
import { compareByName } from '../ordering';
import type { RowView } from '../row-view';

export function listCircles(rows: RowView): Circle[] {
  return rows.listRows('circles').sort(compareByName);
}

/** Returns the members in the order in which they joined. */
export function listMembers(rows: RowView, circleId: string): Member[] {
  return rows
    .listRowsBy('members', 'circleId', circleId)
    .sort((first, second) => Date.parse(first.joinedAt) - Date.parse(second.joinedAt));
}

export function findMember(rows: RowView, circleId: string, userId: string): Member | undefined {
  return rows.listRowsBy('members', 'userId', userId).find((member) => member.circleId === circleId);
}

export function getMemberName(rows: RowView, circleId: string, userId: string): string {
  return findMember(rows, circleId, userId)?.displayName ?? FORMER_MEMBER_NAME;
}

export function listCircleKids(rows: RowView, circleId: string): Kid[] {
  return rows.listRowsBy('kids', 'circleId', circleId).sort(compareByName);
}

export function listStandInDrivers(rows: RowView, circleId: string): StandInDriver[] {
  return rows.listRowsBy('standInDrivers', 'circleId', circleId).sort(compareByName);
}

/** Skips the ids of kids who have left the circle. */
export function listKidsByIds(rows: RowView, kidIds: readonly string[]): Kid[] {
  return kidIds.flatMap((kidId) => rows.getRow('kids', kidId) ?? []).sort(compareByName);
}

export function isGuardian(kid: Kid, userId: string): boolean {
  return kid.guardianUserIds.includes(userId);
}

export function isGuardianOfAny(rows: RowView, kidIds: readonly string[], userId: string): boolean {
  return kidIds.some((kidId) => rows.getRow('kids', kidId)?.guardianUserIds.includes(userId));
}

export function listOwnKids(rows: RowView, circleId: string, userId: string): Kid[] {
  return listCircleKids(rows, circleId).filter((kid) => isGuardian(kid, userId));
}

/** Preselects the user's kid when they have exactly one in the circle. */
export function getDefaultKidIds(rows: RowView, circleId: string, userId: string): string[] {
  const ownKids = listOwnKids(rows, circleId, userId);
  return ownKids.length === 1 ? ownKids.map((kid) => kid.id) : [];
}
