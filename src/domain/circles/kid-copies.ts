import type { CreateKidInput, Kid } from '../../services/api/types';
import type { RowView } from '../row-view';
import { findMember, listCircleKids, listCircles, listOwnKids } from './people';

/** Returns one row for each of the user's kids who is in another circle and not in `circleId`. */
export function listCopyableKids(rows: RowView, circleId: string, userId: string): Kid[] {
  const presentProfileIds = listCircleKids(rows, circleId).map((kid) => kid.profileId);
  const kids = listCircles(rows)
    .flatMap((circle) => listOwnKids(rows, circle.id, userId))
    .filter((kid) => !presentProfileIds.includes(kid.profileId));
  return [...new Map(kids.map((kid) => [kid.profileId, kid])).values()];
}

/** The copy keeps the guardians who are members of `circleId`. */
export function buildKidCopy(rows: RowView, kid: Kid, circleId: string): Omit<CreateKidInput, 'id'> {
  return {
    sourceKidId: kid.id,
    name: kid.name,
    color: kid.color,
    driverNotes: kid.driverNotes,
    guardianUserIds: kid.guardianUserIds.filter((userId) => findMember(rows, circleId, userId)),
  };
}

/** Ignores case and surrounding spaces. */
export function findKidByName(kids: Kid[], name: string): Kid | undefined {
  return kids.find((kid) => kid.name.toLowerCase() === name.trim().toLowerCase());
}
