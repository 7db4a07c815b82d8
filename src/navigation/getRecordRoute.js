const ROUTES_BY_RECORD_TYPE = {
  call: { name: 'CallEditor', idParam: 'callId' },
  payment: { name: 'PaymentEditor', idParam: 'paymentId' },
  document: { name: 'Document', idParam: 'documentId' },
  letter: { name: 'LetterEditor', idParam: 'letterId' },
};

/** Returns the `{ name, params }` of the route that shows a record. */
export function getRecordRoute(recordType, recordId) {
  const { name, idParam } = ROUTES_BY_RECORD_TYPE[recordType];
  return { name, params: { [idParam]: recordId } };
}
