import { useRecyclingState } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatRelativeDay, formatTime } from '../../domain/dates';
import { joinDetails } from '../../domain/text';
import { useLocale } from '../../hooks/device/use-locale';
import { openNotificationTarget } from '../../navigation/notification-taps';
import type { Notification } from '../../services/api/types';
import { Button, Column, IconTile, Pressable, Row, Text } from '../shared';
import { KIND_APPEARANCES } from './notification-kinds';
import { useStyles } from './notification-row.styles';

const MAX_FULL_BODY_LENGTH = 200;
const COLLAPSED_LINE_COUNT = 3;

interface NotificationRowProps {
  notification: Notification;
  isNew: boolean;
  now: Date;
}

export function NotificationRow({ notification, isNew, now }: NotificationRowProps): ReactElement {
  const styles = useStyles();
  const locale = useLocale();
  const { kind, title, body, sendAt } = notification;
  const { icon, tone } = KIND_APPEARANCES[kind];
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [notification.id]);
  const isCollapsed = body.length > MAX_FULL_BODY_LENGTH && !isExpanded;
  return (
    <>
      <Pressable onPress={() => openNotificationTarget(notification)}>
        <Row align="flex-start">
          <IconTile icon={icon} tone={tone} />
          <Column flex={1} gap="xs">
            <Row gap="xs" justify="space-between" canWrap>
              <Text variant="label" color="textSecondary">
                {joinDetails(formatRelativeDay(sendAt, now), formatTime(sendAt, locale))}
              </Text>
              {isNew && (
                <Row gap="xs">
                  <View style={styles.newDot} />
                  <Text variant="label" color="primary">
                    New
                  </Text>
                </Row>
              )}
            </Row>
            <Text variant="bodyStrong">{title}</Text>
            <Text
              variant="caption"
              color="textSecondary"
              numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}
            >
              {body}
            </Text>
          </Column>
        </Row>
      </Pressable>
      {isCollapsed && (
        <Button
          label="Show all"
          aria-label={`Show all: ${title}`}
          icon="chevron-down"
          variant="text"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
