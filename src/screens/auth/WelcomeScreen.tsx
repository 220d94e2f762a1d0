import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../../components/Banner/Banner';
import { Button } from '../../components/Button/Button';
import { Gradient } from '../../components/Gradient/Gradient';
import { Logo } from '../../components/Logo/Logo';
import { Text } from '../../components/Text/Text';
import { useShowError } from '../../hooks/useErrorMessage';
import { useLanguage } from '../../i18n/useLanguage';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { changeLanguage } from '../../store/thunks/settings';
import type { StackScreenProps } from '../../types/navigation';
import { LANGUAGE_NAMES } from '../../utils/locale';
import { useStyles } from './styles';

/** The height of the texts and buttons. The rings, twice the logo, get the rest. */
const BODY_HEIGHT = 310;
const BANNER_HEIGHT = 90;
const MIN_LOGO_SIZE = 72;

export function WelcomeScreen({ navigation }: StackScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const showError = useShowError();
  const endReason = useAppSelector(state => state.session.endReason);
  const isSessionExpired = endReason === 'expired';
  const otherLanguage = useLanguage() === 'es' ? 'en' : 'es';
  const freeHeight =
    useWindowDimensions().height -
    insets.top -
    insets.bottom -
    BODY_HEIGHT -
    (endReason ? BANNER_HEIGHT : 0);
  const logoSize = Math.max(MIN_LOGO_SIZE, Math.round(freeHeight / 2));
  return (
    <ScrollView
      bounces={false}
      style={styles.welcome}
      contentContainerStyle={[
        styles.welcomeContent,
        { paddingBottom: insets.bottom, paddingTop: insets.top },
      ]}>
      <View style={[styles.hero, { minHeight: logoSize * 2 }]}>
        <View style={[styles.ring, styles.outerRing, { width: logoSize * 2 }]}>
          <Gradient />
        </View>
        <View style={[styles.ring, { width: logoSize * 1.42 }]} />
        <Logo size={logoSize} />
      </View>
      <View style={styles.welcomeBody}>
        <Text role="heading" variant="display" align="center">
          exergo
        </Text>
        <Text color="textSecondary" align="center" style={styles.tagline}>
          {t('auth.tagline')}
        </Text>
        {endReason && (
          <Banner tone="info" message={t(`auth.sessionEnded.${endReason}`)} />
        )}
        <Button
          label={t('auth.createAccount')}
          variant={isSessionExpired ? 'secondary' : 'primary'}
          onPress={() => navigation.navigate('SignUp')}
        />
        <Button
          label={t('auth.signIn')}
          variant={isSessionExpired ? 'primary' : 'secondary'}
          onPress={() => navigation.navigate('SignIn')}
        />
        <Button
          label={LANGUAGE_NAMES[otherLanguage]}
          icon={Languages}
          variant="plain"
          onPress={() =>
            dispatch(changeLanguage(otherLanguage)).catch(showError)
          }
        />
      </View>
    </ScrollView>
  );
}
