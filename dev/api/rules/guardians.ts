import { findMember } from '../../../src/domain/circles/people';
import type { Kid } from '../../../src/services/api/types';
import type { HandlerContext } from '../operations';

export function listGuardianIdsOfCopies({ rows }: HandlerContext, { profileId }: Kid): string[] {
  return rows.listRowsBy('kids', 'profileId', profileId).flatMap((copy) => copy.guardianUserIds);
}

/** Adds those of `userIds` who are members of the kid's circle. */
export function addGuardians({ rows }: HandlerContext, kid: Kid, userIds: string[]): void {
  const memberIds = userIds.filter((userId) => findMember(rows, kid.circleId, userId));
  rows.updateRow('kids', kid.id, { guardianUserIds: [...new Set([...kid.guardianUserIds, ...memberIds])] });
}

/** Adds the guardians of `kid` who are not in `oldGuardianIds` to its copies. */
export function addNewGuardiansToCopies(context: HandlerContext, kid: Kid, oldGuardianIds: string[]): void {
  const addedIds = kid.guardianUserIds.filter((userId) => !oldGuardianIds.includes(userId));
  for (const copy of context.rows.listRowsBy('kids', 'profileId', kid.profileId)) {
    addGuardians(context, copy, addedIds);
  }
}
