import { BACKUP_INDEXES } from './backup.js';
import { CALL_TABLES } from './calls.js';
import { CASE_TABLES } from './cases.js';
import { DEVICE_TABLES } from './device.js';
import { DOCUMENT_TABLES } from './documents.js';
import { LETTER_TABLES } from './letters.js';
import { NIGHT_TABLES } from './nights.js';
import { PACK_TABLES } from './packs.js';
import { PAYMENT_TABLES } from './payments.js';

export const INITIAL_SCHEMA = [
  DEVICE_TABLES,
  CASE_TABLES,
  NIGHT_TABLES,
  PAYMENT_TABLES,
  CALL_TABLES,
  DOCUMENT_TABLES,
  LETTER_TABLES,
  PACK_TABLES,
  BACKUP_INDEXES,
].join('\n');
