import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { createStore, useStore } from 'zustand';

const visibleSheetCountStore = createStore(() => 0);

/** Hides the provider's children from screen readers while `isSheetVisible` is true. */
export function useHideScreensBehindSheet(isSheetVisible: boolean): void {
  useEffect(() => {
    if (!isSheetVisible) return;
    visibleSheetCountStore.setState((count) => count + 1);
    return () => visibleSheetCountStore.setState((count) => count - 1);
  }, [isSheetVisible]);
}

/** Renders each BottomSheet above `children`. Android has no modal view, so `children` must be hidden. */
export function BottomSheetProvider({ children }: PropsWithChildren): ReactElement {
  const isSheetVisible = useStore(visibleSheetCountStore, (count) => count > 0);
  return (
    <BottomSheetModalProvider>
      {/* A collapsable view would be created when it is hidden, which would reparent every native screen. */}
      <View collapsable={false} aria-hidden={isSheetVisible} style={{ flex: 1 }}>
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}
