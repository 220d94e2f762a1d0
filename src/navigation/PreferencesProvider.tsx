import { type PropsWithChildren, useLayoutEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { useServices } from '../hooks/useServices';
import { createI18n } from '../i18n/createI18n';
import { useAppSelector } from '../store/hooks';
import { selectUser } from '../store/slices/sessionSlice';
import { ColorSchemeContext } from '../styles';
import { resolveLanguage } from '../utils/locale';

/** Provides the language and the colour scheme. Both default to the device's. */
export function PreferencesProvider({ children }: PropsWithChildren) {
  const { locale } = useServices();
  const chosenLanguage = useAppSelector(
    state => selectUser(state)?.language ?? state.settings.language,
  );
  const language = chosenLanguage ?? resolveLanguage(locale.getLanguageCode());
  const [i18n] = useState(() => createI18n(language));
  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [i18n, language]);

  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const appearance = useAppSelector(state => state.settings.appearance);
  const scheme = appearance === 'system' ? systemScheme : appearance;

  return (
    <I18nextProvider i18n={i18n}>
      <ColorSchemeContext value={scheme}>
        <StatusBar
          barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
        />
        {children}
      </ColorSchemeContext>
    </I18nextProvider>
  );
}
