import { View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import { useColors } from '../../theme';

/** Decorative: the figure that it shows must also appear as text. */
export function ProgressRing({
  percentage,
  size = 36,
  width = 6,
  color = 'primary',
  children,
}) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <CircularProgress
        size={size}
        width={width}
        fill={percentage}
        rotation={0}
        tintColor={colors[color]}
        backgroundColor={colors.neutralContainer}
      >
        {() => children}
      </CircularProgress>
    </View>
  );
}
