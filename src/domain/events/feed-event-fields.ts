// The server refuses a change to what a feed gave. A user can supply and correct what the feed left out.
import type { Event } from '../../services/api/types';
import { isTimedEvent } from './events';
import { formatNameList } from '../names';

type FeedOwnedField = 'title' | 'start' | 'end' | 'locationText';

const FIELD_LABELS: Record<FeedOwnedField, string> = {
  title: 'title',
  start: 'start',
  end: 'end',
  locationText: 'place',
};

export function listFeedOwnedFields(event: Event | undefined): FeedOwnedField[] {
  if (!event?.feedId) return [];
  const hasFeedTime = isTimedEvent(event) && !event.editedFields.includes('start');
  const fields: FeedOwnedField[] = ['title'];
  if (hasFeedTime) fields.push('start');
  if (hasFeedTime && !event.isEndEstimated) fields.push('end');
  if (event.locationText) fields.push('locationText');
  return fields.filter((field) => !event.editedFields.includes(field));
}

export function describeFeedOwnedFields(fields: FeedOwnedField[]): string {
  const labels = formatNameList(fields.map((field) => FIELD_LABELS[field]));
  return `The feed sets the ${labels}. You can change the rest here.`;
}
