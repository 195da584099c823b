import { useNavigation } from '@react-navigation/native';
import { compact, uniq } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CollectionShareCard } from '@/components/sharing/CollectionShareCard';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { CollectionDetail } from '@/src/db/repositories/collectionSummaryRepository';
import { sizes, spacing } from '@/src/theme';
import { formatMonth } from '@/src/utils/formatDate';
import { formatDuration } from '@/src/utils/formatDuration';
import { joinDetails } from '@/src/utils/formatList';

export function CollectionHeader({ collection }: { collection: CollectionDetail }): ReactElement {
  const { t } = useTranslation(['collections', 'common']);
  const navigation = useNavigation();
  const { id: collectionId, clipIds, firstSessionDate, lastSessionDate } = collection;
  const hasClips = clipIds.length > 0;
  const [firstMonth, lastMonth] = uniq(
    compact([firstSessionDate, lastSessionDate]).map((date) => formatMonth(date)),
  );

  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text variant="label" color="accent" style={styles.kind}>
          {t(`kinds.${collection.kind}`)}
        </Text>
        <Text role="heading" variant="title">
          {collection.name}
        </Text>
        <Text variant="caption" color="textMuted">
          {joinDetails([
            t('common:clipCount', { count: clipIds.length }),
            hasClips && formatDuration(collection.durationSec),
            lastMonth ? t('monthRange', { firstMonth, lastMonth }) : firstMonth,
          ])}
        </Text>
      </View>
      <View style={styles.buttons}>
        <Button
          label={t('playAll')}
          icon="play"
          isDisabled={!hasClips}
          style={styles.button}
          onPress={() =>
            navigation.navigate('Player', { source: { kind: 'collection', collectionId } })
          }
        />
        <Button
          label={t('addClips')}
          icon="add"
          variant="secondary"
          style={styles.button}
          onPress={() => navigation.navigate('CollectionClipPicker', { target: collection })}
        />
      </View>
      <CollectionShareCard collection={collection} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: sizes.screenPadding, paddingBottom: spacing.md },
  titles: { gap: spacing.xs, paddingBottom: spacing.xs },
  kind: { textTransform: 'uppercase' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
