import { View } from 'react-native';
import { ListSection } from '../ListSection/ListSection';
import { Text } from '../Text/Text';
import { styles } from './styles';

interface Detail {
  label: string;
  value: string | null | undefined;
}

interface Props {
  title?: string;
  details: Detail[];
}

/** A card of labelled values. Details without a value are left out. */
export function DetailList({ title, details }: Props) {
  return (
    <ListSection title={title}>
      {details
        .filter(detail => detail.value)
        .map(({ label, value }) => (
          <View key={label} accessible style={styles.row}>
            <Text color="textSecondary">{label}</Text>
            <Text weight="medium" selectable style={styles.value}>
              {value}
            </Text>
          </View>
        ))}
    </ListSection>
  );
}
