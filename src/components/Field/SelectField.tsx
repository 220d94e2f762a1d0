import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { Field, type FieldProps } from './Field';
import { useStyles } from './styles';

interface Props extends FieldProps {
  value: string;
  placeholder?: string;
  onPress: () => void;
}

/** A field whose value is chosen in a sheet. */
export function SelectField({
  value,
  placeholder,
  onPress,
  ...fieldProps
}: Props) {
  const styles = useStyles();
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={fieldProps.label}
        aria-valuetext={value}
        onPress={onPress}
        style={[
          styles.box,
          styles.selectBox,
          fieldProps.suggestionLabel !== undefined && styles.suggestedBox,
          fieldProps.errorMessage !== undefined && styles.invalidBox,
        ]}>
        <Text
          color={value ? 'text' : 'textSecondary'}
          numberOfLines={2}
          style={styles.selectValue}>
          {value || placeholder}
        </Text>
        <Icon icon={ChevronDown} size={18} />
      </Touchable>
    </Field>
  );
}
