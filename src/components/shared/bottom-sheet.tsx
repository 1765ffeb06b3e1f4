import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { BackHandler, Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHideScreensBehindSheet } from './bottom-sheet-provider';
import { useStyles } from './bottom-sheet.styles';
import { IconButton } from './icon-button';
import { PageHeading } from './page-heading';

const MAX_HEIGHT_RATIO = 0.88;

export interface BottomSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
}

function Backdrop({ style, ...backdropProps }: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      style={[style, useStyles().backdrop]}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessibilityLabel="Dismiss"
    />
  );
}

// The library's own background and handle announce themselves as sliders without a value.
function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

function Handle(): ReactElement {
  return <View style={useStyles().handle} />;
}

/**
 * As tall as its content, which scrolls when it must. It closes the keyboard, and hides while another screen
 * covers its own. Text inputs belong on a screen, not here.
 */
export function BottomSheet({
  isOpen,
  onClose,
  title,
  subtitle,
  children,
}: PropsWithChildren<BottomSheetProps>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  const isVisible = useIsFocused() && isOpen;
  useHideScreensBehindSheet(isVisible);

  useEffect(() => {
    if (isVisible) modalRef.current?.present();
    else if (isPresentedRef.current) modalRef.current?.dismiss();
    isPresentedRef.current = isVisible;
  }, [isVisible]);

  useEffect(() => {
    if (isVisible) Keyboard.dismiss();
  }, [isVisible]);

  useEffect(() => {
    if (!isVisible) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isVisible, onClose]);

  function handleDismiss(): void {
    if (isPresentedRef.current) onClose();
    isPresentedRef.current = false;
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      maxDynamicContentSize={windowHeight * MAX_HEIGHT_RATIO}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { marginBottom: insets.bottom }]}
        >
          <PageHeading
            title={title}
            subtitle={subtitle}
            action={<IconButton icon="close" label="Close" onPress={onClose} />}
          />
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
