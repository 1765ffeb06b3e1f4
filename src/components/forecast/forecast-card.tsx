import type { PropsWithChildren, ReactElement } from 'react';

import type { ForecastState, UnavailableReason } from '../../domain/packing/forecast';
import { Card, IconTile, ListRow } from '../shared';
import { ForecastRow } from './forecast-row';

const UNAVAILABLE_MESSAGES: Record<UnavailableReason, string> = {
  noEvent: 'It needs an event’s day and place',
  noCoordinates: 'This event isn’t on the map',
  past: 'That day has passed',
  tooFarAhead: 'It’s more than 7 days away',
  offline: 'No weather items while offline',
  noData: 'Weather items are left out',
};

/** `children` precede the forecast. */
export function ForecastCard({ state, children }: PropsWithChildren<{ state: ForecastState }>): ReactElement {
  return (
    <Card aria-live="polite">
      {children}
      {state.status === 'ready' && <ForecastRow forecast={state.forecast} />}
      {state.status === 'loading' && (
        <ListRow
          leading={<IconTile icon="partly-sunny-outline" tone="neutral" />}
          title="Checking the forecast…"
          subtitle="You don’t have to wait for it"
        />
      )}
      {state.status === 'unavailable' && (
        <ListRow
          leading={<IconTile icon="cloud-offline-outline" tone="neutral" />}
          title="Forecast unavailable"
          subtitle={UNAVAILABLE_MESSAGES[state.reason]}
        />
      )}
    </Card>
  );
}
