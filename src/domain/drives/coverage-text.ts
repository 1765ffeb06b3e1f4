import type { CoverageRequest } from '../../services/api/types';
import type { Drive } from './drives';
import { formatNameList, getFirstName } from '../names';
import { getMemberName } from '../circles/people';
import type { RowView } from '../row-view';
import { joinDetails } from '../text';

const MAX_LISTED_NAME_COUNT = 3;

interface RequestSummary {
  title: string;
  detail: string;
}

function capitalizeSentence(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Describes the request's state to the user `userId`. */
export function summarizeRequest(rows: RowView, request: CoverageRequest, userId: string): RequestSummary {
  const { circleId, state, fromUserId, acceptedBy, targetUserIds, declinedUserIds } = request;

  function formatPeople(userIds: string[]): string {
    if (userIds.length > MAX_LISTED_NAME_COUNT) return `${userIds.length} people`;
    return formatNameList(
      userIds.map((id) => (id === userId ? 'you' : getFirstName(getMemberName(rows, circleId, id)))),
    );
  }

  if (state === 'withdrawn') return { title: 'Request withdrawn', detail: 'Nobody needs to answer it.' };
  if (state === 'covered') {
    const detail = acceptedBy ? `${formatPeople([acceptedBy])} took this drive.` : 'It has a new driver.';
    return { title: 'Covered', detail: capitalizeSentence(detail) };
  }

  const title = capitalizeSentence(`${formatPeople([fromUserId])} asked for cover`);
  const waitingUserIds = targetUserIds.filter((id) => !declinedUserIds.includes(id));
  if (waitingUserIds.length === 0) return { title, detail: 'Nobody who was asked can drive.' };
  return {
    title,
    detail: joinDetails(
      `Waiting on ${formatPeople(waitingUserIds)}`,
      declinedUserIds.length > 0 && capitalizeSentence(`${formatPeople(declinedUserIds)} can’t`),
    ),
  };
}

/** Says who has the drive while nobody has accepted. The sentence has no final period. */
export function formatResponsibility({ isMine, driverName }: Drive): string {
  if (!driverName) return 'This drive still needs a driver';
  return isMine ? 'You’re still the driver' : `${driverName} is still the driver`;
}
