import { CalculatorScreen } from '../../screens/tools/calculator/CalculatorScreen.js';
import { ArticleScreen } from '../../screens/tools/guidance/ArticleScreen.js';
import { GuidanceScreen } from '../../screens/tools/guidance/GuidanceScreen.js';
import { SupportScreen } from '../../screens/tools/support/SupportScreen.js';

export const TOOL_ROUTES = [
  { name: 'Calculator', getComponent: () => CalculatorScreen },
  { name: 'Guidance', getComponent: () => GuidanceScreen },
  { name: 'Article', getComponent: () => ArticleScreen },
  { name: 'Support', getComponent: () => SupportScreen },
];
