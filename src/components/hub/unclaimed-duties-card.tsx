import type { ReactElement } from 'react';

import type { HubActionOf } from '../../domain/hub/action-types';
import { formatCount, joinDetails } from '../../domain/text';
import { useRows } from '../../hooks/data/use-rows';
import { usePagedItems } from '../../hooks/use-paged-items';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { Card, Divider, IconTile, ListRow, ShowMoreButton } from '../shared';
import { SlotRow } from '../signups/slot-row';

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
        subtitle={joinDetails(team?.name, `${formatCount(duties.length, 'slot')} to fill`)}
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
