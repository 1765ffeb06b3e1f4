import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Pressable } from './pressable';
import { useStyles } from './segmented-control.styles';
import { Text } from './text';

/** The least window width, at the standard text size, that fits four options in one row. */
const MIN_WIDTH_FOR_FOUR_OPTIONS = 300;

interface SegmentedControlProps<Value> {
  /** Read by screen readers. Wrap the control in a Field for a visible label. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const hasTwoColumns = options.length === 4 && width < MIN_WIDTH_FOR_FOUR_OPTIONS * fontScale;
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.touchTarget, hasTwoColumns && styles.halfWidth]}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text variant="captionStrong" color={isSelected ? 'textPrimary' : 'onPrimaryContainer'}>
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
