import { PrivacyScreen } from './PrivacyScreen';
import { TermsScreen } from './TermsScreen';

export const legalScreens = { Privacy: PrivacyScreen, Terms: TermsScreen };
