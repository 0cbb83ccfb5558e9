import { RequestsScreen } from '../ordering/requests/RequestsScreen';
import { MeScreen } from './MeScreen';

/** Shown with the tab bar. */
export const profileTabScreens = {
  Me: MeScreen,
  // Also in the Order tab. Here, Back returns to Me.
  Requests: RequestsScreen,
};
