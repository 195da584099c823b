import type { ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Scrim } from '@/components/ui/Scrim';
import { Text } from '@/components/ui/Text';
import { radii, shadows, spacing, type ToneName } from '@/src/theme';

interface DialogProps {
  isOpen: boolean;
  title: string;
  message?: string;
  icon?: IconName;
  tone?: ToneName;
  /** Called for a press outside the dialog and for Android's back button. */
  onClose?: () => void;
  children: ReactNode;
}

/** iOS presents one modal at a time; `requestConfirmation` queues its dialogs for that reason. */
export function Dialog({
  isOpen,
  title,
  message,
  icon,
  tone,
  onClose,
  children,
}: DialogProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      aria-label={title}
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <Scrim onPress={onClose} />
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <View
          style={[
            styles.container,
            styles.centered,
            { marginTop: insets.top, marginBottom: insets.bottom },
          ]}
        >
          <Card hasPadding={false} onAccessibilityEscape={onClose} style={styles.card}>
            <ScrollView
              bounces={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {icon && <IconTile icon={icon} tone={tone} size={60} shape="circle" />}
              <Text role="heading" variant="section" align="center">
                {title}
              </Text>
              {message ? (
                <Text color="textMuted" align="center">
                  {message}
                </Text>
              ) : null}
              <View style={styles.actions}>{children}</View>
            </ScrollView>
          </Card>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, pointerEvents: 'box-none' },
  centered: { alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 360,
    borderRadius: radii.xl,
    boxShadow: shadows.floating,
  },
  content: {
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.xl,
    paddingBottom: spacing.lg,
  },
  actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.sm },
});
