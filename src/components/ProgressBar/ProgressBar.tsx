import { View } from 'react-native';
import { useTheme } from '../../styles';
import { useStyles } from './styles';

interface Props {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  fillColor?: string;
}

export function ProgressBar({ label, fraction, fillColor }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View
        style={[
          styles.fill,
          { backgroundColor: fillColor ?? colors.toggle, width: `${percent}%` },
        ]}
      />
    </View>
  );
}
