import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type HostInstance } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/components/ui/createStyles';
import { IconButton } from '@/components/ui/IconButton';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SheetInputContext } from '@/components/ui/SheetInputContext';
import { useLayoutHeight } from '@/components/ui/useLayoutHeight';
import { sizes, spacing } from '@/src/theme';

/** Space below the focused input for its error message. */
const INPUT_CLEARANCE = 32;

export interface SheetContentProps {
  /** Also the accessible name of the dialog. */
  title: string;
  subtitle?: string;
  /** Omits the title row, for content that has its own heading and dismiss button. */
  isHeaderHidden?: boolean;
  /** Buttons pinned below the scrolling content, and above the keyboard. */
  footer?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/**
 * The library sizes a sheet to its scroll content. The header and the footer therefore overlay
 * the scroll view, whose padding reserves their heights.
 */
export function SheetContent({
  title,
  subtitle,
  isHeaderHidden = false,
  footer,
  onClose,
  children,
}: SheetContentProps): ReactElement {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const [viewportHeight, handleViewportLayout] = useLayoutHeight();
  const [headerHeight, handleHeaderLayout] = useLayoutHeight();
  const [footerHeight, handleFooterLayout] = useLayoutHeight();
  const [focusedInput, setFocusedInput] = useState<HostInstance | null>(null);

  // The keyboard shrinks the viewport of a tall sheet, which can hide the focused input.
  useEffect(() => {
    if (!focusedInput || !contentRef.current) return;
    focusedInput.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const overflow = top + height + INPUT_CLEARANCE + footerHeight - viewportHeight;
      scrollViewRef.current?.scrollTo({ y: Math.max(0, overflow) });
    });
  }, [focusedInput, footerHeight, viewportHeight]);

  return (
    <SheetInputContext value={setFocusedInput}>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        onLayout={handleViewportLayout}
        style={styles.viewport}
      >
        <View onLayout={handleHeaderLayout} style={[styles.overlay, styles.header]}>
          {!isHeaderHidden && (
            <SectionHeader
              title={title}
              subtitle={subtitle}
              style={subtitle ? styles.subtitledHeader : null}
              trailing={
                <IconButton
                  icon="close"
                  iconSize={24}
                  color="textMuted"
                  label={t('close')}
                  onPress={onClose}
                  edge="trailing"
                />
              }
            />
          )}
        </View>
        <BottomSheetScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
          <View
            ref={contentRef}
            collapsable={false}
            style={[
              styles.content,
              { paddingTop: headerHeight, paddingBottom: footerHeight + spacing.md },
            ]}
          >
            {children}
          </View>
        </BottomSheetScrollView>
        <View
          onLayout={handleFooterLayout}
          style={[
            styles.overlay,
            styles.footer,
            { paddingBottom: Math.max(insets.bottom + spacing.sm, spacing.lg) },
          ]}
        >
          {footer}
        </View>
      </View>
    </SheetInputContext>
  );
}

const useStyles = createStyles(({ colors }) => ({
  viewport: { flex: 1 },
  overlay: {
    position: 'absolute',
    right: 0,
    left: 0,
    zIndex: 1,
    paddingHorizontal: sizes.screenPadding,
    backgroundColor: colors.card,
  },
  header: { top: 0, paddingBottom: spacing.sm },

  subtitledHeader: { marginBottom: spacing.sm },
  content: { gap: spacing.lg, paddingHorizontal: sizes.screenPadding },
  footer: { bottom: 0, gap: spacing.sm, paddingTop: spacing.sm },
}));
