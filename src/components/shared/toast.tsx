import type { ReactElement } from 'react';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { insertNoBreakSpaces } from '../../domain/line-breaks';
import { useFontScale } from '../../hooks/use-font-scale';
import { useTheme } from '../../theme';
import { Icon } from './icon';
import { Text } from './text';
import { useStyles } from './toast.styles';

/** At the default text size a toast fits between the header's buttons, so Back stays reachable. */
const HEADER_BUTTON_INSET = 68;
const MAX_REJECTION_MESSAGE_LENGTH = 30;

type ToastType = 'success' | 'error';

export function showToast(message: string, type: ToastType = 'success'): void {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

/** A long `message` would cover the rejection's banner, which shows it in full. */
export function showRejectionToast(message: string): void {
  showToast(message.length <= MAX_REJECTION_MESSAGE_LENGTH ? message : 'A change wasn’t saved', 'error');
}

function ToastMessage({ type, message }: { type: ToastType; message?: string }): ReactElement | null {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  if (!message) return null;
  const maxWidth = (width - 2 * HEADER_BUTTON_INSET) * fontScale;
  return (
    <View style={[styles.toast, styles[type], { maxWidth }]}>
      <Icon name={type === 'error' ? 'alert-circle' : 'checkmark-circle'} color="onAccent" />
      <Text variant="captionStrong" color="onAccent" style={styles.message}>
        {insertNoBreakSpaces(message)}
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
