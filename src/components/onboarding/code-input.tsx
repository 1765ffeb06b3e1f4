import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { SIGN_IN_CODE_LENGTH } from '../../domain/account/sign-in';
import { Column, FieldError, Text } from '../shared';
import { useStyles } from './code-input.styles';

interface CodeInputProps {
  code: string;
  onChangeText: (text: string) => void;
  error: string | undefined;
}

/** Draws a box per digit under one invisible input, so that paste and autofill work. */
export function CodeInput({ code, onChangeText, error }: CodeInputProps): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="sm">
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                index === code.length && styles.activeBox,
                Boolean(error) && styles.invalidBox,
              ]}
            >
              <Text variant="title" maxFontSizeMultiplier={1.5}>
                {code[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label="Sign-in code"
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          value={code}
          onChangeText={onChangeText}
          style={styles.input}
        />
      </View>
      <FieldError message={error} />
    </Column>
  );
}
