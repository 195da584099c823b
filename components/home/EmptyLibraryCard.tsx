import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useVideoImport } from '@/src/hooks/import/useVideoImport';
import { sizes, spacing } from '@/src/theme';

/** Replaces the recent sessions while the library has no clips. */
export function EmptyLibraryCard({ isRestoring }: { isRestoring: boolean }): ReactElement {
  const { t } = useTranslation(['feed', 'library']);
  const { importFromPicker } = useVideoImport();

  if (isRestoring) {
    return (
      <Banner
        icon="cloud-download"
        title={t('library:restoring.title')}
        message={t('library:restoring.message')}
        style={styles.card}
      />
    );
  }

  return (
    <Card hasPadding={false} style={styles.card}>
      <ListRow icon="videocam" title={t('home.empty.title')} subtitle={t('home.empty.message')} />
      <Button
        label={t('home.empty.import')}
        icon="add"
        size="medium"
        onPress={() => importFromPicker()}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: sizes.screenPadding, marginTop: spacing.sm },
  button: { margin: spacing.lg, marginTop: 0 },
});
