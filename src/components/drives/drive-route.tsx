import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatTime } from '../../domain/dates';
import type { Drive } from '../../domain/drives/drives';
import { useLocale } from '../../hooks/device/use-locale';
import { Column, FlexItem, Icon, Row, StatusPill, Text } from '../shared';
import { useStyles } from './drive-route.styles';

function DriveTime({ drive }: { drive: Drive }): ReactElement {
  const isOpen = drive.status === 'open';
  const time = formatTime(isOpen ? drive.arriveAt : drive.slot.departAt, useLocale());
  const departureCaption = drive.isMine ? 'Leave by' : 'Driver leaves';
  const caption = isOpen ? 'Be there' : departureCaption;
  return (
    <Column accessible role="group" aria-label={`${caption} ${time}`} align="center" gap="none">
      <StatusPill size="large" label={time} tone={drive.status === 'confirmed' ? 'primary' : 'warning'} />
      <Text variant="caption" color="textSecondary">
        {caption}
      </Text>
    </Column>
  );
}

/** The origin and the destination, joined by a line, beside the time that matters for the drive. */
export function DriveRoute({ drive }: { drive: Drive }): ReactElement {
  const styles = useStyles();
  const venue = drive.event.locationText || drive.event.title;
  const [origin, destination] = drive.slot.direction === 'to' ? ['Home', venue] : [venue, 'Home'];
  return (
    <Row canWrap>
      <FlexItem minWidth={120}>
        <Row gap="sm">
          <View style={styles.originDot} />
          <Text variant="bodyStrong" numberOfLines={2} style={styles.stopName}>
            {origin}
          </Text>
        </Row>
        <View style={styles.line} />
        <Row gap="sm">
          <Icon name="location" size={16} />
          <Text variant="bodyStrong" numberOfLines={2} style={styles.stopName}>
            {destination}
          </Text>
        </Row>
      </FlexItem>
      <DriveTime drive={drive} />
    </Row>
  );
}
