import { Switch } from 'react-native';
import { useTheme } from '../../styles';

interface Props {
  label: string;
  value: boolean;
  isDisabled?: boolean;
  onChange: (value: boolean) => void;
}

export function Toggle({ label, value, isDisabled, onChange }: Props) {
  const { colors } = useTheme();
  return (
    <Switch
      aria-label={label}
      value={value}
      disabled={isDisabled}
      thumbColor={colors.onStage}
      trackColor={{ false: colors.borderStrong, true: colors.toggle }}
      onValueChange={onChange}
    />
  );
}
