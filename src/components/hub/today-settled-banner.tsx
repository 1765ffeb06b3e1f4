import type { ReactElement } from 'react';

import { formatCount } from '../../domain/text';
import { Banner } from '../shared';

export function TodaySettledBanner({ unsettledTripCount }: { unsettledTripCount: number }): ReactElement {
  const detail = `${formatCount(unsettledTripCount, 'ride')} still to settle later this week`;
  return (
    <Banner
      icon="checkmark-circle"
      message="Nothing needs you today"
      detail={unsettledTripCount > 0 ? detail : undefined}
    />
  );
}
