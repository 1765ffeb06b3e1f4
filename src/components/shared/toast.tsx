import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { useTheme } from '../../theme';
import { Icon } from './icon';
import { Text } from './text';
import { useStyles } from './toast.styles';

type ToastType = 'success' | 'error';

export function showToast(message: string, type: ToastType = 'success'): void {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastMessage({ type, message }: { type: ToastType; message?: string }): ReactElement | null {
  const styles = useStyles();
  if (!message) return null;
  return (
    <View style={[styles.toast, styles[type]]}>
      <Icon name={type === 'error' ? 'alert-circle' : 'checkmark-circle'} color="onAccent" />
      <Text variant="captionStrong" color="onAccent" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => <ToastMessage type="success" message={text1} />,
  error: ({ text1 }) => <ToastMessage type="error" message={text1} />,
};

export function ToastHost(): ReactElement {
  const { spacing } = useTheme();
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + spacing.sm} />;
}
