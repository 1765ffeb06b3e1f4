import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useStyles } from './count-badge.styles';
import { Text } from './text';

const MAX_COUNT = 9;

/** Overlaps the top right corner of its parent, whose label should include `count`. */
export function CountBadge({ count }: { count: number }): ReactElement | null {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={styles.badge}>
      <Text variant="label" color="onAccent" allowFontScaling={false}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}
