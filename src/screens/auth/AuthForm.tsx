import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionBar } from '../../components/ActionBar/ActionBar';
import { Banner } from '../../components/Banner/Banner';
import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { FooterRow } from '../../components/FooterRow/FooterRow';
import { GradientHeader } from '../../components/GradientHeader/GradientHeader';
import { IconButton } from '../../components/IconButton/IconButton';
import { StatusBarCover } from '../../components/StatusBarCover/StatusBarCover';
import { Text } from '../../components/Text/Text';
import { useScrollTracking } from '../../hooks/useScrollTracking';
import type { useSubmit } from '../../hooks/useZodForm';
import { FocusedStatusBar } from '../common/FocusedStatusBar';
import { useStyles } from './styles';

interface Props {
  title: string;
  subtitle: string;
  submitLabel: string;
  submission: ReturnType<typeof useSubmit>;
  /** Links and notes under the card. */
  secondaryContent?: ReactNode;
  children: ReactNode;
}

/** The frame of every form that asks for credentials. */
export function AuthForm({
  title,
  subtitle,
  submitLabel,
  submission,
  secondaryContent,
  children,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { scrollOffset, handleScroll } = useScrollTracking();
  const { submitForm, isSubmitting, errorMessage } = submission;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.form}>
      <FocusedStatusBar background="light" />
      <Animated.ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        onScroll={handleScroll}>
        <GradientHeader>
          <View style={styles.formTitleRow}>
            <IconButton
              icon={ChevronLeft}
              label={t('common.back')}
              variant="gradient"
              onPress={navigation.goBack}
            />
            <Text
              role="heading"
              variant="title"
              color="ink"
              style={styles.formTitle}>
              {title}
            </Text>
          </View>
          <Text color="inkSecondary">{subtitle}</Text>
        </GradientHeader>
        <View style={styles.formBody}>
          <Card style={styles.formCard}>{children}</Card>
          {secondaryContent}
        </View>
      </Animated.ScrollView>
      <StatusBarCover height={insets.top} scrollOffset={scrollOffset} />
      <ActionBar>
        {errorMessage !== undefined && (
          <FooterRow>
            <Banner tone="danger" message={errorMessage} />
          </FooterRow>
        )}
        <Button
          label={submitLabel}
          flexGrow={1}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      </ActionBar>
    </KeyboardAvoidingView>
  );
}
