import { ScrollView, View } from 'react-native';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './styles';

interface Tab<Value> {
  value: Value;
  label: string;
  badgeCount?: number;
  /** Spoken in place of `label` and `badgeCount`. */
  accessibleLabel?: string;
}

interface Props<Value> {
  tabs: readonly Tab<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** Tabs that share the screen's width, and scroll when they exceed it. */
export function UnderlineTabs<Value extends string>({
  tabs,
  selectedValue,
  onSelect,
}: Props<Value>) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}>
      <View role="tablist" style={styles.track}>
        {tabs.map(({ value, label, badgeCount = 0, accessibleLabel }) => {
          const isSelected = value === selectedValue;
          return (
            <Touchable
              key={value}
              role="tab"
              aria-label={accessibleLabel ?? label}
              aria-selected={isSelected}
              onPress={() => onSelect(value)}
              style={[styles.tab, isSelected && styles.selectedTab]}>
              <Text
                variant="label"
                weight={isSelected ? 'bold' : 'medium'}
                color={isSelected ? 'text' : 'textSecondary'}>
                {label}
              </Text>
              {badgeCount > 0 && (
                <View style={styles.badge}>
                  <Text variant="caption" weight="bold" color="ink">
                    {badgeCount}
                  </Text>
                </View>
              )}
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}
