import { ThemeProvider } from '@rneui/themed';
import {
  useLayoutEffect,
  useMemo,
  type ReactElement,
  type ReactNode,
} from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { useDevice } from '../hooks/useDevice';
import { findSupportedLanguage, i18n } from '../i18n';
import { useAppSelector } from '../store/hooks';
import {
  selectLanguagePreference,
  selectThemePreference,
} from '../store/preferences';
import { createAppTheme } from '../theme';

/** Applies the theme and language preferences, each of which follows the phone by default. */
export function AppearanceProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const device = useDevice();
  const themePreference = useAppSelector(selectThemePreference);
  const languagePreference = useAppSelector(selectLanguagePreference);

  const systemMode = useColorScheme() === 'dark' ? 'dark' : 'light';
  const mode = themePreference === 'system' ? systemMode : themePreference;
  const theme = useMemo(() => createAppTheme(mode), [mode]);

  const language =
    languagePreference === 'system'
      ? findSupportedLanguage(device.getLanguageTags())
      : languagePreference;
  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider theme={theme}>
        <StatusBar
          barStyle={mode === 'dark' ? 'light-content' : 'dark-content'}
        />
        {children}
      </ThemeProvider>
    </I18nextProvider>
  );
}
