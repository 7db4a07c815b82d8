import { documentFileRepository } from '../database/repositories/documentFileRepository.js';
import { documentRepository } from '../database/repositories/documentRepository.js';
import { addDaysToDay } from '../domain/dates.js';
import { DEADLINE_ACTION_LABELS } from '../domain/documents/documentLabels.js';
import { documentFilesSchema, parseDocument } from '../domain/documents/documentSchema.js';
import { parseInput } from '../domain/errors.js';
import { groupBy } from '../domain/groupBy.js';
import { getCaseFilePath } from '../domain/storagePaths.js';
import { reconcileDeadlineAlerts, syncDeadlineReminders } from './decisionService.js';
import {
  discardPickedFiles,
  discardStagedFiles,
  FILE_EXTENSIONS,
  stageFile,
} from './documentFileService.js';
import { deleteLinkedReminders } from './linkedReminderService.js';
import { reconcileNotifications } from './notificationService.js';
import { assertCanEdit } from './planService.js';
import { createChanges, createRecord, getToday } from './recordStamps.js';
import { discardPaths } from './storageService.js';

// A missed deadline stays open this long, so that Home leads to the guidance on late requests.
const PASSED_DEADLINE_DAY_COUNT = 30;

async function attachFiles(connection, caseId, documents) {
  const files = await documentFileRepository.listForDocuments(
    connection,
    caseId,
    documents.map(({ id }) => id),
  );
  const filesByDocumentId = groupBy(files, (file) => file.documentId);
  return documents.map((document) => ({
    ...document,
    files: filesByDocumentId.get(document.id) ?? [],
  }));
}

async function readDocument(connection, caseId, documentId) {
  const document = await documentRepository.getRecord(connection, caseId, documentId);
  return (await attachFiles(connection, caseId, [document]))[0];
}

/** Resolves to the document with its `files` in order. */
export function getDocument(context, caseId, documentId) {
  return context.database.read((connection) => readDocument(connection, caseId, documentId));
}

/** Resolves to the newest documents that match `{ kind, searchText }`, each with its `files`. */
export function listDocuments(context, caseId, filter, limit) {
  return context.database.read(async (connection) =>
    attachFiles(
      connection,
      caseId,
      await documentRepository.searchDocuments(connection, caseId, filter, limit),
    ),
  );
}

/** Resolves to the coming and recently passed deadlines, earliest first. */
export async function listOpenDeadlines(context, caseId) {
  const fromDay = addDaysToDay(getToday(context), -PASSED_DEADLINE_DAY_COUNT);
  const documents = await context.database.read((connection) =>
    documentRepository.listByDeadline(connection, caseId, fromDay),
  );
  return documents.map(({ id, title, deadlineType, deadlineDate }) => ({
    documentId: id,
    title,
    deadlineType,
    deadlineDate,
    actionLabel: DEADLINE_ACTION_LABELS[deadlineType],
  }));
}

/**
 * Copies the staged `files` into the case directory, then calls `writeRows(connection, fileRows)`
 * in a transaction. A failure removes the copies and keeps the staged files for another attempt.
 */
async function writeWithFiles(context, caseId, files, writeRows) {
  const copiedPaths = [];
  const fileRows = [];
  try {
    for (const [sortIndex, file] of files.entries()) {
      if (file.id) {
        fileRows.push({ ...file, sortIndex });
      } else {
        const extension = FILE_EXTENSIONS[file.mimeType];
        const filePath = getCaseFilePath(caseId, context.generateId(), extension);
        copiedPaths.push(filePath);
        await context.files.writeBytes(filePath, await context.files.readBytes(file.filePath));
        fileRows.push(createRecord(context, { ...file, filePath, sortIndex }));
      }
    }
    return await context.database.write((connection) => writeRows(connection, fileRows));
  } catch (error) {
    await discardPaths(context, copiedPaths);
    throw error;
  }
}

function insertFileRows(connection, caseId, documentId, fileRows) {
  return documentFileRepository.insertRecords(
    connection,
    caseId,
    fileRows.map((fileRow) => ({ ...fileRow, documentId })),
  );
}

function parseDocumentWithFiles(context, input) {
  assertCanEdit(context);
  parseInput(documentFilesSchema, input);
  return parseDocument(input, getToday(context));
}

/** Saves a document whose `input.files` are staged files, and resolves to its ID. */
export async function createDocument(context, caseId, input) {
  const document = createRecord(context, parseDocumentWithFiles(context, input));
  await writeWithFiles(context, caseId, input.files, async (connection, fileRows) => {
    await documentRepository.insertRecords(connection, caseId, [document]);
    await insertFileRows(connection, caseId, document.id, fileRows);
    await syncDeadlineReminders(context, connection, caseId, null, document);
  });
  await discardStagedFiles(context, input.files);
  await reconcileDeadlineAlerts(context, document);
  return document.id;
}

/** Stages and saves picked files as one document, and resolves to its ID. Deletes the picked files. */
export async function importDocument(context, caseId, fields, pickedFiles) {
  const files = [];
  try {
    parseDocumentWithFiles(context, { ...fields, files: pickedFiles });
    for (const pickedFile of pickedFiles) {
      files.push(await stageFile(context, pickedFile));
    }
    return await createDocument(context, caseId, { ...fields, files });
  } finally {
    await discardStagedFiles(context, files);
    await discardPickedFiles(context, pickedFiles);
  }
}

/** `input.files` lists the saved files to keep and the staged files to add, in their new order. */
export async function updateDocument(context, caseId, documentId, input) {
  const changes = createChanges(context, parseDocumentWithFiles(context, input));
  const previousFiles = await writeWithFiles(
    context,
    caseId,
    input.files,
    async (connection, fileRows) => {
      const previous = await readDocument(connection, caseId, documentId);
      await documentRepository.updateRecord(connection, caseId, documentId, changes);
      await documentFileRepository.deleteRecords(
        connection,
        caseId,
        previous.files.map(({ id }) => id),
      );
      await insertFileRows(connection, caseId, documentId, fileRows);
      await syncDeadlineReminders(context, connection, caseId, previous, {
        ...previous,
        ...changes,
      });
      return previous.files;
    },
  );
  const removedFiles = previousFiles.filter(
    ({ id }) => !input.files.some((file) => file.id === id),
  );
  await discardPaths(
    context,
    removedFiles.map(({ filePath }) => filePath),
  );
  await discardStagedFiles(context, input.files);
  await reconcileDeadlineAlerts(context, changes);
}

/** Deletes a document with its files and its linked reminders. */
export async function deleteDocument(context, caseId, documentId) {
  assertCanEdit(context);
  const { files } = await context.database.write(async (connection) => {
    const document = await readDocument(connection, caseId, documentId);
    await deleteLinkedReminders(connection, caseId, [documentId]);
    await documentRepository.deleteRecords(connection, caseId, [documentId]);
    return document;
  });
  await discardPaths(
    context,
    files.map(({ filePath }) => filePath),
  );
  await reconcileNotifications(context);
}
