import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useStyles } from './checkbox.styles';
import { FlexItem, Row } from './flex';
import { Icon } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';

const MIN_TEXT_WIDTH = 100;

interface CheckboxProps {
  label: string;
  subtitle?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  isStruckThrough?: boolean;
  /** Non-interactive content at the end of the row. */
  trailing?: ReactNode;
}

/** A box and its label. The whole row is the touch target. */
export function Checkbox({
  label,
  subtitle,
  isChecked,
  onChange,
  isStruckThrough,
  trailing,
}: CheckboxProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      accessibilityHint={subtitle}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <View style={[styles.box, isChecked && styles.checkedBox]}>
        {isChecked && <Icon name="checkmark" size={18} color="onPrimary" />}
      </View>
      <Row flex={1} gap="xs" canWrap>
        <FlexItem minWidth={MIN_TEXT_WIDTH}>
          <Text color={isStruckThrough ? 'textSecondary' : 'textPrimary'} isStruckThrough={isStruckThrough}>
            {label}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
        </FlexItem>
        {trailing}
      </Row>
    </Pressable>
  );
}
