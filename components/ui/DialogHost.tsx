import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { TextField } from '@/components/ui/TextField';
import {
  dialogStore,
  resolveConfirmation,
  type ConfirmationRequest,
} from '@/src/store/dialogStore';
import { spacing } from '@/src/theme';

/** Shows the dialogs of `requestConfirmation`. Mounted once, at the root. */
export function DialogHost(): ReactElement | null {
  const request = useStore(dialogStore, (state) => state.requests[0]);
  if (!request) return null;
  return (
    <Dialog
      isOpen
      title={request.title}
      message={request.message}
      icon={request.icon}
      tone={request.isDestructive ? 'danger' : 'accent'}
      onClose={() => resolveConfirmation(request, false)}
    >
      <ConfirmationControls key={request.id} request={request} />
    </Dialog>
  );
}

function ConfirmationControls({ request }: { request: ConfirmationRequest }): ReactElement {
  const { t } = useTranslation('common');
  const [typedText, setTypedText] = useState('');
  const { requiredText = '' } = request;
  return (
    <>
      {requiredText !== '' && (
        <TextField
          label={t('field.typeToConfirm', { text: requiredText })}
          value={typedText}
          autoCapitalize="characters"
          autoCorrect={false}
          onChangeText={setTypedText}
          style={styles.field}
        />
      )}
      <Button
        label={request.confirmLabel}
        variant={request.isDestructive ? 'danger' : 'primary'}
        size="medium"
        isDisabled={typedText.trim().toUpperCase() !== requiredText.toUpperCase()}
        onPress={() => resolveConfirmation(request, true)}
      />
      <Button
        label={request.cancelLabel ?? t('cancel')}
        variant="ghost"
        size="medium"
        onPress={() => resolveConfirmation(request, false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { marginBottom: spacing.sm },
});
