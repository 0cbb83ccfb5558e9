import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  languageChanged,
  selectLanguagePreference,
  selectThemePreference,
  themeChanged,
} from '../../store/preferences';
import { ChoiceTiles } from './ChoiceTiles';

export function DisplaySettings(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const systemChoice = {
    value: 'system',
    label: t('settings.system'),
    icon: 'phone-portrait-outline',
  } as const;
  return (
    <>
      <ChoiceTiles
        title={t('settings.theme')}
        choices={[
          systemChoice,
          { value: 'light', label: t('settings.light'), icon: 'sunny-outline' },
          { value: 'dark', label: t('settings.dark'), icon: 'moon-outline' },
        ]}
        value={useAppSelector(selectThemePreference)}
        onChange={theme => dispatch(themeChanged(theme))}
        testID="settings-theme"
      />
      <ChoiceTiles
        title={t('settings.language')}
        // A language is named in itself, so that it can be found from the other one.
        choices={[
          systemChoice,
          { value: 'zh', label: '简体中文', icon: 'language-outline' },
          { value: 'en', label: 'English', icon: 'text-outline' },
        ]}
        value={useAppSelector(selectLanguagePreference)}
        onChange={language => dispatch(languageChanged(language))}
        testID="settings-language"
      />
    </>
  );
}
