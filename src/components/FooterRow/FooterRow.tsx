import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { styles } from './styles';

/** Takes a whole row of an ActionBar, above or below its buttons. */
export function FooterRow({ children }: PropsWithChildren) {
  return <View style={styles.row}>{children}</View>;
}
