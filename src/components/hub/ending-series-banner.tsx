import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { formatShortDate } from '../../domain/dates';
import { useAppServices } from '../../hooks/data/use-app-services';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import type { Event } from '../../services/api/types';
import { Banner, Button, ButtonRow } from '../shared';

export function EndingSeriesBanner({ lastEvent }: { lastEvent: Event }): ReactElement | null {
  const navigation = useAppNavigation();
  const { stores, updateDeviceState } = useAppServices();
  const acceptedIds = useStore(stores.deviceState, (state) => state.acceptedLastEventIds);
  const { id, title, start } = lastEvent;
  if (acceptedIds.includes(id)) return null;
  return (
    <Banner
      tone="warning"
      icon="repeat"
      message={`${title} stops repeating`}
      detail={`There are no drives or reminders after ${formatShortDate(start)}.`}
    >
      <ButtonRow>
        <Button
          label="Extend"
          aria-label={`Extend ${title}`}
          variant="outline"
          onPress={() => navigation.navigate('EventEditor', { eventId: id, isExtending: true })}
        />
        <Button
          label="Let it end"
          aria-label={`Let it end: ${title}`}
          variant="outline"
          onPress={() => updateDeviceState({ acceptedLastEventIds: [...acceptedIds, id] })}
        />
      </ButtonRow>
    </Banner>
  );
}
