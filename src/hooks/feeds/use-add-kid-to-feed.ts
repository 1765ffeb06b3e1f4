import { showToast } from '../../components/shared';
import type { Kid, ScheduleFeed } from '../../services/api/types';
import { useMutate } from '../data/use-mutate';

/** Returns a function that puts a kid on a feed. Its events follow once the write has synced. */
export function useAddKidToFeed(): (feed: ScheduleFeed, kid: Kid) => void {
  const mutate = useMutate();
  return (feed, kid) => {
    const input = { kidIds: [...feed.kidIds, kid.id], expectedKidIds: feed.kidIds };
    mutate('updateFeed', { feedId: feed.id, input });
    showToast(`${kid.name} added`);
  };
}
