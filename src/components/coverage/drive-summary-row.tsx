import type { ReactElement } from 'react';

import { formatDriveSchedule, formatDriveTitle, formatRiderNames } from '../../domain/drives/drive-text';
import type { Drive } from '../../domain/drives/drives';
import { joinDetails } from '../../domain/text';
import { useLocale } from '../../hooks/device/use-locale';
import { useNow } from '../../hooks/device/use-now';
import { DateTile, ListRow, Text } from '../shared';

export function DriveSummaryRow({ drive, onPress }: { drive: Drive; onPress?: () => void }): ReactElement {
  return (
    <ListRow
      leading={<DateTile date={drive.arriveAt} />}
      title={formatDriveTitle(drive)}
      subtitle={joinDetails(formatDriveSchedule(drive, useNow(), useLocale()), drive.event.locationText)}
      hasChevron={false}
      onPress={onPress}
    >
      <Text variant="caption" color="textSecondary" numberOfLines={2}>
        {formatRiderNames(drive)}
      </Text>
    </ListRow>
  );
}
