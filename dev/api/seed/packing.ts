import { formatIsoDate } from '../../../src/domain/dates';
import type { Event, PackingItemInput } from '../../../src/services/api/types';
import { runHandler } from '../handlers';
import type { SeededCircle } from './people';

/** Gives Dana a half-checked list for `practice`, which is today, and a template. */
export function seedPacking({ dana }: SeededCircle, practice: Event): void {
  const { generateId } = dana;
  const buildItems = (...texts: string[]): PackingItemInput[] =>
    texts.map((text) => ({ id: generateId(), text }));

  const forecast = runHandler(dana, 'getForecast', { date: formatIsoDate(dana.now), lat: 0, lng: 0 });
  const items = [
    ...buildItems('Water bottle', 'Uniform', 'Cleats', 'Shin guards', 'Soccer ball', 'Snack'),
    { id: generateId(), text: 'Rain jacket', reason: `${forecast.precipProb}% chance of rain` },
    { id: generateId(), text: 'Warm layer', reason: 'Cold evening' },
  ];
  runHandler(dana, 'createPackingList', {
    input: { id: generateId(), title: practice.title, eventId: practice.id, forecast, items },
  });
  for (const item of items.slice(0, items.length / 2)) {
    runHandler(dana, 'updatePackingItem', { itemId: item.id, input: { checked: true } });
  }

  const swimItems = buildItems('Swimsuit', 'Goggles', 'Swim cap', 'Towel', 'Flip-flops', 'Dry clothes');
  runHandler(dana, 'createPackingList', {
    input: { id: generateId(), title: 'Swim bag', isTemplate: true, items: swimItems },
  });
}
