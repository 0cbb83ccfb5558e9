import { PrivacyScreen, TermsScreen } from './LegalScreens';

export const legalScreens = { Privacy: PrivacyScreen, Terms: TermsScreen };
