import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type ThemePreference = 'system' | 'light' | 'dark';
export type LanguagePreference = 'system' | 'en' | 'zh';
export type Consent = 'undecided' | 'granted' | 'declined';

export interface Preferences {
  theme: ThemePreference;
  language: LanguagePreference;
  consent: Consent;
}

const initialState: Preferences = {
  theme: 'system',
  language: 'system',
  consent: 'undecided',
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    themeChanged(state, { payload }: PayloadAction<ThemePreference>) {
      state.theme = payload;
    },
    languageChanged(state, { payload }: PayloadAction<LanguagePreference>) {
      state.language = payload;
    },
    consentChanged(state, { payload }: PayloadAction<Consent>) {
      state.consent = payload;
    },
  },
  selectors: {
    selectThemePreference: state => state.theme,
    selectLanguagePreference: state => state.language,
    selectConsent: state => state.consent,
  },
});

export const { themeChanged, languageChanged, consentChanged } =
  preferencesSlice.actions;
export const {
  selectThemePreference,
  selectLanguagePreference,
  selectConsent,
} = preferencesSlice.selectors;
