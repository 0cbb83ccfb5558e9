import { VerifyScreen } from './VerifyScreen';
import { VerifyResultScreen } from './VerifyResultScreen';

/** Shown with the tab bar. */
export const verificationTabScreens = {
  Verify: { screen: VerifyScreen, linking: 'v/:code' },
  VerifyResult: VerifyResultScreen,
};
