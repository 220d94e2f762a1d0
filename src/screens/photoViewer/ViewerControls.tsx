import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton/IconButton';
import { Text } from '../../components/Text/Text';
import { spacing } from '../../styles';
import { useStyles } from './styles';

/** Opaque, so that it is legible over a white photo. */
function ControlButton(props: ComponentProps<typeof IconButton>) {
  const styles = useStyles();
  return (
    <View style={styles.controlBackground}>
      <IconButton variant="stage" {...props} />
    </View>
  );
}

interface Props {
  photoIndex: number;
  photoCount: number;
  /** Moves the controls into the corners, clear of a banknote. */
  isLandscape: boolean;
  magnifierToggle: ReactNode;
  notice: ReactNode;
  onPageStep: (step: number) => void;
  onClose: () => void;
}

export function ViewerControls({
  photoIndex,
  photoCount,
  isLandscape,
  magnifierToggle,
  notice,
  onPageStep,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasPages = photoCount > 1;
  const padding = {
    paddingBottom: Math.max(insets.bottom, spacing.sm) + spacing.xs,
    paddingLeft: Math.max(insets.left, spacing.screen),
    paddingRight: Math.max(insets.right, spacing.screen),
    paddingTop: Math.max(insets.top, spacing.sm) + spacing.xs,
  };
  return (
    <View style={[styles.controls, padding]}>
      <View style={[styles.statusBarScrim, { height: insets.top }]} />
      <View style={styles.topBar}>
        <ControlButton icon={X} label={t('common.close')} onPress={onClose} />
        {hasPages && !isLandscape && (
          <View style={styles.counter}>
            <Text aria-live="polite" weight="semiBold" color="onStage">
              {t('viewer.position', {
                position: photoIndex + 1,
                total: photoCount,
              })}
            </Text>
          </View>
        )}
        <View style={styles.cornerSlot}>{isLandscape && magnifierToggle}</View>
      </View>
      {!isLandscape && notice}
      <View style={styles.bottomBar}>
        {hasPages && (
          <ControlButton
            icon={ChevronLeft}
            label={t('viewer.previous')}
            isDisabled={photoIndex === 0}
            onPress={() => onPageStep(-1)}
          />
        )}
        <View style={styles.centerSlot}>
          {isLandscape ? notice : magnifierToggle}
        </View>
        {hasPages && (
          <ControlButton
            icon={ChevronRight}
            label={t('viewer.next')}
            isDisabled={photoIndex === photoCount - 1}
            onPress={() => onPageStep(1)}
          />
        )}
      </View>
    </View>
  );
}
