import type { ReactElement } from 'react';

import type { Drive } from '../../domain/drives/drives';
import { hasHome } from '../../domain/account/home-location';
import { useCurrentUser } from '../../hooks/data/use-current-user';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { Button } from '../shared';

/** Shows when the user's missing home location is the only reason that their travel time is a fallback. */
export function AddHomeButton({ drive: { isMine, slot, event } }: { drive: Drive }): ReactElement | null {
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  if (!isMine || !slot.isTravelFallback || event.lat === null || hasHome(user)) return null;
  return (
    <Button
      label="Add your home for a real estimate"
      icon="home-outline"
      variant="text"
      onPress={() => navigation.navigate('HomeLocation')}
    />
  );
}
