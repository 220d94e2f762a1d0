import { useWindowDimensions, View } from 'react-native';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './styles';

/** Seven grades share the 280 points of the narrowest screen. */
const MIN_SEGMENT_WIDTH = 40;
/** With less of the screen's width for each segment, the labels are smaller. */
const COMPACT_SEGMENT_WIDTH = 50;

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
  const { width, fontScale } = useWindowDimensions();
  const minWidth = MIN_SEGMENT_WIDTH * fontScale;
  const isCompact = width / segments.length < COMPACT_SEGMENT_WIDTH;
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
              variant={isCompact ? 'caption' : 'label'}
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
