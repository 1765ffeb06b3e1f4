import { listUniqueBy } from '../arrays';
import { compareByDueAt } from '../ordering';
import type { ActionContext, HubAction } from './action-types';
import {
  listAnswerActions,
  listCoverageActions,
  listRotationActions,
  listStandInNoticeActions,
  listTripActions,
} from './drive-actions';
import { listFeedActions } from './feed-actions';
import { listDutyActions, listNewGameActions } from './signup-actions';

const ACTION_SOURCES = [
  listCoverageActions,
  listAnswerActions,
  listRotationActions,
  listStandInNoticeActions,
  listTripActions,
  listDutyActions,
  listFeedActions,
  listNewGameActions,
];

/** Returns the user's own actions before other families', each soonest first. */
export function listHubActions(context: ActionContext): HubAction[] {
  const actions = ACTION_SOURCES.flatMap((listActions) => listActions(context));
  return listUniqueBy(actions, (action) => action.id).sort(
    (first, second) => Number(second.isMine) - Number(first.isMine) || compareByDueAt(first, second),
  );
}
