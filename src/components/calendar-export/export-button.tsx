import type { ReactElement, ReactNode } from 'react';

import type { ExportTarget } from '../../domain/calendar/calendar-entries';
import { useCalendarExport } from '../../hooks/calendar/use-calendar-export';
import { useDisclosure } from '../../hooks/use-disclosure';
import { useOpenSystemSettings } from '../../hooks/device/use-open-system-settings';
import { ActionMenuSheet, Button, ButtonRow, Column, FlexItem, Note, Row } from '../shared';

interface ExportButtonProps {
  target: ExportTarget;
  /** Buttons that share its row. */
  children?: ReactNode;
}

function PermissionNotice({ isExported }: { isExported: boolean }): ReactElement {
  const openSystemSettings = useOpenSystemSettings();
  const consequence = isExported ? 'your entry won’t follow changes' : 'we can’t add this';
  return (
    <Row gap="sm" justify="center" canWrap>
      <FlexItem minWidth={140}>
        <Note icon="lock-closed-outline" text={`Calendar access is off, so ${consequence}.`} />
      </FlexItem>
      <Button label="Open settings" variant="text" onPress={openSystemSettings} />
    </Row>
  );
}

export function ExportButton({ target, children }: ExportButtonProps): ReactElement {
  const { isExported, isPermissionDenied, exportEntry, removeEntry } = useCalendarExport(target);
  const menu = useDisclosure();
  return (
    <Column gap="sm">
      {isPermissionDenied && <PermissionNotice isExported={isExported} />}
      <ButtonRow>
        <Button
          label={isExported ? 'In your calendar' : 'Add to calendar'}
          icon={isExported ? 'checkmark-circle' : 'calendar-outline'}
          variant="tonal"
          isDisabled={isPermissionDenied}
          onPress={isExported ? menu.open : exportEntry}
        />
        {children}
      </ButtonRow>
      <ActionMenuSheet
        isOpen={menu.isOpen}
        onClose={menu.close}
        title="Calendar entry"
        subtitle="The entry follows changes each time Thirdrow syncs."
        actions={[
          {
            label: 'Update entry',
            description: 'Also puts it back if you deleted it.',
            icon: 'refresh-outline',
            onPress: exportEntry,
          },
          { label: 'Remove from calendar', icon: 'trash-outline', isDestructive: true, onPress: removeEntry },
        ]}
      />
    </Column>
  );
}
