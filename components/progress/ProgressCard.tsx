import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressChart } from '@/components/progress/ProgressChart';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footnote } from '@/components/ui/Footnote';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useUnits } from '@/src/hooks/useAccountProfile';
import { spacing } from '@/src/theme';
import type { ProgressMetric, ProgressSeries } from '@/src/types/progress';
import { formatPeriod } from '@/src/utils/loadChange';
import {
  PROGRESS_RANGES,
  selectChartPoints,
  summarizePoints,
  type ProgressRange,
  type ProgressSummary,
} from '@/src/utils/progressRange';
import { selectPrimaryMetric } from '@/src/utils/progressSeries';

const METRICS: ProgressMetric[] = ['oneRepMax', 'reps'];
const DATE_PATTERNS: Record<ProgressRange, string> = {
  quarter: 'd MMM',
  year: 'd MMM',
  all: 'MMM yyyy',
};

interface ProgressCardProps {
  series: ProgressSeries;
  onSelectClip: (clipId: string) => void;
}

interface HeadlineProps {
  summary: ProgressSummary;
  metric: ProgressMetric;
}

function Headline({ summary, metric }: HeadlineProps): ReactElement {
  const { t } = useTranslation('progress');
  const units = useUnits();
  const { bestValue, gain } = summary;
  const period = formatPeriod(summary.firstSessionDate, summary.bestSessionDate);

  function formatUnit(count: number): string {
    return metric === 'reps' ? t('chart.repUnit', { count }) : units;
  }

  return (
    <View accessible style={styles.headline}>
      <Text variant="display">{bestValue}</Text>
      <Text variant="bodyLarge" color="textMuted">
        {formatUnit(bestValue)}
      </Text>
      {gain > 0 && (
        <Text weight="semibold" color="success">
          {t('chart.gain', { gain, unit: formatUnit(gain), period })}
        </Text>
      )}
    </View>
  );
}

export function ProgressCard({ series, onSelectClip }: ProgressCardProps): ReactElement {
  const { t } = useTranslation('progress');
  const units = useUnits();
  const [range, setRange] = useState<ProgressRange>('year');
  const [chosenMetric, setChosenMetric] = useState<ProgressMetric | null>(null);
  const metrics = METRICS.filter((name) => series[name].length > 0);
  const metric = metrics.find((name) => name === chosenMetric) ?? selectPrimaryMetric(series);
  const points = selectChartPoints(series, { metric, range, units });
  const summary = summarizePoints(points);
  const title = t(`chart.titles.${metric}`);

  if (metrics.length === 0) {
    return (
      <Card>
        <EmptyState
          isCompact
          icon="trending-up"
          title={t('chart.noNumbersTitle')}
          message={t('chart.noNumbersMessage')}
        />
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <Text variant="caption" color="textMuted" style={styles.title}>
          {title}
        </Text>
        <View role="radiogroup" aria-label={t('chart.range')} style={styles.ranges}>
          {PROGRESS_RANGES.map((option) => (
            <TextButton
              key={option}
              role="radio"
              aria-checked={option === range}
              aria-label={t(`chart.rangeNames.${option}`)}
              label={t(`chart.ranges.${option}`)}
              color={option === range ? 'accent' : 'textMuted'}
              onPress={() => setRange(option)}
            />
          ))}
        </View>
      </View>
      {summary ? (
        <View>
          <Headline summary={summary} metric={metric} />
          <ProgressChart
            label={title}
            points={points}
            datePattern={DATE_PATTERNS[range]}
            onSelectClip={onSelectClip}
          />
        </View>
      ) : (
        <EmptyState
          isCompact
          icon="calendar"
          title={t('chart.noPointsTitle')}
          message={t('chart.noPointsMessage')}
        />
      )}
      {points.length === 1 && <Footnote icon="trending-up" text={t('chart.onePoint')} />}
      {metrics.length > 1 && (
        <SegmentedControl
          label={t('chart.metric')}
          options={metrics.map((value) => ({ value, label: t(`chart.metrics.${value}`) }))}
          value={metric}
          onChange={setChosenMetric}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingTop: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', marginBottom: -spacing.lg },
  title: { flex: 1 },
  ranges: { flexDirection: 'row', marginRight: -spacing.md },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
