import { NightPatternScreen } from '../../screens/records/nights/NightPatternScreen.js';
import { NightYearScreen } from '../../screens/records/nights/NightYearScreen.js';
import { PlannedNightsScreen } from '../../screens/records/nights/PlannedNightsScreen.js';

export const NIGHT_ROUTES = [
  { name: 'NightPattern', getComponent: () => NightPatternScreen, planFeature: 'nights' },
  { name: 'NightYear', getComponent: () => NightYearScreen, planFeature: 'nights' },
  { name: 'PlannedNights', getComponent: () => PlannedNightsScreen, planFeature: 'nights' },
];
