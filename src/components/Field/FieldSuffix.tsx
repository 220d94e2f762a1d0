import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './styles';

interface Props {
  text: string;
  label: string;
  onPress: () => void;
}

/** A changeable unit at the end of a text field, such as its currency. */
export function FieldSuffix({ text, label, onPress }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={text}
      onPress={onPress}
      style={styles.suffix}>
      <Text variant="caption" weight="medium" color="textSecondary">
        {text}
      </Text>
      <Icon icon={ChevronDown} size={12} color="textSecondary" />
    </Touchable>
  );
}
