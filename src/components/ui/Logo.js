import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { LOGO_COLORS } from '../../theme';

export function Logo({ size = 84 }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 72 72" aria-hidden>
      <Rect width={72} height={72} rx={20} fill={LOGO_COLORS.tile} />
      <Path
        d="M24 18h24a10 10 0 0 1 10 10v10a10 10 0 0 1-10 10H35l-11 9v-9a10 10 0 0 1-10-10V28a10 10 0 0 1 10-10z"
        fill={LOGO_COLORS.bubble}
      />
      <Circle cx={25} cy={33} r={3} fill={LOGO_COLORS.firstDot} />
      <Circle cx={34} cy={33} r={3} fill={LOGO_COLORS.secondDot} />
      <Path
        d="M42 27l6 6-6 6"
        fill="none"
        stroke={LOGO_COLORS.tile}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
