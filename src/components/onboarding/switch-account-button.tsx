import type { ReactElement } from 'react';

import { useSignOut } from '../../hooks/account/use-sign-out';
import { Button } from '../shared';

export function SwitchAccountButton(): ReactElement {
  const confirmSignOut = useSignOut();
  return <Button label="Use a different email" variant="text" onPress={confirmSignOut} />;
}
