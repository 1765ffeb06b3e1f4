import { useState, type ReactElement, type Ref } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';

import { useFontScale } from '../../hooks/use-font-scale';
import { MAX_FONT_SCALE, useTheme } from '../../theme';
import { Field, type FieldProps } from './field';
import { Icon, type IconName } from './icon';
import { useStyles } from './text-field.styles';

const MULTILINE_MIN_HEIGHT = 96;

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  icon?: IconName;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  icon,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const multilineStyle = [styles.multiline, { minHeight: MULTILINE_MIN_HEIGHT * useFontScale() }];
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <View style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && <Icon name={icon} size={18} />}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.placeholder}
          // Android draws the selection opaque behind the text, and takes the cursor's color separately.
          selectionColor={Platform.OS === 'android' ? colors.border : colors.primary}
          cursorColor={colors.primary}
          selectionHandleColor={colors.primary}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && multilineStyle]}
          {...inputProps}
        />
      </View>
    </Field>
  );
}
