import type { ReactElement } from 'react';

import type { LookupFailure } from '../../hooks/account/use-home-location-form';
import { useOpenSystemSettings } from '../../hooks/device/use-open-system-settings';
import { Banner, Button } from '../shared';

const PERMISSION_DETAILS = {
  address: 'This phone needs it to look up an address, even a typed one.',
  current: 'Allow it in your phone’s settings, or type your address.',
};

const UNAVAILABLE_TEXTS = {
  address: { message: 'We couldn’t look that up', detail: 'Check your connection and try again.' },
  current: {
    message: 'We couldn’t tell where you are',
    detail: 'Check that location is on, or type your address.',
  },
};

export function LocationFailureBanner({ failure }: { failure: LookupFailure }): ReactElement {
  const openSystemSettings = useOpenSystemSettings();
  if (!failure.isPermissionDenied) {
    return <Banner tone="danger" icon="alert-circle-outline" {...UNAVAILABLE_TEXTS[failure.lookup]} />;
  }
  return (
    <Banner
      tone="warning"
      icon="location-outline"
      message="Location access is off"
      detail={PERMISSION_DETAILS[failure.lookup]}
    >
      <Button label="Open settings" variant="outline" onPress={openSystemSettings} />
    </Banner>
  );
}
