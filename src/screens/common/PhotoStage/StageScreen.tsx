import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionBar } from '../../../components/ActionBar/ActionBar';
import { IconButton } from '../../../components/IconButton/IconButton';
import { Text } from '../../../components/Text/Text';
import { spacing } from '../../../styles';
import { FocusedStatusBar } from '../FocusedStatusBar';
import { PhotoStage, type PhotoStageProps } from './PhotoStage';
import { useStyles } from './styles';

/** The scroll offset from which the top bar is opaque and shows the title. */
const COLLAPSE_OFFSET = 48;

interface Props extends PhotoStageProps {
  title: string;
  /** An IconButton with the `stage` variant. */
  headerAction?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of a detail screen: photos on the stage, content below. */
export function StageScreen({
  title,
  headerAction,
  footer,
  children,
  ...stageProps
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [isCollapsed, setIsCollapsed] = useState(false);
  return (
    <View style={styles.screen}>
      <FocusedStatusBar background="dark" />
      <View
        style={[
          styles.topBar,
          isCollapsed && styles.opaqueTopBar,
          { paddingTop: insets.top + spacing.xs },
        ]}>
        <IconButton
          icon={ChevronLeft}
          label={t('common.back')}
          variant="stage"
          onPress={navigation.goBack}
        />
        {isCollapsed && (
          <Text
            weight="semiBold"
            color="onStage"
            numberOfLines={1}
            style={styles.title}>
            {title}
          </Text>
        )}
        {headerAction}
      </View>
      <ScrollView
        bounces={false}
        scrollEventThrottle={50}
        contentContainerStyle={!footer && { paddingBottom: insets.bottom }}
        onScroll={event =>
          setIsCollapsed(event.nativeEvent.contentOffset.y > COLLAPSE_OFFSET)
        }>
        <PhotoStage {...stageProps} />
        {children}
      </ScrollView>
      {footer && <ActionBar>{footer}</ActionBar>}
    </View>
  );
}
