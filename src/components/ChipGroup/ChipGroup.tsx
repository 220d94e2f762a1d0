import { ScrollView, View } from 'react-native';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './styles';

interface Props<Value> {
  label: string;
  chips: readonly { value: Value; label: string }[];
  selectedValue: Value;
  /** Wraps onto more lines, instead of scrolling from edge to edge. */
  isWrapping?: boolean;
  onSelect: (value: Value) => void;
}

export function ChipGroup<Value>({
  label,
  chips,
  selectedValue,
  isWrapping,
  onSelect,
}: Props<Value>) {
  const styles = useStyles();
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, isWrapping ? styles.wrapping : styles.scrolling]}>
      {chips.map(chip => {
        const isSelected = chip.value === selectedValue;
        return (
          <Touchable
            key={chip.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(chip.value)}
            style={styles.target}>
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <Text
                variant="label"
                weight="medium"
                color={isSelected ? 'onPrimary' : 'text'}>
                {chip.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
  return isWrapping ? (
    group
  ) : (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}>
      {group}
    </ScrollView>
  );
}
