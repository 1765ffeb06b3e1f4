import type { ReactElement } from 'react';

import { isGuardian } from '../../domain/circles/people';
import { formatKidNames } from '../../domain/names';
import { useAddKid } from '../../hooks/circles/use-add-kid';
import { useCurrentUser } from '../../hooks/data/use-current-user';
import { useDisclosure } from '../../hooks/use-disclosure';
import type { Circle, Kid } from '../../services/api/types';
import { ActionMenuSheet, IconTile, ListRow, RowGroup, SectionHeader, type MenuAction } from '../shared';
import { KidGrid } from './kid-grid';

export function KidsSection({ circle, kids }: { circle: Circle; kids: Kid[] }): ReactElement {
  const user = useCurrentUser();
  const sheet = useDisclosure();
  const { copyableKids, copyKid, openNewKid } = useAddKid(circle.id);
  const canCopy = copyableKids.length > 0;
  const addKid = canCopy ? sheet.open : openNewKid;
  const hasOwnKid = kids.some((kid) => isGuardian(kid, user.id));
  const copyActions = copyableKids.map((kid): MenuAction => ({
    label: `Add ${kid.name}`,
    description: kid.driverNotes ? 'With your notes for drivers' : undefined,
    icon: 'happy-outline',
    onPress: () => copyKid(kid),
  }));
  return (
    <>
      <SectionHeader title="Kids" action={{ label: 'Add', 'aria-label': 'Add a kid', onPress: addKid }} />
      {kids.length > 0 && <KidGrid kids={kids} />}
      {!hasOwnKid && (canCopy || kids.length === 0) && (
        <RowGroup>
          <ListRow
            leading={<IconTile icon="happy-outline" />}
            title={canCopy ? 'Add your kids here too' : 'Add your first kid'}
            subtitle={
              canCopy
                ? `${formatKidNames(copyableKids)} can be in this circle as well.`
                : 'Each kid gets a color of their own.'
            }
            onPress={addKid}
          />
        </RowGroup>
      )}
      <ActionMenuSheet
        title={`Add to ${circle.name}`}
        subtitle="You see clashes across your circles. Each circle sees only its own events."
        actions={[...copyActions, { label: 'Add a new kid', icon: 'add', onPress: openNewKid }]}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      />
    </>
  );
}
