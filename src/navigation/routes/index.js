import { BACKUP_ROUTES } from './backup.js';
import { CALL_ROUTES } from './calls.js';
import { DOCUMENT_ROUTES } from './documents.js';
import { LETTER_ROUTES } from './letters.js';
import { NIGHT_ROUTES } from './nights.js';
import { PACK_ROUTES } from './pack.js';
import { PAYMENT_ROUTES } from './payments.js';
import { SETTINGS_ROUTES } from './settings.js';
import { TOOL_ROUTES } from './tools.js';

/** The screens above the tabs: `{ name, getComponent, planFeature }`. No `planFeature` is free. */
export const MAIN_ROUTES = [
  ...NIGHT_ROUTES,
  ...PAYMENT_ROUTES,
  ...CALL_ROUTES,
  ...DOCUMENT_ROUTES,
  ...LETTER_ROUTES,
  ...PACK_ROUTES,
  ...TOOL_ROUTES,
  ...SETTINGS_ROUTES,
  ...BACKUP_ROUTES,
];
