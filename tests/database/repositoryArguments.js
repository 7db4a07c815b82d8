// The arguments after `(connection, caseId)` for each repository function, chosen to match the
// rows of a target case. caseIsolation.test.js fails for a function that has no entry here.

const PERIOD = { fromDay: '2000-01-01', toDay: '2100-01-01' };
const LIMIT = 10_000;
const LIMITED_PERIOD = { ...PERIOD, limit: LIMIT };
const PAST_TIMESTAMP = '2000-01-01T00:00:00.000Z';
const FUTURE_TIMESTAMP = '2100-01-01T00:00:00.000Z';
const LINKED_TABLES = {
  call: 'calls',
  payment: 'payments',
  document: 'documents',
  letter: 'letters',
};

/** These hold no case's rows, or list the cases themselves. */
export const UNSCOPED_FUNCTIONS = [
  'caseRepository.insertCase',
  'caseRepository.listCases',
  'profileRepository.getProfile',
  'profileRepository.saveProfile',
  'settingsRepository.getSettings',
  'settingsRepository.saveSettings',
];

/** The functions of createCaseRepository, for one of the target's `record`s in that table. */
export function getGenericArguments(record) {
  return {
    listRecords: [[], [{ where: 'FALSE OR id = ?', parameters: [record.id] }]],
    getRecord: [[record.id]],
    countRecords: [[], [{ where: 'FALSE OR id = ?', parameters: [record.id] }]],
    insertRecords: [[[{ ...record, id: 'inserted-id' }]]],
    updateRecord: [[record.id, { updatedAt: FUTURE_TIMESTAMP }]],
    deleteRecords: [[[record.id]]],
  };
}

/** `rows` holds the target's rows by table name. Each value is a list of argument lists. */
export function getSpecialArguments(rows) {
  const getValues = (tableName, column = 'id') =>
    rows[tableName].map((row) => row[column]).filter(Boolean);
  const [reminderId] = getValues('reminders');
  const [documentId] = getValues('documents');
  const linkedIds = getValues('reminders', 'linkedId');
  const linkedTypes = Object.keys(LINKED_TABLES);
  return {
    callRepository: { searchRecords: [['e', LIMIT]] },
    caseRepository: {
      getCase: [[]],
      countNightDates: [[]],
      updateCase: [[{ ...rows.cases[0], nickname: 'Changed' }]],
      deleteCase: [[]],
    },
    documentFileRepository: { listForDocuments: [[getValues('documents')]] },
    documentRepository: {
      findDocument: [[documentId]],
      searchDocuments: [[{ searchText: 'e' }, LIMIT]],
      listByDeadline: [[PERIOD.fromDay]],
    },
    letterRepository: { findDecisionDraft: [[documentId]], listSummaries: [[LIMIT]] },
    linkedRecordRepository: {
      findLinkedRecord: linkedTypes.map((linkedType) => [
        { linkedType, linkedId: getValues(LINKED_TABLES[linkedType])[0] },
      ]),
      listLinkableRecords: linkedTypes.map((linkedType) => [
        { linkedType, beforeDay: PERIOD.toDay, limit: LIMIT },
      ]),
    },
    nightNoteRepository: { listBetween: [[PERIOD.fromDay, PERIOD.toDay]] },
    nightRepository: {
      listBetween: [[PERIOD.fromDay, PERIOD.toDay]],
      listPlannedBefore: [[PERIOD.toDay]],
      countStayedNights: [[{ ...PERIOD, withUser: true }]],
      listStayedDates: [[{ ...PERIOD, withUser: true }]],
      findFirstRecordedNight: [[]],
    },
    packDraftRepository: { deleteDraft: [[]] },
    packItemRepository: {
      listCalls: [[getValues('calls')]],
      listDocuments: [[getValues('documents')]],
      listDocumentFiles: [[getValues('documents')]],
      listLetters: [[getValues('letters')]],
      listNights: [[getValues('nights', 'date')]],
      listNightNotes: [[getValues('nightNotes', 'date')]],
      listPayments: [[getValues('payments')]],
      listReceipts: [[getValues('payments')]],
      findItemIds: ['night', ...linkedTypes].map((type) => [
        type,
        { rangeFrom: PERIOD.fromDay, rangeTo: PERIOD.toDay },
      ]),
      findEarliestDate: [[]],
    },
    paymentRepository: {
      getTotals: [[PERIOD.toDay]],
      listDueBetween: [[LIMITED_PERIOD]],
      listShort: [[{ today: PERIOD.toDay, limit: LIMIT }]],
      listUpcoming: [[{ today: PERIOD.fromDay, limit: LIMIT }]],
    },
    receiptRepository: { listForPayments: [[getValues('payments')]] },
    recordCountRepository: { hasRecords: [[]] },
    reminderRepository: {
      findRecord: [[reminderId]],
      listOpen: [[LIMIT]],
      listDone: [[LIMIT]],
      listUpcoming: [[PAST_TIMESTAMP, LIMIT]],
      listOverdue: [[FUTURE_TIMESTAMP, LIMIT]],
      listNotificationCandidates: [[PAST_TIMESTAMP]],
      listGenerated: [[linkedIds]],
      deleteLinked: [[linkedIds]],
      setNotificationId: [[reminderId, 'changed-id']],
    },
    timelineRepository: {
      countWeeklyNights: [[{ ...LIMITED_PERIOD, withUser: true }]],
      listPayments: [[LIMITED_PERIOD]],
      listDocuments: [[LIMITED_PERIOD]],
      listLetters: [[LIMITED_PERIOD]],
      listCalls: [[LIMITED_PERIOD]],
      listReceipts: [[getValues('payments'), PERIOD.toDay]],
    },
  };
}
