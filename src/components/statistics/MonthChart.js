import { useRef } from 'react';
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

const MAX_NAMED_MONTHS = 6;
const MAX_UNSCROLLED_MONTHS = 12;
const NAMED_COLUMN_WIDTH = 38;
const INITIAL_COLUMN_WIDTH = 21;

/**
 * Draws `countField` of each of `months`. Up to a year fits the card, with initials for more than
 * six months. A longer range scrolls and starts at its latest month.
 */
export function MonthChart({ months, countField, color }) {
  const { t } = useTranslation();
  const { formatWithPattern } = useDateFormatter();
  const { fontScale } = useWindowDimensions();
  const scrollViewRef = useRef(null);
  const bars = months.map(entry => ({
    month: entry.month,
    count: entry[countField],
  }));
  const maxCount = Math.max(1, ...bars.map(bar => bar.count));
  const isLongRange = bars.length > MAX_UNSCROLLED_MONTHS;
  const hasInitials = bars.length > MAX_NAMED_MONTHS && !isLongRange;
  const columnWidth = hasInitials ? INITIAL_COLUMN_WIDTH : NAMED_COLUMN_WIDTH;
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
        onContentSizeChange={() =>
          scrollViewRef.current.scrollToEnd({ animated: false })
        }
      >
        <View
          accessible
          role="img"
          aria-label={description}
          style={[
            styles.bars,
            { minWidth: bars.length * columnWidth * fontScale },
          ]}
        >
          {bars.map(renderBar)}
        </View>
      </ScrollView>
      {isLongRange && (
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
