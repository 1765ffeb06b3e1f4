import type { ReactElement } from 'react';

import type { SheetSummary } from '../../domain/signups/signups';
import { joinDetails } from '../../domain/text';
import { Card, Column, Note, RejectionList, Row, Text } from '../shared';
import { useStyles } from './sheet-heading.styles';
import { SheetProgress } from './sheet-progress';
import { SheetStatePill } from './sheet-state-pill';

export function SheetHeading({ summary }: { summary: SheetSummary }): ReactElement {
  const { sheet, teamName, neededCount } = summary;
  const styles = useStyles();
  return (
    <>
      <Column gap="xs">
        <Row gap="xs" justify="space-between" canWrap>
          <Text role="heading" variant="title" style={styles.title}>
            {sheet.title}
          </Text>
          <SheetStatePill sheet={sheet} />
        </Row>
        <Text variant="caption" color="textSecondary">
          {joinDetails(teamName, sheet.note)}
        </Text>
      </Column>
      <RejectionList itemId={sheet.id} />
      {sheet.state !== 'draft' && neededCount > 0 && (
        <Card>
          <SheetProgress summary={summary} />
        </Card>
      )}
      {sheet.state === 'draft' && (
        <Note icon="eye-off-outline" text="No one can claim a slot until this is published." />
      )}
      {sheet.state === 'finished' && (
        <Note icon="lock-closed-outline" text="Kept for reference. It can’t be changed." />
      )}
    </>
  );
}
