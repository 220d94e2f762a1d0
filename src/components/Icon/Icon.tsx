import type { LucideIcon } from 'lucide-react-native';
import { type ColorName, useTheme } from '../../styles';

const STROKE_WIDTH = 1.8;

interface Props {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
}

export function Icon({ icon: Glyph, size = 20, color = 'text' }: Props) {
  const { colors } = useTheme();
  return <Glyph size={size} color={colors[color]} strokeWidth={STROKE_WIDTH} />;
}
