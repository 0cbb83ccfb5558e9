import { MeScreen } from './MeScreen';

/** Shown with the tab bar. */
export const profileTabScreens = { Me: MeScreen };
