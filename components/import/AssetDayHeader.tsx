import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import type { AssetDay } from '@/src/services/import/assetDays';
import { sizes, spacing } from '@/src/theme';
import { formatSessionDate } from '@/src/utils/formatDate';

interface AssetDayHeaderProps {
  day: AssetDay;
  selectedIds: ReadonlySet<string>;
  onSelect: (assetIds: string[], isSelected: boolean) => void;
}

export function AssetDayHeader({ day, selectedIds, onSelect }: AssetDayHeaderProps): ReactElement {
  const { t } = useTranslation('import');
  const title = day.sessionDate === null ? t('browse.noDate') : formatSessionDate(day.sessionDate);
  const selectableIds = day.assets.filter((asset) => !asset.isImported).map((asset) => asset.id);
  const isDaySelected = selectableIds.every((assetId) => selectedIds.has(assetId));
  const action = t(isDaySelected ? 'browse.deselectAll' : 'browse.selectAll');

  const trailing =
    selectableIds.length === 0 ? (
      <Text variant="caption" color="textMuted">
        {t('browse.allImported')}
      </Text>
    ) : (
      <TextButton
        label={action}
        aria-label={t('browse.dayAction', { action, day: title })}
        onPress={() => onSelect(selectableIds, !isDaySelected)}
      />
    );
  return <SectionHeader title={title} trailing={trailing} style={styles.header} />;
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: sizes.screenPadding, paddingVertical: spacing.xs },
});
