import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { useStyles } from './styles';

const COMPACT_SCREEN_HEIGHT = 700;

interface Props {
  icon: LucideIcon;
  title: string;
  message: string;
  tone?: 'positive' | 'neutral' | 'danger';
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'positive',
  children,
}: Props) {
  const styles = useStyles();
  const isCompact = useWindowDimensions().height < COMPACT_SCREEN_HEIGHT;
  return (
    <View style={styles.container}>
      <View style={[styles.ring, styles[`${tone}Ring`]]}>
        <View
          style={[
            styles.disc,
            isCompact && styles.compactDisc,
            styles[`${tone}Disc`],
          ]}>
          <Icon icon={icon} size={isCompact ? 28 : 44} />
        </View>
      </View>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}
