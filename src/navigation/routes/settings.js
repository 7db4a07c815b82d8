import { AboutScreen } from '../../screens/settings/about/AboutScreen.js';
import { PrivacyScreen, TermsScreen } from '../../screens/settings/about/LegalScreens.js';
import { CaseEditorScreen } from '../../screens/settings/cases/CaseEditorScreen.js';
import { CasesScreen } from '../../screens/settings/cases/CasesScreen.js';
import { DeleteCaseScreen } from '../../screens/settings/cases/DeleteCaseScreen.js';
import { PaywallScreen } from '../../screens/settings/plan/PaywallScreen.js';
import { SubscriptionScreen } from '../../screens/settings/plan/SubscriptionScreen.js';

export const SETTINGS_ROUTES = [
  { name: 'Paywall', getComponent: () => PaywallScreen },
  { name: 'Subscription', getComponent: () => SubscriptionScreen },
  { name: 'Cases', getComponent: () => CasesScreen },
  { name: 'CaseEditor', getComponent: () => CaseEditorScreen },
  { name: 'DeleteCase', getComponent: () => DeleteCaseScreen },
  { name: 'About', getComponent: () => AboutScreen },
  { name: 'Terms', getComponent: () => TermsScreen },
  { name: 'Privacy', getComponent: () => PrivacyScreen },
];
