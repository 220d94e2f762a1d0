import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../styles';
import { ActionBar } from '../ActionBar/ActionBar';
import { IconButton } from '../IconButton/IconButton';
import { BottomInsetContext } from '../Screen/useBottomPadding';
import { SlideIn } from '../SlideIn/SlideIn';
import { Text } from '../Text/Text';
import { useStyles } from './styles';

export interface SheetPanelProps {
  title: string;
  onClose: () => void;
  /** Fills the screen instead of fitting the content. */
  isFullHeight?: boolean;
  headerActions?: ReactNode;
  /** Buttons that stay above the keyboard and the home indicator. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A panel over a backdrop: the frame of bottom sheets and modal editors. */
export function SheetPanel({
  title,
  onClose,
  isFullHeight,
  headerActions,
  footer,
  children,
}: SheetPanelProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.backdrop, { paddingTop: insets.top + spacing.xs }]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      <SlideIn
        distance={120}
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          isFullHeight && styles.fullHeight,
          !footer && { paddingBottom: insets.bottom },
        ]}>
        <View style={styles.header}>
          <Text role="heading" variant="heading" style={styles.title}>
            {title}
          </Text>
          {headerActions}
          <IconButton
            icon={X}
            label={t('common.close')}
            variant="muted"
            onPress={onClose}
          />
        </View>
        <BottomInsetContext value={0}>{children}</BottomInsetContext>
        {footer && <ActionBar>{footer}</ActionBar>}
      </SlideIn>
    </KeyboardAvoidingView>
  );
}
