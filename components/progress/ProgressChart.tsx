import { format, parseISO } from 'date-fns';
import { clamp } from 'es-toolkit';
import { useRef, useState, type ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type AccessibilityActionEvent,
  type GestureResponderEvent,
} from 'react-native';
import { LineChart, type LineChartDotRenderProps } from 'react-native-chart-kit/v2';
import { Circle } from 'react-native-svg';

import { useTheme } from '@/components/ui/ThemeProvider';
import { fonts } from '@/src/theme';
import type { ProgressPoint } from '@/src/types/progress';
import { formatSessionDate } from '@/src/utils/formatDate';

const CHART_HEIGHT = 190;
/** With more points than this, the dots would hide the line, so only PRs keep theirs. */
const MAX_DOT_COUNT = 30;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }, { name: 'activate' }];

interface ProgressChartProps {
  label: string;
  /** Oldest first, with values in the displayed unit. */
  points: ProgressPoint[];
  /** A date-fns pattern for the x-axis. */
  datePattern: string;
  onSelectClip: (clipId: string) => void;
}

/** A tap opens the nearest point's clip. A screen reader steps through the points instead. */
export function ProgressChart({
  label,
  points,
  datePattern,
  onSelectClip,
}: ProgressChartProps): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const [requestedIndex, setRequestedIndex] = useState(Infinity);
  const pointOffsetsRef = useRef<number[]>([]);
  const pressedIndexRef = useRef(0);
  const focusedIndex = clamp(requestedIndex, 0, points.length - 1);
  const focusedPoint = points[focusedIndex];

  function selectPoint(index: number): void {
    const point = points[index];
    if (point) onSelectClip(point.clipId);
  }

  function handlePressIn({ nativeEvent }: GestureResponderEvent): void {
    const distances = points.map((_, index) =>
      Math.abs((pointOffsetsRef.current[index] ?? Infinity) - nativeEvent.locationX),
    );
    pressedIndexRef.current = distances.indexOf(Math.min(...distances));
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'activate') selectPoint(focusedIndex);
    else setRequestedIndex(focusedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1));
  }

  function renderDot({ x, y, dataIndex }: LineChartDotRenderProps): ReactElement | null {
    pointOffsetsRef.current[dataIndex] = x;
    const isPR = points[dataIndex]?.isPR;
    if (!isPR && points.length > MAX_DOT_COUNT) return null;
    const fill = isPR ? colors.gold : colors.accent;
    return (
      <Circle cx={x} cy={y} r={isPR ? 5 : 4} fill={fill} stroke={colors.card} strokeWidth={1.5} />
    );
  }

  return (
    // The chart's own selection fires at touch-down, so a scroll would open a clip.
    <Pressable
      // iOS gives role="slider" no adjustable trait.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={points.length - 1}
      aria-valuenow={focusedIndex}
      aria-valuetext={
        focusedPoint &&
        `${Math.round(focusedPoint.value)}, ${formatSessionDate(focusedPoint.sessionDate)}`
      }
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      onPressIn={handlePressIn}
      onPress={() => selectPoint(pressedIndexRef.current)}
      style={styles.chart}
    >
      {width > 0 && (
        <View style={styles.plot}>
          <LineChart
            data={points.map(({ sessionDate, value }) => ({ date: parseISO(sessionDate), value }))}
            xKey="date"
            series={[{ yKey: 'value', color: colors.accent, strokeWidth: 2.5 }]}
            width={width}
            height={CHART_HEIGHT}
            area
            areaFill={{ fromOpacity: 0.35, toOpacity: 0 }}
            yDomain={{ includeZero: false, nice: true }}
            decimation={false}
            showHorizontalGridLines
            labelStrategy="skip"
            labelMinGap={24}
            formatXLabel={(date) => format(date, datePattern)}
            formatYLabel={(value) => (Number.isInteger(value) ? String(value) : '')}
            renderDot={renderDot}
            activeDot={false}

            theme={{
              background: colors.transparent,
              plotBackground: colors.transparent,
              grid: colors.border,
              mutedText: colors.textMuted,
              typography: { fontFamily: fonts.regular, axisLabelSize: 11 },
            }}
          />
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, marginHorizontal: -10, marginBottom: -10 },
  plot: { pointerEvents: 'none' },
});
