import { Linking } from 'react-native';
import type { LinkOpener } from '../services/device/links';

/** `canOpenUrl` sees only the schemes that AndroidManifest.xml and Info.plist declare. */
export const links: LinkOpener = {
  // iOS rejects, instead of resolving to false, for a scheme that Info.plist lacks.
  canOpenUrl: url => Linking.canOpenURL(url).catch(() => false),
  openUrl: url => Linking.openURL(url),
};
