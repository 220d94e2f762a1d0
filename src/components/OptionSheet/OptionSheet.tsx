import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { Icon } from '../Icon/Icon';
import { Sheet } from '../Sheet/Sheet';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { styles } from './styles';

export interface Option<Value extends string> {
  value: Value;
  label: string;
  detail?: string;
}

interface Props<Value extends string> {
  title: string;
  options: readonly Option<Value>[];
  selectedValue: Value | null;
  /** A search field above the options; it makes the sheet full height. */
  searchField?: ReactElement;
  emptyState?: ReactElement;
  onSelect: (value: Value) => void;
  /** Also called before `onSelect`. */
  onClose: () => void;
}

export function OptionSheet<Value extends string>({
  title,
  options,
  selectedValue,
  searchField,
  emptyState,
  onSelect,
  onClose,
}: Props<Value>) {
  function renderOption({ item }: { item: Option<Value> }) {
    const isSelected = item.value === selectedValue;
    return (
      <Touchable
        role="radio"
        aria-label={item.label}
        aria-checked={isSelected}
        style={styles.option}
        onPress={() => {
          onClose();
          onSelect(item.value);
        }}>
        <Text weight={isSelected ? 'semiBold' : 'regular'} style={styles.label}>
          {item.label}
        </Text>
        {isSelected && <Icon icon={Check} color="positive" />}
        {item.detail !== undefined && (
          <Text variant="label" color="textSecondary">
            {item.detail}
          </Text>
        )}
      </Touchable>
    );
  }

  return (
    <Sheet
      title={title}
      isFullHeight={searchField !== undefined}
      onClose={onClose}>
      {searchField && <View style={styles.search}>{searchField}</View>}
      <FlatList
        data={options}
        renderItem={renderOption}
        keyExtractor={option => option.value}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={emptyState}
        contentContainerStyle={styles.list}
      />
    </Sheet>
  );
}
