import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { Text } from '../ui';
import { MonthBar } from './MonthBar';

const MONTHS_PER_YEAR = 12;
const NAMED_COLUMN_WIDTH = 35;
const INITIAL_COLUMN_WIDTH = 21;
// A count of three digits is wider than INITIAL_COLUMN_WIDTH.
const MAX_COUNT_WITH_INITIALS = 99;

/**
 * Draws `countField` of each of `months`. Up to a year uses initials where the names do not fit.
 * A chart that is wider than its card scrolls and starts at its latest month.
 */
export function MonthChart({ months, countField, color }) {
  const { t } = useTranslation();
  const { formatWithPattern } = useDateFormatter();
  const { fontScale } = useWindowDimensions();
  const scrollViewRef = useRef(null);
  const [viewportWidth, setViewportWidth] = useState(Infinity);
  const bars = months.map(entry => ({
    month: entry.month,
    count: entry[countField],
  }));
  const maxCount = Math.max(1, ...bars.map(bar => bar.count));
  const getChartWidth = columnWidth => bars.length * columnWidth * fontScale;
  const isLongRange = bars.length > MONTHS_PER_YEAR;
  const hasInitials =
    !isLongRange &&
    maxCount <= MAX_COUNT_WITH_INITIALS &&
    getChartWidth(NAMED_COLUMN_WIDTH) > viewportWidth;
  const minWidth = getChartWidth(
    hasInitials ? INITIAL_COLUMN_WIDTH : NAMED_COLUMN_WIDTH,
  );
  const description = bars
    .map(
      ({ month, count }) =>
        `${formatWithPattern(month, 'statistics.monthYearPattern')}: ${count}`,
    )
    .join(', ');

  function renderBar({ month, count }) {
    const monthName = formatWithPattern(month, 'statistics.monthPattern');
    return (
      <MonthBar
        key={month}
        count={count}
        maxCount={maxCount}
        color={color}
        label={hasInitials ? monthName[0] : monthName}
        year={isLongRange && month.slice(0, 4)}
      />
    );
  }

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        contentContainerStyle={styles.scrollContent}
        onLayout={event => setViewportWidth(event.nativeEvent.layout.width)}
        onContentSizeChange={() =>
          scrollViewRef.current.scrollToEnd({ animated: false })
        }
      >
        <View
          accessible
          role="img"
          aria-label={description}
          style={[styles.bars, { minWidth }]}
        >
          {bars.map(renderBar)}
        </View>
      </ScrollView>
      {minWidth > viewportWidth && (
        <Text variant="caption" color="secondaryText">
          {t('statistics.scrollHint')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  bars: { flexGrow: 1, flexDirection: 'row', alignItems: 'flex-end' },
});
