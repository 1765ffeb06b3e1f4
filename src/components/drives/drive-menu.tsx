import type { ReactElement } from 'react';

import { formatDriveTitle } from '../../domain/drives/drive-text';
import type { Drive } from '../../domain/drives/drives';
import { useDisclosure } from '../../hooks/use-disclosure';
import { useDrivePermissions } from '../../hooks/drives/use-drive-permissions';
import { useDriverAssignment } from '../../hooks/drives/use-driver-assignment';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { ActionMenuSheet, IconButton, type MenuAction } from '../shared';
import { AssignDriverSheet } from './assign-driver-sheet';
import { DriveContactsSheet } from './drive-contacts-sheet';

/** The actions of a drive that its card may have no button for. */
export function DriveMenu({ drive }: { drive: Drive }): ReactElement {
  const navigation = useAppNavigation();
  const menu = useDisclosure();
  const assignSheet = useDisclosure();
  const contactsSheet = useDisclosure();
  const { canAssign, canAskForCover } = useDrivePermissions(drive);
  const { removeDriver, textStandIn } = useDriverAssignment(drive);
  const { id: driveSlotId, standInDriverId } = drive.slot;
  const hasDriver = drive.status !== 'open';
  const title = formatDriveTitle(drive);

  const actions: (MenuAction | false)[] = [
    {
      label: 'Riders and parents',
      description: 'Notes, phones and directions',
      icon: 'call-outline',
      onPress: contactsSheet.open,
    },
    canAssign &&
      standInDriverId !== null && {
        label: `Text ${drive.driverName} the details`,
        icon: 'chatbubble-outline',
        onPress: () => textStandIn(standInDriverId),
      },
    canAskForCover && {
      label: 'Ask for cover',
      icon: 'hand-left-outline',
      onPress: () => navigation.navigate('CoverageRequest', { driveSlotId }),
    },
    canAssign && {
      label: hasDriver ? 'Change driver' : 'Assign a driver',
      icon: 'swap-horizontal',
      onPress: assignSheet.open,
    },
    canAssign &&
      hasDriver && {
        label: 'Remove driver',
        icon: 'person-remove-outline',
        isDestructive: true,
        onPress: removeDriver,
      },
  ];

  return (
    <>
      <IconButton icon="ellipsis-vertical" variant="plain" label={`More: ${title}`} onPress={menu.open} />
      <ActionMenuSheet title={title} actions={actions} isOpen={menu.isOpen} onClose={menu.close} />
      <AssignDriverSheet drive={drive} sheet={assignSheet} />
      <DriveContactsSheet drive={drive} sheet={contactsSheet} />
    </>
  );
}
