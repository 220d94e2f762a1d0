import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../styles';
import { Gradient } from '../Gradient/Gradient';
import { styles } from './styles';

const RING_RADIUS = 42;
const BEAD_COUNT = 56;
const BEAD_SPACING = (2 * Math.PI * RING_RADIUS) / BEAD_COUNT;

export function Logo({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.disc, { height: size, width: size }]}>
      <Gradient />
      <View>
        <Svg
          width={size}
          height={size}
          viewBox="0 0 100 100"
          fill="none"
          stroke={colors.ink}
          strokeLinecap="round"
          strokeLinejoin="round">
          <Circle
            cx={50}
            cy={50}
            r={RING_RADIUS}
            strokeWidth={1.6}
            strokeDasharray={[0.01, BEAD_SPACING - 0.01]}
          />
          <Path d="M27.5 50H72.5A22.5 22.5 0 1 0 66.7 65.1" strokeWidth={6.6} />
        </Svg>
      </View>
    </View>
  );
}
