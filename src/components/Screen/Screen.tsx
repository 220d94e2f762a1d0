import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionBar } from '../ActionBar/ActionBar';
import { IconButton } from '../IconButton/IconButton';
import { Text } from '../Text/Text';
import { useStyles } from './styles';
import { BottomInsetContext } from './useBottomPadding';

interface Props {
  title?: string;
  onBack: () => void;
  headerActions?: ReactNode;
  /** Buttons that stay above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** A ScrollContent, a list or a full-screen state. */
  children: ReactNode;
}

/** The frame of a pushed screen. */
export function Screen({
  title,
  onBack,
  headerActions,
  footer,
  children,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.screen,
        {
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingTop: insets.top,
        },
      ]}>
      <View style={styles.header}>
        <IconButton
          icon={ChevronLeft}
          label={t('common.back')}
          onPress={onBack}
        />
        {title !== undefined && (
          <Text
            role="heading"
            variant="heading"
            numberOfLines={2}
            style={styles.title}>
            {title}
          </Text>
        )}
        {headerActions}
      </View>
      <BottomInsetContext value={footer ? 0 : insets.bottom}>
        <View style={styles.body}>{children}</View>
      </BottomInsetContext>
      {footer && <ActionBar>{footer}</ActionBar>}
    </KeyboardAvoidingView>
  );
}
