import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useAppServices } from '../../hooks/data/use-app-services';
import { Banner, Button } from '../shared';

export function LostMutationsBanner(): ReactElement | null {
  const { stores, updateDeviceState } = useAppServices();
  const hasLostMutations = useStore(stores.deviceState, (state) => state.hasLostMutations);
  if (!hasLostMutations) return null;
  return (
    <Banner
      tone="danger"
      icon="warning-outline"
      message="Some of your changes may be lost"
      detail="This phone couldn’t read the ones that were waiting to sync. Check your latest drives, events and signups."
    >
      <Button
        label="Got it"
        variant="outline"
        onPress={() => updateDeviceState({ hasLostMutations: false })}
      />
    </Banner>
  );
}
