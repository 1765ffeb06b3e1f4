import type { ReactElement } from 'react';

import { formatNameList } from '../../domain/names';
import { getMemberName } from '../../domain/circles/people';
import { useRows } from '../../hooks/data/use-rows';
import type { Kid } from '../../services/api/types';
import { BottomSheet, IconTile, ListRow, RowGroup } from '../shared';
import { GuardianRequestButton } from './guardian-request-button';

interface KidSheetProps {
  kid: Kid;
  isOpen: boolean;
  onClose: () => void;
}

export function KidSheet({ kid, isOpen, onClose }: KidSheetProps): ReactElement {
  const rows = useRows();
  const guardianNames = kid.guardianUserIds.map((userId) => getMemberName(rows, kid.circleId, userId));
  return (
    <BottomSheet title={kid.name} isOpen={isOpen} onClose={onClose}>
      <RowGroup>
        <ListRow
          leading={<IconTile icon="people-outline" />}
          title="Parents"
          subtitle={formatNameList(guardianNames)}
        />
        <ListRow
          leading={<IconTile icon="car-outline" />}
          title="Notes for drivers"
          subtitle={kid.driverNotes || 'None yet'}
        />
      </RowGroup>
      <GuardianRequestButton kid={kid} />
    </BottomSheet>
  );
}
