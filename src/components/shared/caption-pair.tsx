import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../../theme';
import { useStyles } from './caption-pair.styles';
import { Text } from './text';

interface CaptionPairProps {
  strongText?: string;
  strongColor?: ColorName;
  text?: string;
}

/** Two captions on one line. When they do not fit, `text` moves to the next line as a whole. */
export function CaptionPair({ strongText, strongColor, text }: CaptionPairProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.pair}>
      {strongText ? (
        <Text variant="captionStrong" color={strongColor} style={styles.caption}>
          {strongText}
        </Text>
      ) : null}
      <Text variant="caption" color="textSecondary" numberOfLines={2} style={styles.caption}>
        {text}
      </Text>
    </View>
  );
}
