import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../../theme';
import { Icon } from './icon';
import { useStyles } from './list-row.styles';
import { Pressable } from './pressable';
import { Text } from './text';

interface ListRowProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  isStruckThrough?: boolean;
  leading?: ReactNode;
  /** Non-interactive content at the end of the row. It replaces the chevron. */
  trailing?: ReactNode;
  /** A control, rendered beside the pressable area so that buttons never nest. */
  action?: ReactNode;
  /** Non-interactive content under the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  'aria-label'?: string;
}

/** Has no padding of its own: put it in a Card, a RowGroup or a GroupedRow. */
export function ListRow({
  title,
  subtitle,
  titleColor,
  isStruckThrough,
  leading,
  trailing,
  action,
  children,
  onPress,
  'aria-label': ariaLabel,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <View style={styles.texts}>
          <Text variant="bodyStrong" color={titleColor} isStruckThrough={isStruckThrough} numberOfLines={3}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
          {children}
        </View>
        {trailing}
      </View>
      {onPress && !trailing && !action && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Pressable aria-label={ariaLabel} onPress={onPress} style={styles.content}>
          {content}
        </Pressable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action}
    </View>
  );
}
