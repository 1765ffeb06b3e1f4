import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useFontScale } from '../../hooks/use-font-scale';
import type { ColorName } from '../../theme';
import { FlexItem } from './flex';
import { Icon } from './icon';
import { useStyles } from './list-row.styles';
import { Pressable } from './pressable';
import { Text } from './text';

/** The least width that `trailing`, or `action`, must leave the texts to stay beside them. */
const MIN_TEXT_WIDTHS = { trailing: 108, action: 84 };
const LEADING_WIDTH = 52;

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
  /** False for a row whose press acts at once and opens nothing. */
  hasChevron?: boolean;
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
  hasChevron = !trailing && !action,
  'aria-label': ariaLabel,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const flexBasis = (leading ? LEADING_WIDTH : 0) + MIN_TEXT_WIDTHS.action * useFontScale();
  const contentStyle = [styles.content, { flexBasis }];
  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <FlexItem minWidth={MIN_TEXT_WIDTHS.trailing}>
          <Text variant="bodyStrong" color={titleColor} isStruckThrough={isStruckThrough} numberOfLines={4}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
          {children}
        </FlexItem>
        {trailing}
      </View>
      {onPress && hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Pressable aria-label={ariaLabel} onPress={onPress} style={contentStyle}>
          {content}
        </Pressable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {action}
    </View>
  );
}
