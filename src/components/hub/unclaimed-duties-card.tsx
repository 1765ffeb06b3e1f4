import type { ReactElement } from 'react';

import type { HubActionOf } from '../../domain/hub/hub-actions';
import { formatCount, joinDetails } from '../../domain/text';
import { usePagedItems } from '../../hooks/use-paged-items';
import { useRows } from '../../hooks/data/use-rows';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { Card, Divider, IconTile, ListRow } from '../shared';
import { SlotRow } from '../signups/slot-row';
import { ShowMoreButton } from './show-more-button';

const PAGE_SIZE = 2;

export function UnclaimedDutiesCard({ action }: { action: HubActionOf<'unclaimedDuties'> }): ReactElement {
  const { sheet, duties } = action;
  const navigation = useAppNavigation();
  const team = useRows().getRow('teams', sheet.teamId);
  const pagedDuties = usePagedItems(duties, PAGE_SIZE);
  return (
    <Card>
      <ListRow
        leading={<IconTile icon="basket" tone="warning" />}
        title={sheet.title}
        subtitle={joinDetails(team?.name, `${formatCount(duties.length, 'slot')} open soon`)}
        onPress={() => navigation.navigate('SignupSheet', { sheetId: sheet.id })}
      />
      <Divider />
      {pagedDuties.visibleItems.map((duty) => (
        <SlotRow key={duty.slot.id} summary={duty} />
      ))}
      <ShowMoreButton items={pagedDuties} pluralNoun="slots" />
    </Card>
  );
}
