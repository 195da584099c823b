import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconTile } from '@/components/ui/IconTile';
import { spacing } from '@/src/theme';
import { MAX_DISPLAY_NAME_LENGTH, type ProfileValues } from '@/src/utils/accountSchemas';

const AVATAR_SIZE = 80;

interface DisplayNameFieldProps {
  control: Control<ProfileValues>;
  autoFocus?: boolean;
  onSubmitEditing?: () => void;
}

/** The name input, below a preview of the avatar that friends see. */
export function DisplayNameField({ control, ...inputProps }: DisplayNameFieldProps): ReactElement {
  const { t } = useTranslation('auth');
  const displayName = useWatch({ control, name: 'displayName' }).trim();
  return (
    <View style={styles.field}>
      <View style={styles.avatar}>
        {displayName ? (
          <Avatar name={displayName} size={AVATAR_SIZE} tone="accent" />
        ) : (
          <IconTile icon="person" shape="circle" size={AVATAR_SIZE} />
        )}
      </View>
      <FormTextField
        {...inputProps}
        control={control}
        name="displayName"
        label={t('profile.displayName')}
        characterLimit={MAX_DISPLAY_NAME_LENGTH}
        autoComplete="given-name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md },
  avatar: { alignItems: 'center', marginTop: spacing.sm },
});
