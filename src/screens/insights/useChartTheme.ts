import { fontFamilies, typography, useTheme } from '../../styles';

export function useChartTheme() {
  const { colors } = useTheme();
  return {
    background: colors.surface,
    plotBackground: colors.surface,
    grid: colors.border,
    axis: colors.border,
    text: colors.text,
    mutedText: colors.textSecondary,
    typography: {
      fontFamily: fontFamilies.regular,
      axisLabelSize: typography.caption.fontSize,
    },
  };
}
