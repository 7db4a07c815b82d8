// Calls every repository function with the IDs of a target case's rows. On behalf of any other
// case, it must leave those rows unchanged and return what it would if the target did not exist.
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { loadDemoCase } from '../../dev/demo/loadDemoCase.js';
import { letterRepository } from '../../src/database/repositories/letterRepository.js';
import { packDraftRepository } from '../../src/database/repositories/packDraftRepository.js';
import { packRepository } from '../../src/database/repositories/packRepository.js';
import { reminderRepository } from '../../src/database/repositories/reminderRepository.js';
import { insertRows } from '../support/caseRecords.js';
import { addTestCase, createTestContext, TEST_TODAY } from '../support/testContext.js';
import {
  getGenericArguments,
  getSpecialArguments,
  UNSCOPED_FUNCTIONS,
} from './repositoryArguments.js';

const REPOSITORY_DIRECTORY = path.join(__dirname, '../../src/database/repositories');

const SCOPED_FUNCTIONS = readdirSync(REPOSITORY_DIRECTORY)
  .flatMap((fileName) => Object.entries(require(path.join(REPOSITORY_DIRECTORY, fileName))))
  .flatMap(([repositoryName, repository]) =>
    Object.keys(repository).map((functionName) => ({
      name: `${repositoryName}.${functionName}`,
      repositoryName,
      repository,
      functionName,
    })),
  )
  .filter(({ name }) => !UNSCOPED_FUNCTIONS.includes(name));

let context;
let targetCaseId;
let otherCaseIds;
let targetRows;

async function readCaseRows(connection, caseId) {
  const tables = await connection.getAll(
    `SELECT tables.name FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
     WHERE tables.type = 'table' AND columns.name = 'caseId'`,
  );
  const rows = { cases: await connection.getAll('SELECT * FROM cases WHERE id = ?', [caseId]) };
  for (const { name } of tables) {
    rows[name] = await connection.getAll(`SELECT * FROM ${name} WHERE caseId = ? ORDER BY rowid`, [
      caseId,
    ]);
  }
  return rows;
}

/** Adds the kinds of row that the demo case lacks. */
async function insertRemainingRows(caseId) {
  const { documents } = await context.database.read((connection) =>
    readCaseRows(connection, caseId),
  );
  const fields = { decision: { id: documents[0].id } };
  await insertRows(context, letterRepository, caseId, [
    { templateKey: 'reconsideration', letterDate: TEST_TODAY, fields, body: '', status: 'draft' },
  ]);
  await insertRows(context, reminderRepository, caseId, [
    {
      title: 'Done',
      at: '2027-01-01T10:00:00.000Z',
      alertMinutesBefore: 0,
      done: true,
      isManual: true,
    },
  ]);
  await insertRows(context, packDraftRepository, caseId, [{ draft: {} }]);
  await insertRows(context, packRepository, caseId, [
    {
      purpose: 'Appeal',
      statement: '',
      rangeFrom: TEST_TODAY,
      rangeTo: TEST_TODAY,
      itemRefs: [],
      filePath: `cases/${caseId}/pack.pdf`,
      sizeBytes: 1,
      pageCount: 1,
      includesContactDetails: false,
    },
  ]);
}

async function listArgumentLists({ name, repositoryName, repository, functionName }) {
  let argumentLists = getSpecialArguments(targetRows)[repositoryName]?.[functionName];
  if (!argumentLists && repository.listRecords) {
    const [record] = await context.database.read((connection) =>
      repository.listRecords(connection, targetCaseId),
    );
    argumentLists = getGenericArguments(record)[functionName];
  }
  if (!argumentLists) {
    throw new Error(`${name} has no entry in tests/database/repositoryArguments.js`);
  }
  return argumentLists;
}

/** Returns what `callFunction(connection)` did, then rolls it back. */
function observeCall(callFunction, { hasTarget }) {
  return context.database.read(async (connection) => {
    await connection.execute('BEGIN');
    try {
      if (!hasTarget) {
        await connection.run('DELETE FROM cases WHERE id = ?', [targetCaseId]);
      }
      const rowsBefore = JSON.stringify(await readCaseRows(connection, targetCaseId));
      const result = await callFunction(connection).catch((error) => error.message);
      const rowsAfter = JSON.stringify(await readCaseRows(connection, targetCaseId));
      return { result, isTargetChanged: rowsAfter !== rowsBefore };
    } finally {
      await connection.execute('ROLLBACK');
    }
  });
}

/** Returns a `{ withTarget, withoutTarget }` pair of observations for each argument list. */
async function observeFunction(scopedFunction, caseId) {
  const { repository, functionName } = scopedFunction;
  const observations = [];
  for (const argumentList of await listArgumentLists(scopedFunction)) {
    const callFunction = (connection) =>
      repository[functionName](connection, caseId, ...argumentList);
    observations.push({
      withTarget: await observeCall(callFunction, { hasTarget: true }),
      withoutTarget: await observeCall(callFunction, { hasTarget: false }),
    });
  }
  return observations;
}

beforeAll(async () => {
  context = await createTestContext();
  targetCaseId = (await loadDemoCase(context, { yearCount: 1 })).id;
  await insertRemainingRows(targetCaseId);
  const filledCase = await loadDemoCase(context, { yearCount: 1, role: 'receiver' });
  const emptyCase = await addTestCase(context);
  otherCaseIds = [filledCase.id, emptyCase.id];
  targetRows = await context.database.read((connection) => readCaseRows(connection, targetCaseId));
});

test('the target case has a row in every case-scoped table', () => {
  expect(Object.keys(targetRows).filter((name) => targetRows[name].length === 0)).toEqual([]);
});

describe.each(SCOPED_FUNCTIONS)('$name', (scopedFunction) => {
  test("neither reads nor changes another case's rows", async () => {
    for (const caseId of otherCaseIds) {
      for (const { withTarget, withoutTarget } of await observeFunction(scopedFunction, caseId)) {
        expect(withTarget).toEqual({ result: withoutTarget.result, isTargetChanged: false });
      }
    }
  });

  // The control: arguments that matched nothing would pass the test above whatever the SQL did.
  test('reaches those rows on behalf of the target case', async () => {
    for (const { withTarget, withoutTarget } of await observeFunction(
      scopedFunction,
      targetCaseId,
    )) {
      expect(withTarget).not.toEqual(withoutTarget);
    }
  });
});
