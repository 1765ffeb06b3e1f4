import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Pressable } from './pressable';
import { useStyles } from './section-header.styles';
import { Text } from './text';

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress: () => void; 'aria-label'?: string };
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {action && (
        <Pressable aria-label={action['aria-label']} onPress={action.onPress} style={styles.action}>
          <Text variant="captionStrong" color="primary">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
