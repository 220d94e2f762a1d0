import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../styles';

/** Fills its parent with the dark, centre-lit background of a piece. */
export function StageGradient() {
  const gradientId = useId();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none">
        <Defs>
          <RadialGradient
            id={gradientId}
            cx="50"
            cy="50"
            r="65"
            gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={colors.stageHighlight} />
            <Stop offset={1} stopColor={colors.stage} />
          </RadialGradient>
        </Defs>
        <Rect width="100" height="100" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
