import { DecisionStageScreen } from '../../screens/case/documents/DecisionStageScreen.js';
import { DocumentEditorScreen } from '../../screens/case/documents/DocumentEditorScreen.js';
import { DocumentScreen } from '../../screens/case/documents/DocumentScreen.js';
import { DocumentViewerScreen } from '../../screens/case/documents/DocumentViewerScreen.js';

export const DOCUMENT_ROUTES = [
  { name: 'Document', getComponent: () => DocumentScreen },
  { name: 'DocumentEditor', getComponent: () => DocumentEditorScreen },
  { name: 'DocumentViewer', getComponent: () => DocumentViewerScreen },
  { name: 'DecisionStage', getComponent: () => DecisionStageScreen },
].map((route) => ({ ...route, planFeature: 'documents' }));
