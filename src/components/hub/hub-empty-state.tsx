import type { ReactElement } from 'react';

import { useRows } from '../../hooks/use-rows';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { Button, EmptyState } from '../shared';

export function HubEmptyState(): ReactElement {
  const navigation = useAppNavigation();
  const hasKids = useRows().listRows('kids').length > 0;
  const nextStep = hasKids ? 'Add a practice, game or school run' : 'Add a kid and their first activity';
  return (
    <EmptyState
      icon="cafe-outline"
      title="Nothing needs you today"
      message={`${nextStep}, and we’ll keep track of who’s driving.`}
    >
      <Button
        label="Add a kid"
        size="large"
        variant={hasKids ? 'outline' : 'primary'}
        onPress={() => navigation.navigate('KidEditor', {})}
      />
      <Button
        label="Add an event"
        size="large"
        variant={hasKids ? 'primary' : 'outline'}
        onPress={() => navigation.navigate('EventEditor', {})}
      />
    </EmptyState>
  );
}
