// These rules check shape only. A record was valid when it was saved, whatever today's date is.
import { z } from 'zod';
import { DATABASE_VERSION } from '../database/migrateDatabase.js';
import { isPathColumn } from '../database/snapshot.js';
import { AppError } from '../domain/errors.js';
import { CASES_DIRECTORY, getCaseDirectory } from '../domain/storagePaths.js';
import { createDamagedError } from './errors.js';

// A case's ID names a directory, so neither pattern admits a separator or a dot segment.
const idSchema = z.string().regex(/^[\w-]{1,100}$/);
const pathSchema = z
  .string()
  .regex(new RegExp(`^${CASES_DIRECTORY}/[\\w-]{1,100}/[\\w-]{1,100}(\\.\\w{1,20}){1,2}$`));

const manifestSchema = z.object({
  createdAt: z.iso.datetime(),
  databaseVersion: z.int().positive(),
  tables: z.record(z.string(), z.array(z.unknown())),
  files: z
    .array(z.object({ path: pathSchema, sizeBytes: z.int().nonnegative() }))
    .refine((files) => new Set(files.map(({ path }) => path)).size === files.length),
});

const JSON_COLUMN_NAMES = ['addressLines', 'draft', 'fields', 'itemRefs'];

const STORAGE_CLASS_SCHEMAS = { TEXT: z.string(), INTEGER: z.int(), REAL: z.number() };

/** The message names the field and omits its value, which is record contents. */
function parseOrThrow(schema, value) {
  const result = schema.safeParse(value);
  if (!result.success) {
    const [{ path, code }] = result.error.issues;
    throw createDamagedError(`The manifest is invalid at ${path.join('.')}: ${code}`);
  }
  return result.data;
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    throw createDamagedError('The manifest or a JSON column does not parse');
  }
}

export function parseManifest(bytes) {
  return parseOrThrow(manifestSchema, parseJson(new TextDecoder().decode(bytes)));
}

function getValueSchema({ name, type }) {
  if (name === 'id' || name === 'caseId') {
    return idSchema;
  }
  if (isPathColumn(name)) {
    return pathSchema;
  }
  if (JSON_COLUMN_NAMES.includes(name)) {
    return z.string().refine((text) => parseJson(text) instanceof Object);
  }
  if (/^date$|Date$/.test(name)) {
    return z.iso.date();
  }
  return /^at$|At$/.test(name) ? z.iso.datetime() : STORAGE_CLASS_SCHEMAS[type];
}

/** A backup from an earlier release lacks the columns that later migrations added. */
function createColumnSchema(column) {
  const schema = getValueSchema(column);
  if (column.isNullable) {
    return schema.nullish();
  }
  return column.hasDefault ? schema.optional() : schema;
}

function createRowSchema({ columns, pathColumnNames }) {
  const shape = Object.fromEntries(
    columns.map((column) => [column.name, createColumnSchema(column)]),
  );
  const hasFilesInOwnCase = (row) =>
    pathColumnNames.every(
      (name) => !row[name] || row[name].startsWith(`${getCaseDirectory(row.caseId)}/`),
    );
  return z.strictObject(shape).refine(hasFilesInOwnCase);
}

function hasChildInEveryCase({ cases, children }) {
  return cases.length > 0 && cases.every(({ id }) => children.some(({ caseId }) => caseId === id));
}

/** Checks `manifest.tables` against this release's tables, and returns the rows of each. */
export function parseTables(manifest, tableDescriptions) {
  if (manifest.databaseVersion > DATABASE_VERSION) {
    throw new AppError(
      'backupTooNew',
      `databaseVersion must be <= ${DATABASE_VERSION}, received ${manifest.databaseVersion}`,
    );
  }
  const shape = Object.fromEntries(
    tableDescriptions.map((table) => [table.name, z.array(createRowSchema(table)).default([])]),
  );
  return parseOrThrow(z.strictObject(shape).refine(hasChildInEveryCase), manifest.tables);
}
