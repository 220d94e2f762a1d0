import Euro from 'lucide-react-native/icons/euro';
import Languages from 'lucide-react-native/icons/languages';
import Stamp from 'lucide-react-native/icons/stamp';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CurrencySheet } from '../../components/CurrencySheet/CurrencySheet';
import { ListRow } from '../../components/ListRow/ListRow';
import { ListSection } from '../../components/ListSection/ListSection';
import { OptionSheet } from '../../components/OptionSheet/OptionSheet';
import { useShowError } from '../../hooks/useErrorMessage';
import { useSession } from '../../hooks/useSession';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { appearanceSchema } from '../../store/slices/settingsSlice';
import {
  changeLanguage,
  updateProfile,
  updateSettings,
} from '../../store/thunks/settings';
import { zLanguage } from '../../types/api';
import { LANGUAGE_NAMES } from '../../utils/locale';
import { ProfileTextSheet } from './ProfileTextSheet';

type SheetName = 'language' | 'appearance' | 'currency' | 'watermarkText';

export function PreferencesSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showError = useShowError();
  const { user } = useSession();
  const appearance = useAppSelector(state => state.settings.appearance);
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <ListSection title={t('settings.preferences')}>
        <ListRow
          icon={Languages}
          iconBackground="violetTint"
          label={t('settings.language')}
          value={LANGUAGE_NAMES[user.language]}
          onPress={() => setOpenSheet('language')}
        />
        <ListRow
          icon={SunMoon}
          iconBackground="violetTint"
          label={t('settings.appearance')}
          value={t(`settings.appearances.${appearance}`)}
          onPress={() => setOpenSheet('appearance')}
        />
        <ListRow
          icon={Euro}
          iconBackground="violetTint"
          label={t('piece.fields.currency')}
          value={user.defaultCurrency}
          onPress={() => setOpenSheet('currency')}
        />
        <ListRow
          icon={Stamp}
          iconBackground="violetTint"
          label={t('settings.watermarkText.title')}
          value={user.watermarkText || t('settings.notSet')}
          onPress={() => setOpenSheet('watermarkText')}
        />
      </ListSection>
      {openSheet === 'language' && (
        <OptionSheet
          title={t('settings.language')}
          options={zLanguage.options.map(value => ({
            value,
            label: LANGUAGE_NAMES[value],
          }))}
          selectedValue={user.language}
          onSelect={language =>
            dispatch(changeLanguage(language)).catch(showError)
          }
          onClose={closeSheet}
        />
      )}
      {openSheet === 'appearance' && (
        <OptionSheet
          title={t('settings.appearance')}
          options={appearanceSchema.options.map(value => ({
            value,
            label: t(`settings.appearances.${value}`),
          }))}
          selectedValue={appearance}
          onSelect={value =>
            dispatch(updateSettings({ appearance: value })).catch(showError)
          }
          onClose={closeSheet}
        />
      )}
      {openSheet === 'currency' && (
        <CurrencySheet
          selectedCode={user.defaultCurrency}
          onSelect={defaultCurrency =>
            dispatch(updateProfile({ defaultCurrency })).catch(showError)
          }
          onClose={closeSheet}
        />
      )}
      {openSheet === 'watermarkText' && (
        <ProfileTextSheet name="watermarkText" onClose={closeSheet} />
      )}
    </>
  );
}
