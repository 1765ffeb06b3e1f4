import type { ReactElement } from 'react';

import { useAppNavigation } from '../../navigation/use-app-navigation';
import type { Kid } from '../../services/api/types';
import { IconTile, ListRow, RejectionList, RowGroup, SectionHeader } from '../shared';
import { KidGrid } from './kid-grid';

export function KidsSection({ circleId, kids }: { circleId: string; kids: Kid[] }): ReactElement {
  const navigation = useAppNavigation();
  const addKid = (): void => navigation.navigate('KidEditor', { circleId });
  return (
    <>
      <SectionHeader title="Kids" action={{ label: 'Add', 'aria-label': 'Add a kid', onPress: addKid }} />
      {kids.length > 0 ? (
        <KidGrid kids={kids} />
      ) : (
        <RowGroup>
          <ListRow
            leading={<IconTile icon="happy-outline" />}
            title="Add your first kid"
            subtitle="Each kid gets a color of their own."
            onPress={addKid}
          />
        </RowGroup>
      )}
      {kids.map((kid) => (
        <RejectionList key={kid.id} itemId={kid.id} />
      ))}
    </>
  );
}
