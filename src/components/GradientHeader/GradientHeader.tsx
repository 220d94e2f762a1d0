import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../styles';
import { Gradient } from '../Gradient/Gradient';
import { Text } from '../Text/Text';
import { styles } from './styles';

interface Props {
  title?: string;
  /** Shown beside `title`. */
  actions?: ReactNode;
  children?: ReactNode;
}

/** The header of a tab or a credentials form. Its content uses the `ink` colours. */
export function GradientHeader({ title, actions, children }: Props) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <Gradient />
      {title !== undefined && (
        <View style={styles.titleRow}>
          <Text
            role="heading"
            variant="display"
            color="ink"
            style={styles.title}>
            {title}
          </Text>
          {actions}
        </View>
      )}
      {children}
    </View>
  );
}
