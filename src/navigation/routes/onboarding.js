import { FirstCaseScreen } from '../../screens/onboarding/FirstCaseScreen.js';
import { LockSetupScreen } from '../../screens/onboarding/LockSetupScreen.js';
import { NoticeScreen } from '../../screens/onboarding/NoticeScreen.js';
import { WelcomeScreen } from '../../screens/onboarding/WelcomeScreen.js';
import { RestoreScreen } from '../../screens/settings/backup/RestoreScreen.js';

const WELCOME_ROUTE = { name: 'Welcome', getComponent: () => WelcomeScreen };
const FIRST_CASE_ROUTE = { name: 'FirstCase', getComponent: () => FirstCaseScreen };
const OTHER_ROUTES = [
  { name: 'Notice', getComponent: () => NoticeScreen },
  { name: 'LockSetup', getComponent: () => LockSetupScreen },
  { name: 'FirstRunRestore', getComponent: () => RestoreScreen },
];

/** The first route opens: the case form for a user who has already accepted the notice. */
export function getOnboardingRoutes(isDisclaimerAccepted) {
  return isDisclaimerAccepted
    ? [FIRST_CASE_ROUTE, WELCOME_ROUTE, ...OTHER_ROUTES]
    : [WELCOME_ROUTE, FIRST_CASE_ROUTE, ...OTHER_ROUTES];
}
