import type { ReactElement } from 'react';

import type { SignupSheet } from '../../services/api/types';
import { ItemPendingPill, StatusPill } from '../shared';

const PILL_PROPS = {
  draft: { label: 'Draft', tone: 'warning', icon: 'create-outline' },
  published: { label: 'Published', tone: 'primary', icon: 'link' },
  finished: { label: 'Finished', tone: 'neutral', icon: 'lock-closed-outline' },
} as const;

export function SheetStatePill({ sheet }: { sheet: SignupSheet }): ReactElement {
  return (
    <ItemPendingPill itemId={sheet.id}>
      <StatusPill {...PILL_PROPS[sheet.state]} />
    </ItemPendingPill>
  );
}
