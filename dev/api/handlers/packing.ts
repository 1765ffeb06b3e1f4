import { differenceInCalendarDays, parseISO } from 'date-fns';

import { createError } from '../errors';
import type { Handlers } from '../operations';
import { reuseReducer } from '../reducers';

/** The weather everywhere. The index is the number of days from today. */
const DAILY_WEATHER = [
  { highC: 13, lowC: 7, precipProb: 70, summary: 'Rain' },
  { highC: 9, lowC: 2, precipProb: 20, summary: 'Cloudy' },
  { highC: 14, lowC: 6, precipProb: 10, summary: 'Partly cloudy' },
  { highC: 19, lowC: 10, precipProb: 0, summary: 'Clear' },
  { highC: 24, lowC: 14, precipProb: 0, summary: 'Clear' },
  { highC: 29, lowC: 18, precipProb: 10, summary: 'Clear' },
  { highC: 22, lowC: 14, precipProb: 80, summary: 'Thunderstorms' },
  { highC: 16, lowC: 9, precipProb: 60, summary: 'Showers' },
];

export const packingHandlers = {
  createPackingList: reuseReducer('createPackingList'),
  updatePackingList: reuseReducer('updatePackingList'),
  deletePackingList: reuseReducer('deletePackingList'),
  uncheckPackingList: reuseReducer('uncheckPackingList'),
  createPackingItem: reuseReducer('createPackingItem'),
  updatePackingItem: reuseReducer('updatePackingItem'),
  deletePackingItem: reuseReducer('deletePackingItem'),

  getForecast({ now }, { date }) {
    const weather = DAILY_WEATHER[differenceInCalendarDays(parseISO(date), now)];
    if (!weather) throw createError('forecast_unavailable', `date=${date}`);
    return { date, ...weather };
  },
} satisfies Partial<Handlers>;
