import { subDays } from 'date-fns';

import type { Kid } from '../../services/api/types';
import type { SmsDraft } from '../../services/device/sharing';
import { formatNameList, getFirstName } from '../names';
import type { RowView } from '../row-view';
import { isGuardian, listMembers } from './people';

/** After this period, a member without kids is assumed to be a driver only. */
const NEW_MEMBER_DAY_COUNT = 14;

/** True for a new member whose circles have kids, and who is a guardian of none. */
export function isPossibleCoParent(rows: RowView, userId: string, now: Date): boolean {
  const kids = rows.listRows('kids');
  const isNewMember = rows
    .listRowsBy('members', 'userId', userId)
    .some(({ joinedAt }) => new Date(joinedAt) > subDays(now, NEW_MEMBER_DAY_COUNT));
  return isNewMember && kids.length > 0 && !kids.some((kid) => isGuardian(kid, userId));
}

/** Only a guardian can add another, so the request goes to them. */
export function buildGuardianRequestDraft(rows: RowView, kid: Kid): SmsDraft {
  const guardians = listMembers(rows, kid.circleId).filter(({ userId }) => isGuardian(kid, userId));
  const names = formatNameList(guardians.map(({ displayName }) => getFirstName(displayName)));
  return {
    recipients: guardians.flatMap(({ phone }) => phone ?? []),
    body: `Hi ${names}, can you add me as ${kid.name}’s parent in Thirdrow? Open Circle and tap my name.`,
  };
}
