import type { CreateKidInput, Kid, UpdateKidInput } from '../../services/api/types';
import { hasFields } from '../forms/changed-fields';
import { formatNameList } from '../names';
import type { RowView } from '../row-view';
import { findMember, isGuardian, listCircleKids, listCircles, listOwnKids } from './people';

const SHARED_FIELDS = ['name', 'driverNotes'] as const;

interface KidUpdate {
  kidId: string;
  input: UpdateKidInput;
}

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

function listOtherOwnCopies(rows: RowView, kid: Kid, userId: string): Kid[] {
  return rows
    .listRowsBy('kids', 'profileId', kid.profileId)
    .filter((copy) => copy.id !== kid.id && isGuardian(copy, userId));
}

/** Repeats an edit of `kid` on the user's other copies, for each shared field that had the same value. */
export function listCopyUpdates(rows: RowView, kid: Kid, edit: UpdateKidInput, userId: string): KidUpdate[] {
  return listOtherOwnCopies(rows, kid, userId).flatMap((copy) => {
    const input: UpdateKidInput = {};
    for (const field of SHARED_FIELDS) {
      if (edit[field] !== undefined && copy[field] === kid[field]) input[field] = edit[field];
    }
    return hasFields(input) ? { kidId: copy.id, input } : [];
  });
}

/** Tells the user which other circles an edit of `field` reaches. It is empty for a kid in one circle. */
export function describeCopyUpdates(
  rows: RowView,
  kid: Kid,
  field: (typeof SHARED_FIELDS)[number],
  userId: string,
): string {
  const formatCircleNames = (kids: Kid[]): string =>
    formatNameList(kids.flatMap(({ circleId }) => rows.getRow('circles', circleId)?.name ?? []).sort());
  const copies = listOtherOwnCopies(rows, kid, userId);
  const equalCopies = copies.filter((copy) => copy[field] === kid[field]);
  const differentCopies = copies.filter((copy) => copy[field] !== kid[field]);
  const sentences = [
    equalCopies.length > 0 && `Changes are also saved in ${formatCircleNames(equalCopies)}.`,
    differentCopies.length > 0 &&
      `It’s different in ${formatCircleNames(differentCopies)}, so edit it there too.`,
  ];
  return sentences.filter(Boolean).join(' ');
}

/** Ignores case and surrounding spaces. */
export function findKidByName(kids: Kid[], name: string): Kid | undefined {
  return kids.find((kid) => kid.name.toLowerCase() === name.trim().toLowerCase());
}
