import type { ReactElement } from 'react';

import type { SheetSummary } from '../../domain/signups/signups';
import { useOnlineAction } from '../../hooks/data/use-online-action';
import { useSheetSharing } from '../../hooks/signups/use-sheet-sharing';
import { publishSheet } from '../../services/api/signups';
import { Button, Column, FieldError, IconButton, Row } from '../shared';

export function PublishFooter({ sheetId }: { sheetId: string }): ReactElement {
  const { run, isRunning, error } = useOnlineAction(publishSheet);
  return (
    <>
      <FieldError message={error?.message} />
      <Button
        label="Publish"
        icon="link"
        size="large"
        isLoading={isRunning}
        onPress={() => run({ sheetId })}
      />
    </>
  );
}

export function ShareFooter({ summary }: { summary: SheetSummary }): ReactElement {
  const { textLink, copyLink } = useSheetSharing(summary);
  return (
    <Row gap="sm">
      <Column flex={1}>
        <Button label="Text the link" icon="chatbubble-outline" size="large" onPress={textLink} />
      </Column>
      <IconButton icon="copy-outline" label="Copy the link" onPress={copyLink} />
    </Row>
  );
}
