import type { ReactElement } from 'react';

import { IconTile, ListRow, RowGroup, SectionHeader } from '../shared';

export function MultipleCirclesGuide(): ReactElement {
  return (
    <>
      <SectionHeader title="With more than one circle" />
      <RowGroup>
        <ListRow
          leading={<IconTile icon="calendar-outline" />}
          title="You see it all together"
          subtitle="One Hub and one calendar, with clashes between circles."
        />
        <ListRow
          leading={<IconTile icon="lock-closed-outline" />}
          title="Each circle stays private"
          subtitle="Its members see only its own kids and events."
        />
      </RowGroup>
    </>
  );
}
