import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { styles } from './styles';

/** Children at opposite ends of a row. They wrap when they do not fit. */
export function SplitRow({ children }: PropsWithChildren) {
  return <View style={styles.row}>{children}</View>;
}
