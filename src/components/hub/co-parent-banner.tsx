import type { ReactElement } from 'react';

import { isPossibleCoParent } from '../../domain/circles/guardians';
import { useCurrentUser } from '../../hooks/data/use-current-user';
import { useRows } from '../../hooks/data/use-rows';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { Banner } from '../shared';

export function CoParentBanner({ now }: { now: Date }): ReactElement | null {
  const navigation = useAppNavigation();
  if (!isPossibleCoParent(useRows(), useCurrentUser().id, now)) return null;
  return (
    <Banner
      icon="happy-outline"
      message="Which kids are yours?"
      detail="You only get ride alerts for your own. Find or add them in Circle."
      onPress={() => navigation.navigate('Tabs', { screen: 'Circle' })}
    />
  );
}
