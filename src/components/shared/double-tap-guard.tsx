import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 400;

/**
 * Covers its parent for DOUBLE_TAP_MS after it mounts and after its screen regains focus, so that the second
 * tap of a double tap cannot press a button that the first one revealed. It must be the last child.
 */
export function DoubleTapGuard(): ReactElement | null {
  const [isActive, setIsActive] = useState(true);
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_MS);
      return () => {
        clearTimeout(timer);
        setIsActive(true);
      };
    }, []),
  );
  // Without `collapsable={false}`, React Native drops a view that draws nothing.
  return isActive ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
