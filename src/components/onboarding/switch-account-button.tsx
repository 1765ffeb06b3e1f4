import type { ReactElement } from 'react';

import { useAuth } from '../../hooks/use-auth';
import { Button } from '../shared';

export function SwitchAccountButton(): ReactElement {
  const { signOut } = useAuth();
  return <Button label="Use a different email" variant="text" onPress={signOut} />;
}
