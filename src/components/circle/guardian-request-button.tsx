import type { ReactElement } from 'react';

import { buildGuardianRequestDraft } from '../../domain/circles/guardians';
import { useComposeText } from '../../hooks/device/use-compose-text';
import { useRows } from '../../hooks/data/use-rows';
import type { Kid } from '../../services/api/types';
import { Button } from '../shared';

export function GuardianRequestButton({ kid }: { kid: Kid }): ReactElement {
  const rows = useRows();
  const composeText = useComposeText();
  return (
    <Button
      label="Ask to be added as a parent"
      icon="chatbubble-outline"
      variant="outline"
      onPress={() => composeText(buildGuardianRequestDraft(rows, kid))}
    />
  );
}
