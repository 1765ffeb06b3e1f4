import type { ReactElement } from 'react';
import { View } from 'react-native';

import { KID_COLORS } from '../../theme';
import { useStyles } from './color-field.styles';
import { Field } from './field';
import { Icon } from './icon';
import { Pressable } from './pressable';

interface ColorFieldProps {
  /** A hex color, in either case. */
  value: string;
  onChange: (value: string) => void;
}

export function ColorField({ value, onChange }: ColorFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <Field label="Color">
      <View role="radiogroup" aria-label="Color" style={styles.grid}>
        {KID_COLORS.map((color) => {
          const isSelected = color.hex === value.toUpperCase();
          return (
            <Pressable
              key={color.hex}
              role="radio"
              aria-label={color.name}
              aria-checked={isSelected}
              onPress={() => onChange(color.hex)}
              style={styles.cell}
            >
              <View style={[styles.ring, isSelected && { borderColor: color.hex }]}>
                <View style={[styles.swatch, { backgroundColor: color.hex }]}>
                  {isSelected && <Icon name="checkmark" color="onAccent" />}
                </View>
              </View>
            </Pressable>
          );
        })}
      </View>
    </Field>
  );
}
