import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../Card/Card';
import { Text } from '../Text/Text';
import { useStyles } from './styles';

interface Props {
  title?: string;
  children: ReactNode;
}

/** A card of rows with dividers. Renders nothing without rows. */
export function ListSection({ title, children }: Props) {
  const styles = useStyles();
  const rows = Children.toArray(children);
  if (rows.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <Text role="heading" variant="label" weight="semiBold">
          {title}
        </Text>
      )}
      <Card style={styles.card}>
        {Children.map(rows, (row, index) => (
          <View style={index > 0 && styles.divider}>{row}</View>
        ))}
      </Card>
    </View>
  );
}
