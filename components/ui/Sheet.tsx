import {
  BottomSheetModal,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import {
  useCallback,
  useContext,
  useEffect,
  useLayoutEffect,
  useRef,
  type ReactElement,
} from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { confirmDiscard } from '@/components/ui/confirmDiscard';
import { createStyles } from '@/components/ui/createStyles';
import { SheetBackdrop } from '@/components/ui/SheetBackdrop';
import { SheetContent, type SheetContentProps } from '@/components/ui/SheetContent';
import { useBackHandler } from '@/components/ui/useBackHandler';
import { motion, radii, spacing } from '@/src/theme';

const ANIMATION_CONFIG = { duration: motion.normalMs };
/** Only a vertical drag moves the sheet, which leaves horizontal swipes to its content. */
const DRAG_ACTIVATION_RANGE: [number, number] = [-10, 10];

export interface SheetProps extends SheetContentProps {
  isOpen: boolean;
  /** Disables the closing drag, and asks for confirmation before calling `onClose`. */
  hasUnsavedChanges?: boolean;
}

/**
 * A bottom sheet as tall as its content. Children mount on each opening and render in the portal
 * of `BottomSheetModalProvider`, so they see only the contexts above that provider.
 */
export function Sheet({ isOpen, ...sheetProps }: SheetProps): ReactElement | null {
  // One modal instance per opening: a reused one ignores `present()` while it is dismissing.
  return isOpen ? <OpenSheet {...sheetProps} /> : null;
}

function OpenSheet({
  hasUnsavedChanges = false,
  onClose,
  ...contentProps
}: Omit<SheetProps, 'isOpen'>): ReactElement {
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height - insets.top - spacing.sm;
  const navigation = useContext(NavigationContext);
  const modalRef = useRef<BottomSheetModal>(null);
  // Null after unmounting, because the portal's copy lives on until its exit animation ends.
  const latestPropsRef = useRef<Pick<SheetProps, 'hasUnsavedChanges' | 'onClose'>>(null);

  useLayoutEffect(() => {
    latestPropsRef.current = { hasUnsavedChanges, onClose };
    return () => {
      latestPropsRef.current = null;
    };
  }, [hasUnsavedChanges, onClose]);

  useLayoutEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    return () => {
      Keyboard.dismiss();
      modal?.dismiss();
    };
  }, []);

  const requestClose = useCallback(async () => {
    if (latestPropsRef.current?.hasUnsavedChanges && !(await confirmDiscard())) return;
    latestPropsRef.current?.onClose();
  }, []);
  const handleDismiss = useCallback(() => latestPropsRef.current?.onClose(), []);
  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <SheetBackdrop {...backdropProps} onPress={requestClose} />
    ),
    [requestClose],
  );

  useBackHandler(true, requestClose);
  // A tap on a notification or a toast can open another screen, which the sheet would cover.
  useEffect(
    () => (hasUnsavedChanges ? undefined : navigation?.addListener('blur', handleDismiss)),
    [handleDismiss, hasUnsavedChanges, navigation],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      // The library's defaults merge the whole sheet into one screen-reader element.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top}
      maxDynamicContentSize={maxHeight}
      animationConfigs={ANIMATION_CONFIG}
      activeOffsetY={DRAG_ACTIVATION_RANGE}
      enablePanDownToClose={!hasUnsavedChanges}
      keyboardBehavior="interactive"
      keyboardBlurBehavior="restore"
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      <SheetContent {...contentProps} onClose={requestClose} />
    </BottomSheetModal>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle(): ReactElement {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = createStyles(({ colors }) => ({
  background: {
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.card,
    boxShadow: `0 -1px 0 ${colors.border}`,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.inputBorder,
  },
}));
