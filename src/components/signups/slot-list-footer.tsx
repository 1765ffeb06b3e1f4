import type { ReactElement } from 'react';

import { Button, Column } from '../shared';
import { useStyles } from './slot-list-footer.styles';

interface SlotListFooterProps {
  onAddSlot: (() => void) | undefined;
  onGenerate: () => void;
}

export function SlotListFooter({ onAddSlot, onGenerate }: SlotListFooterProps): ReactElement {
  return (
    <Column gap="xs" style={useStyles().footer}>
      {onAddSlot && <Button label="Add a slot" icon="add" variant="tonal" onPress={onAddSlot} />}
      <Button label="Generate from season" icon="sparkles-outline" variant="text" onPress={onGenerate} />
    </Column>
  );
}
