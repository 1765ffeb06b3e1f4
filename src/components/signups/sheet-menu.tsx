import type { ReactElement } from 'react';

import type { SheetSummary } from '../../domain/signups/signups';
import { useDisclosure } from '../../hooks/use-disclosure';
import { useSheetManagement } from '../../hooks/signups/use-sheet-management';
import { useSheetSharing } from '../../hooks/signups/use-sheet-sharing';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { ActionMenuSheet, IconButton, type MenuAction } from '../shared';

/** For the team's owner and the circle's organizer. */
export function SheetMenu({ summary }: { summary: SheetSummary }): ReactElement {
  const { sheet, currentSlots } = summary;
  const navigation = useAppNavigation();
  const menu = useDisclosure();
  const { textOpenSlots, shareLink } = useSheetSharing(summary);
  const { regenerateLink, closeSheet, deleteSheet } = useSheetManagement(summary);
  const actions: (MenuAction | false)[] = [
    sheet.state !== 'finished' && {
      label: 'Edit sheet',
      icon: 'create-outline',
      onPress: () => navigation.navigate('SheetEditor', { sheetId: sheet.id }),
    },
    currentSlots.some(({ isOpen }) => isOpen) && {
      label: 'Text the open slots',
      icon: 'chatbubble-outline',
      onPress: textOpenSlots,
    },
    sheet.state === 'published' && { label: 'Share another way', icon: 'share-outline', onPress: shareLink },
    sheet.state !== 'draft' && {
      label: 'Get a new link',
      description: 'The old one stops working.',
      icon: 'refresh-outline',
      onPress: regenerateLink,
    },
    sheet.state === 'published' && {
      label: 'Close sheet',
      description: 'Ends signups and keeps every claim.',
      icon: 'lock-closed-outline',
      onPress: closeSheet,
    },
    { label: 'Delete sheet', icon: 'trash-outline', isDestructive: true, onPress: deleteSheet },
  ];
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="Manage sheet" onPress={menu.open} />
      <ActionMenuSheet isOpen={menu.isOpen} onClose={menu.close} title={sheet.title} actions={actions} />
    </>
  );
}
