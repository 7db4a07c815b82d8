import { callRepository } from '../database/repositories/callRepository.js';
import { caseRepository } from '../database/repositories/caseRepository.js';
import { childRepository } from '../database/repositories/childRepository.js';
import { documentRepository } from '../database/repositories/documentRepository.js';
import { letterRepository } from '../database/repositories/letterRepository.js';
import { nightRepository } from '../database/repositories/nightRepository.js';
import { paymentRepository } from '../database/repositories/paymentRepository.js';
import { reminderRepository } from '../database/repositories/reminderRepository.js';
import { settingsRepository } from '../database/repositories/settingsRepository.js';
import {
  createCaseSchema,
  createDeletionSchema,
  FIXED_ROLE_MESSAGE,
} from '../domain/cases/caseSchema.js';
import { AppError, createValidationError, parseInput } from '../domain/errors.js';
import { getCaseDirectory } from '../domain/storagePaths.js';
import { selectActiveCase } from '../store/createAppStore.js';
import { reconcileNotifications } from './notificationService.js';
import { createChanges, createRecord, getToday } from './recordStamps.js';
import { loadAppState, updateSettings } from './settingsService.js';

function parseCase(context, input) {
  return parseInput(createCaseSchema(getToday(context)), input);
}

async function writeCases(context, task) {
  await context.database.write(task);
  await loadAppState(context);
}

async function saveChildren(context, connection, caseId, children) {
  for (const [sortIndex, { id, ...fields }] of children.entries()) {
    const child = { ...fields, sortIndex };
    if (id) {
      await childRepository.updateRecord(connection, caseId, id, createChanges(context, child));
    } else {
      await childRepository.insertRecords(connection, caseId, [createRecord(context, child)]);
    }
  }
}

/** Creates a case, makes it the active one and returns its ID. */
export async function createCase(context, input) {
  const { children, ...fields } = parseCase(context, input);
  const caseRecord = createRecord(context, { ...fields, archived: false });
  await writeCases(context, async (connection) => {
    await caseRepository.insertCase(connection, caseRecord);
    await saveChildren(context, connection, caseRecord.id, children);
    await settingsRepository.saveSettings(connection, { activeCaseId: caseRecord.id });
  });
  return caseRecord.id;
}

export function switchCase(context, caseId) {
  return updateSettings(context, { activeCaseId: caseId });
}

/** Returns the case, with the `recordCounts` that its editor and its deletion depend on. */
export function getCaseOverview(context, caseId) {
  return context.database.read(async (connection) => ({
    ...(await caseRepository.getCase(connection, caseId)),
    recordCounts: {
      nights: await caseRepository.countNightDates(connection, caseId),
      payments: await paymentRepository.countRecords(connection, caseId),
      calls: await callRepository.countRecords(connection, caseId),
      reminders: await reminderRepository.countRecords(connection, caseId),
      documents: await documentRepository.countRecords(connection, caseId),
      letters: await letterRepository.countRecords(connection, caseId),
    },
  }));
}

async function findRemovedChildren(connection, storedCase, keptChildren) {
  const keptIds = keptChildren.map(({ id }) => id);
  const removedChildren = [];
  for (const { id, name } of storedCase.children.filter((child) => !keptIds.includes(child.id))) {
    const nightCount = await nightRepository.countRecords(connection, storedCase.id, {
      where: 'childId = ?',
      parameters: [id],
    });
    removedChildren.push({ id, name, nightCount });
  }
  return removedChildren;
}

/** Validates `input`, and lists the children whose nights `updateCase` would delete. */
export async function listNightDeletions(context, caseId, input) {
  const { children } = parseCase(context, input);
  return context.database.read(async (connection) => {
    const storedCase = await caseRepository.getCase(connection, caseId);
    const removedChildren = await findRemovedChildren(connection, storedCase, children);
    return removedChildren.filter(({ nightCount }) => nightCount > 0);
  });
}

async function deleteChildren(connection, caseId, removedChildren, confirmedChildIds) {
  for (const { id, nightCount } of removedChildren) {
    if (nightCount > 0 && !confirmedChildIds.includes(id)) {
      throw new AppError(
        'childHasNights',
        `confirmedChildIds must include child ${id}, whose nightCount is ${nightCount}`,
      );
    }
    await childRepository.deleteRecords(connection, caseId, [id]);
  }
}

/** Removing a child deletes their nights, so `confirmedChildIds` must name any who have some. */
export async function updateCase(context, caseId, input, { confirmedChildIds = [] } = {}) {
  const { children, ...fields } = parseCase(context, input);
  await writeCases(context, async (connection) => {
    const storedCase = await caseRepository.getCase(connection, caseId);
    // A payment has no direction of its own, so another role would reverse who owes the arrears.
    const isRoleChanged = fields.role !== storedCase.role;
    if (isRoleChanged && (await paymentRepository.countRecords(connection, caseId)) > 0) {
      throw createValidationError({ role: FIXED_ROLE_MESSAGE });
    }
    const removedChildren = await findRemovedChildren(connection, storedCase, children);
    await deleteChildren(connection, caseId, removedChildren, confirmedChildIds);
    await saveChildren(context, connection, caseId, children);
    const updatedCase = createChanges(context, { ...storedCase, ...fields });
    await caseRepository.updateCase(connection, caseId, updatedCase);
  });
}

async function saveArchived(context, connection, caseId, archived) {
  const storedCase = await caseRepository.getCase(connection, caseId);
  const updatedCase = createChanges(context, { ...storedCase, archived });
  await caseRepository.updateCase(connection, caseId, updatedCase);
}

/** When `caseId` is the active case, makes another one active, preferring an open one. */
async function deactivateCase(connection, caseId) {
  const settings = await settingsRepository.getSettings(connection);
  const otherCases = (await caseRepository.listCases(connection)).filter(({ id }) => id !== caseId);
  const activeCase = selectActiveCase({ cases: otherCases, settings });
  await settingsRepository.saveSettings(connection, { activeCaseId: activeCase?.id ?? null });
}

/** Hides a case from the switcher and keeps its records. One case always stays open. */
export async function archiveCase(context, caseId) {
  await writeCases(context, async (connection) => {
    const cases = await caseRepository.listCases(connection);
    if (!cases.some(({ id, archived }) => id !== caseId && !archived)) {
      throw new AppError('lastOpenCase', `caseId ${caseId} is the only open case`);
    }
    await saveArchived(context, connection, caseId, true);
    await deactivateCase(connection, caseId);
  });
  await reconcileNotifications(context);
}

export async function reopenCase(context, caseId) {
  await writeCases(context, (connection) => saveArchived(context, connection, caseId, false));
  await reconcileNotifications(context);
}

// Temporary exports stay until the next launch. One may be a backup made just before the deletion,
// which another Android app is still reading.
async function deleteCaseFiles({ files }, caseId) {
  try {
    await files.deletePath(getCaseDirectory(caseId));
  } catch (error) {
    throw new AppError('caseFilesRemain', `Deleting the files of case ${caseId} failed`, {
      cause: error,
    });
  }
}

/** Deletes a case's rows, files and notifications. `input.confirmation` is the typed case name. */
export async function deleteCase(context, caseId, input) {
  await writeCases(context, async (connection) => {
    const { nickname } = await caseRepository.getCase(connection, caseId);
    parseInput(createDeletionSchema(nickname), input);
    await caseRepository.deleteCase(connection, caseId);
    await deactivateCase(connection, caseId);
  });
  try {
    await deleteCaseFiles(context, caseId);
  } finally {
    await reconcileNotifications(context);
  }
}
