import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useFontScale } from '../../hooks/use-font-scale';
import { Column, Row } from './flex';
import { Icon } from './icon';
import { Text } from './text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  const fontScale = useFontScale();

  // On a phone, the alert role alone announces nothing.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Row gap="xs" align="flex-start">
      <Icon name="alert-circle" size={16 * fontScale} color="danger" />
      <Column flex={1}>
        <Text role="alert" variant="caption" color="danger">
          {message}
        </Text>
      </Column>
    </Row>
  );
}

/** A label above any control, and its hint or error below. */
export function Field({ label, hint, error, children }: PropsWithChildren<FieldProps>): ReactElement {
  return (
    <Column gap="xs">
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}
