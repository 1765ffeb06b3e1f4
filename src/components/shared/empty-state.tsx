import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ButtonRow } from './button-row';
import { EmptyStateArtwork } from './empty-state-artwork';
import { useStyles } from './empty-state.styles';
import { Column } from './flex';
import type { IconName } from './icon';
import { Text } from './text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: 'primary' | 'warning' | 'danger';
  /** The buttons that add what is missing. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'primary',
  children,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <EmptyStateArtwork icon={icon} color={tone} />
      <Column gap="xs" style={styles.texts}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      {children && <ButtonRow>{children}</ButtonRow>}
    </View>
  );
}
