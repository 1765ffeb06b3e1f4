import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFontScale } from '../../hooks/use-font-scale';
import { Icon, type IconName } from './icon';
import { useStyles } from './note.styles';
import { Text } from './text';

const ICON_SIZE = 16;

interface NoteProps {
  text: string;
  icon?: IconName;
  isCentered?: boolean;
}

/** Secondary text after a small icon. */
export function Note({ text, icon = 'information-circle-outline', isCentered }: NoteProps): ReactElement {
  const styles = useStyles();
  const fontScale = useFontScale();
  return (
    <View style={[styles.note, isCentered && styles.centered]}>
      <Icon name={icon} size={ICON_SIZE * fontScale} color="textSecondary" />
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}
