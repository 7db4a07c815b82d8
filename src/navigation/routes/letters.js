import { ProfileScreen } from '../../screens/settings/profile/ProfileScreen.js';

export const LETTER_ROUTES = [{ name: 'Profile', getComponent: () => ProfileScreen }];
