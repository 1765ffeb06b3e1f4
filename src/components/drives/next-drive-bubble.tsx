import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { formatTime } from '../../domain/dates';
import {
  formatDriveStatus,
  formatDriveTitle,
  formatLeaveBy,
  isDepartureGuess,
} from '../../domain/drives/drive-text';
import type { Drive } from '../../domain/drives/drives';
import { findNextDrive } from '../../domain/drives/next-drive';
import { formatCount, joinDetails } from '../../domain/text';
import { useCurrentUser } from '../../hooks/data/use-current-user';
import { useDisclosure } from '../../hooks/use-disclosure';
import { useDrivePermissions } from '../../hooks/drives/use-drive-permissions';
import { useLocale } from '../../hooks/device/use-locale';
import { useIsItemPending } from '../../hooks/data/use-pending-mutations';
import { useNow } from '../../hooks/device/use-now';
import { useRows } from '../../hooks/data/use-rows';
import { Column, Icon, Pressable, Text } from '../shared';
import { ArrivalTextButton } from './arrival-text-button';
import { DriveContactsSheet } from './drive-contacts-sheet';
import { useStyles } from './next-drive-bubble.styles';

/** On a narrower screen the departure time needs the icon's space. */
const MIN_WIDTH_FOR_ICON = 390;

function NextDriveBubble({ drive }: { drive: Drive }): ReactElement {
  const styles = useStyles();
  const locale = useLocale();
  const { width } = useWindowDimensions();
  const sheet = useDisclosure();
  const { canTextArrival } = useDrivePermissions(drive);
  const isPending = useIsItemPending(drive.slot.id);
  const warning = isPending ? 'Pending' : drive.status !== 'confirmed' && formatDriveStatus(drive);
  const overdueText = drive.endAt < useNow() && 'Running late?';
  return (
    <View role="region" aria-label="Next drive" style={styles.bubble}>
      <Pressable
        aria-label={joinDetails(
          overdueText || formatLeaveBy(drive, locale),
          warning,
          formatDriveTitle(drive),
        )}
        accessibilityHint="Shows the riders, their parents and directions"
        onPress={sheet.open}
        style={styles.summary}
      >
        {width >= MIN_WIDTH_FOR_ICON && <Icon name="car" color="onInverseSurface" />}
        <Column flex={1} gap="none">
          <Text variant="bodyStrong" color="onInverseSurface" maxFontSizeMultiplier={1.4}>
            {overdueText || `Leave by ${formatTime(drive.slot.departAt, locale)}`}
            {!overdueText && isDepartureGuess(drive) && (
              <Text variant="caption" color="onInverseSurface" maxFontSizeMultiplier={1.4}>
                {' (a guess)'}
              </Text>
            )}
          </Text>
          <Text variant="caption" color="onInverseSurface" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {joinDetails(warning, drive.event.title, formatCount(drive.riders.length, 'rider'))}
          </Text>
        </Column>
      </Pressable>
      {canTextArrival && <ArrivalTextButton drive={drive} variant="inverse" />}
      <DriveContactsSheet drive={drive} sheet={sheet} />
    </View>
  );
}

/** Wraps a tab, and floats the user's next drive over its bottom edge. */
export function NextDriveLayout({ children }: PropsWithChildren): ReactElement {
  const isFocused = useIsFocused();
  const drive = findNextDrive(useRows(), useCurrentUser().id, useNow());
  return (
    <View style={useStyles().layout}>
      {children}
      {drive && isFocused && <NextDriveBubble drive={drive} />}
    </View>
  );
}
