import { endOfDay } from 'date-fns';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { formatLongDate } from '../../domain/dates';
import { listFeedPrompts, type FeedPrompt } from '../../domain/hub/feed-prompts';
import { buildHubSummary, type HubSummary } from '../../domain/hub/hub';
import { getFirstName } from '../../domain/names';
import { listCircles, listMembers } from '../../domain/circles/people';
import { formatCount } from '../../domain/text';
import type { Circle } from '../../services/api/types';
import { useAppServices } from '../data/use-app-services';
import { useCurrentUser } from '../data/use-current-user';
import { useNow } from '../device/use-now';
import { useRows } from '../data/use-rows';

interface Hub extends HubSummary {
  now: Date;
  overline: string;
  title: string;
  feedPrompts: FeedPrompt[];
  isEmpty: boolean;
  /** True when the Hub has plans to show, but no action, no feed prompt and no conflict today. */
  isTodaySettled: boolean;
  /** Every circle while the Hub is empty. Otherwise, those in which the user is still alone. */
  circlesToInviteTo: Circle[];
}

export function useHub(): Hub {
  const rows = useRows();
  const user = useCurrentUser();
  const now = useNow();
  const summary = useMemo(() => buildHubSummary(rows, user.id, now), [rows, user.id, now]);
  const dismissedKeys = useStore(
    useAppServices().stores.deviceState,
    (state) => state.dismissedFeedPromptKeys,
  );
  const feedPrompts = useMemo(
    () => listFeedPrompts(rows, user.id, now, dismissedKeys),
    [rows, user.id, now, dismissedKeys],
  );
  const { actions, conflicts, weekTrips, commitments } = summary;
  const actionCount = actions.length;
  const isEmpty = [actions, conflicts, weekTrips, commitments].every((items) => items.length === 0);
  const hasConflictToday = conflicts.some(({ overlap }) => overlap.startMs < endOfDay(now).getTime());
  const greeting = `${rows.listRows('kids').length === 0 ? 'Welcome' : 'Hi'}, ${getFirstName(user.displayName)}`;
  return {
    ...summary,
    now,
    feedPrompts,
    isEmpty,
    isTodaySettled: !isEmpty && actionCount === 0 && feedPrompts.length === 0 && !hasConflictToday,
    overline: formatLongDate(now),
    title: actionCount > 0 ? `${formatCount(actionCount, 'thing needs', 'things need')} you` : greeting,
    circlesToInviteTo: listCircles(rows).filter(
      (circle) => isEmpty || listMembers(rows, circle.id).length === 1,
    ),
  };
}
