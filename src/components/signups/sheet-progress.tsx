import type { ReactElement } from 'react';

import type { SheetSummary } from '../../domain/signups/signups';
import { Column, ProgressBar, Row, Text } from '../shared';

export function SheetProgress({ summary }: { summary: SheetSummary }): ReactElement {
  const { currentSlots, filledCount, neededCount } = summary;
  return (
    <Column gap="sm">
      <Row justify="space-between" canWrap>
        <Text variant="bodyStrong">{`${filledCount} of ${neededCount} filled`}</Text>
        {currentSlots.some(({ isOpen }) => isOpen) && (
          <Text variant="caption" color="textSecondary">{`${neededCount - filledCount} to go`}</Text>
        )}
        {filledCount >= neededCount && (
          <Text variant="captionStrong" color="primary">
            All set
          </Text>
        )}
      </Row>
      <ProgressBar label="Filled" value={filledCount} max={neededCount} />
    </Column>
  );
}
