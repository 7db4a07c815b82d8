import { PackBuilderScreen } from '../../screens/case/pack/PackBuilderScreen.js';
import { PackViewerScreen } from '../../screens/case/pack/PackViewerScreen.js';

export const PACK_ROUTES = [
  { name: 'PackBuilder', getComponent: () => PackBuilderScreen, planFeature: 'pack' },
  { name: 'PackViewer', getComponent: () => PackViewerScreen, planFeature: 'pack' },
];
