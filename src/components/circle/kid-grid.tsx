import type { ReactElement } from 'react';
import { View } from 'react-native';

import { canEditKid } from '../../domain/permissions';
import { useCurrentUser } from '../../hooks/data/use-current-user';
import { useIsItemPending } from '../../hooks/data/use-pending-mutations';
import { useDisclosure } from '../../hooks/use-disclosure';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import type { Kid } from '../../services/api/types';
import { Avatar, Pressable, Text } from '../shared';
import { useStyles } from './kid-grid.styles';
import { KidSheet } from './kid-sheet';

/** Opens the editor for the kid's guardians, and a read-only sheet for everyone else. */
function KidTile({ kid }: { kid: Kid }): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const canEdit = canEditKid(kid, useCurrentUser().id);
  const sheet = useDisclosure();
  const isPending = useIsItemPending(kid.id);
  return (
    <View style={styles.cell}>
      <Pressable
        aria-label={canEdit ? `Edit ${kid.name}` : `About ${kid.name}`}
        onPress={canEdit ? () => navigation.navigate('KidEditor', { kidId: kid.id }) : sheet.open}
        style={styles.tile}
      >
        <Avatar name={kid.name} color={kid.color} size="large" />
        <Text variant="captionStrong" numberOfLines={1} style={styles.name}>
          {kid.name}
        </Text>
        {isPending && (
          <Text variant="label" color="warning">
            Pending
          </Text>
        )}
      </Pressable>
      <KidSheet kid={kid} isOpen={sheet.isOpen} onClose={sheet.close} />
    </View>
  );
}

export function KidGrid({ kids }: { kids: Kid[] }): ReactElement {
  return (
    <View style={useStyles().grid}>
      {kids.map((kid) => (
        <KidTile key={kid.id} kid={kid} />
      ))}
    </View>
  );
}
