import { LetterEditorScreen } from '../../screens/case/letters/LetterEditorScreen.js';
import { NewLetterScreen } from '../../screens/case/letters/NewLetterScreen.js';
import { ProfileScreen } from '../../screens/settings/profile/ProfileScreen.js';

export const LETTER_ROUTES = [
  { name: 'NewLetter', getComponent: () => NewLetterScreen, planFeature: 'letters' },
  { name: 'LetterEditor', getComponent: () => LetterEditorScreen, planFeature: 'letters' },
  { name: 'Profile', getComponent: () => ProfileScreen },
];
