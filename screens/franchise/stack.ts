import { ContactScreen } from './ContactScreen';
import { JoinScreen } from './JoinScreen';

export const franchiseScreens = { Contact: ContactScreen, Join: JoinScreen };
