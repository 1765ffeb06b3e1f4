import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatInviteCode } from '../../domain/circles/invites';
import { useInviteActions } from '../../hooks/circles/use-invite-actions';
import type { Circle } from '../../services/api/types';
import { Card, IconButton, ItemPendingPill, ListRow, Row, Text } from '../shared';
import { useStyles } from './invite-card.styles';

export function InviteCard({ circle }: { circle: Circle }): ReactElement {
  const styles = useStyles();
  const { copyCode, shareInvitation } = useInviteActions(circle);
  const hasCode = circle.inviteCode !== '';
  return (
    <Card>
      <ListRow
        title="Invite your circle"
        subtitle={
          hasCode
            ? `Friends join ${circle.name} with this code.`
            : `The code appears once ${circle.name} syncs.`
        }
        trailing={<ItemPendingPill itemId={circle.id} />}
      />
      {hasCode && (
        <Row gap="sm" justify="center" canWrap>
          <View style={styles.codeBox}>
            <Text variant="heading" color="onPrimaryContainer" selectable style={styles.code}>
              {formatInviteCode(circle.inviteCode)}
            </Text>
          </View>
          <Row gap="sm">
            <IconButton icon="copy-outline" label="Copy invite code" onPress={copyCode} />
            <IconButton icon="share-outline" label="Share invitation" onPress={shareInvitation} />
          </Row>
        </Row>
      )}
    </Card>
  );
}
