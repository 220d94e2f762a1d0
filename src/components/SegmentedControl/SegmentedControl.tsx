import { useWindowDimensions, View } from 'react-native';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './styles';

/** Seven grades share the 280 points of the narrowest screen. */
const MIN_SEGMENT_WIDTH = 40;

interface Segment<Value extends string> {
  value: Value;
  label: string;
  /** Spoken in place of an abbreviated `label`. */
  accessibleLabel?: string;
}

interface Props<Value extends string> {
  label: string;
  segments: readonly Segment<Value>[];
  selectedValue: Value | null;
  isSuggested?: boolean;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  segments,
  selectedValue,
  isSuggested,
  onSelect,
}: Props<Value>) {
  const styles = useStyles();
  const minWidth = MIN_SEGMENT_WIDTH * useWindowDimensions().fontScale;
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {segments.map(segment => {
        const isSelected = segment.value === selectedValue;
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-label={segment.accessibleLabel ?? segment.label}
            aria-checked={isSelected}
            onPress={() => onSelect(segment.value)}
            style={[
              styles.segment,
              { minWidth },
              isSelected && (isSuggested ? styles.suggested : styles.selected),
            ]}>
            <Text
              variant="label"
              weight={isSelected ? 'bold' : 'medium'}
              color={isSelected ? 'text' : 'textSecondary'}>
              {segment.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
