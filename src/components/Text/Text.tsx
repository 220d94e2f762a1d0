import { Text as NativeText, type TextProps } from 'react-native';
import {
  type ColorName,
  fontFamilies,
  type FontWeight,
  MAX_FONT_SCALE_BY_VARIANT,
  type TextVariant,
  typography,
  useTheme,
} from '../../styles';

interface Props extends TextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  align,
  style,
  ...textProps
}: Props) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE_BY_VARIANT[variant]}
      style={[
        typography[variant],
        weight && { fontFamily: fontFamilies[weight] },
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
