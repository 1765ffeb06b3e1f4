import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './icon';
import { useStyles } from './note.styles';
import { Text } from './text';

interface NoteProps {
  text: string;
  icon?: IconName;
  isCentered?: boolean;
}

/** Secondary text after a small icon. */
export function Note({ text, icon = 'information-circle-outline', isCentered }: NoteProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.note, isCentered && styles.centered]}>
      <Icon name={icon} size={16} color="textSecondary" />
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}
