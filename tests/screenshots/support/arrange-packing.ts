import { randomUUID } from 'node:crypto';

import { createHttpClient } from '../../../src/services/api/client';
import { createPackingList, updatePackingItem } from '../../../src/services/api/packing';
import type * as Api from '../../../src/services/api/types';
import type { TestUser } from '../../e2e/support';
import { PARK_COORDINATES } from './arrange-schedule';
import { repeatRows, type Dataset } from './datasets';

const WEATHER = { highC: 8, lowC: 3, precipProb: 60, summary: 'Rain' };
const CHECKED_ITEM_COUNT = 3;
const ITEMS = [
  { text: 'Water bottle' },
  { text: 'Uniform' },
  { text: 'Shoes' },
  { text: 'Shin guards' },
  { text: 'Soccer ball' },
  { text: 'Rain jacket', reason: '60% rain' },
  { text: 'Warm layer', reason: '37°F' },
  { text: 'Chair', reason: 'Outdoor' },
];

export async function arrangeForecast(serverUrl: string) {
  await createHttpClient(serverUrl).put('/dev/forecast', { ...PARK_COORDINATES, ...WEATHER });
}

/** A partly checked list for `event`, a list without items, and a template. */
export async function arrangePacking(owner: TestUser, event: Api.Event, dataset: Dataset) {
  const { formatTitle } = dataset;
  const buildItems = (items: typeof ITEMS) =>
    items.map(({ text, reason }) => ({ id: randomUUID(), text: formatTitle(text), reason }));
  const createList = (title: string, input: Omit<Api.CreatePackingListInput, 'id' | 'title'>) =>
    createPackingList(owner.send, { input: { id: randomUUID(), title: formatTitle(title), ...input } });

  const items = buildItems(repeatRows(ITEMS, dataset));
  await createList('Game bag', { eventId: event.id, items });
  for (const item of items.slice(0, CHECKED_ITEM_COUNT)) {
    await updatePackingItem(owner.send, { itemId: item.id, input: { checked: true } });
  }
  await createList('Sleepover', { items: [] });
  await createList('Soccer basics', { isTemplate: true, items: buildItems(ITEMS.slice(0, 5)) });
}
