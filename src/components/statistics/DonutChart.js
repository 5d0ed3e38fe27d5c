import sumBy from 'lodash/sumBy';
import Svg, { Circle } from 'react-native-svg';
import { useColors } from '../../theme';

const SIZE = 88;
const STROKE_WIDTH = 15;
const SEGMENT_GAP = 2;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

function getStartAngle(segments, index) {
  const precedingShare =
    sumBy(segments.slice(0, index), 'value') / sumBy(segments, 'value');
  return precedingShare * 360 - 90;
}

/** Decorative. `segments` is a list of `{ value, color }`, drawn clockwise from the top. */
export function DonutChart({ segments }) {
  const colors = useColors();
  const visibleSegments = segments.filter(({ value }) => value > 0);
  const lengthPerUnit = CIRCUMFERENCE / sumBy(segments, 'value');
  const gap = visibleSegments.length > 1 ? SEGMENT_GAP : 0;
  return (
    <Svg width={SIZE} height={SIZE}>
      {visibleSegments.map(({ value, color }, index) => (
        <Circle
          key={color}
          cx={CENTER}
          cy={CENTER}
          r={RADIUS}
          fill="none"
          stroke={colors[color]}
          strokeWidth={STROKE_WIDTH}
          strokeDasharray={[
            Math.max(1, value * lengthPerUnit - gap),
            CIRCUMFERENCE,
          ]}
          transform={`rotate(${getStartAngle(visibleSegments, index)} ${CENTER} ${CENTER})`}
        />
      ))}
    </Svg>
  );
}
