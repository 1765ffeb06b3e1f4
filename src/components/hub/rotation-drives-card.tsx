import type { ReactElement } from 'react';

import { formatDriveSchedule } from '../../domain/drives/drive-text';
import type { HubActionOf } from '../../domain/hub/action-types';
import { getSourceTitle } from '../../domain/rotations/rotations';
import { useRows } from '../../hooks/data/use-rows';
import { useLocale } from '../../hooks/device/use-locale';
import { useToday } from '../../hooks/device/use-today';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { ConfirmDrivesButton } from '../rotations/confirm-drives-button';
import { Button, ButtonRow, Card, IconTile, ListRow, Text } from '../shared';

export function RotationDrivesCard({ action }: { action: HubActionOf<'rotationDrives'> }): ReactElement {
  const navigation = useAppNavigation();
  const { target, firstDrive, driveCount } = action;
  return (
    <Card variant="warning">
      <ListRow
        leading={<IconTile icon="repeat" tone="warning" />}
        title={getSourceTitle(useRows(), firstDrive.event)}
        subtitle={`Starts ${formatDriveSchedule(firstDrive, useToday(), useLocale())}`}
      >
        <Text variant="captionStrong" color="warning">
          {firstDrive.isMine ? 'Do your turns work for you?' : `Did ${firstDrive.driverName} say yes?`}
        </Text>
      </ListRow>
      <ButtonRow>
        <ConfirmDrivesButton target={target} driveCount={driveCount} />
        <Button
          label="See dates"
          variant="outline"
          onPress={() => navigation.navigate('RotationDrives', target)}
        />
      </ButtonRow>
    </Card>
  );
}
