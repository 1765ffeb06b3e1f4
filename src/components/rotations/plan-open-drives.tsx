import type { ReactElement } from 'react';

import { listDrivesByIds } from '../../domain/rotations/rotations';
import { useCurrentUser } from '../../hooks/data/use-current-user';
import { useRows } from '../../hooks/data/use-rows';
import { usePagedItems } from '../../hooks/use-paged-items';
import { Note, RowGroup, SectionHeader, ShowMoreButton } from '../shared';
import { RotationDriveRow } from './rotation-drive-row';

const PAGE_SIZE = 10;

export function PlanOpenDrives({ driveSlotIds }: { driveSlotIds: string[] }): ReactElement | null {
  const drives = usePagedItems(listDrivesByIds(useRows(), driveSlotIds, useCurrentUser().id), PAGE_SIZE);
  if (driveSlotIds.length === 0) return null;
  return (
    <>
      <SectionHeader title="Still needs a driver" />
      <Note text="Everyone you chose ruled these out or is already driving then." />
      <RowGroup>
        {drives.visibleItems.map((drive) => (
          <RotationDriveRow key={drive.slot.id} drive={drive} />
        ))}
      </RowGroup>
      <ShowMoreButton items={drives} pluralNoun="open drives" />
    </>
  );
}
