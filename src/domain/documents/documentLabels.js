import { countDaysBetween } from '../dates.js';
import { isPhoto } from './fileFormats.js';
import { formatCount } from '../text.js';

const URGENT_DAY_COUNT = 3;
const NEAR_DAY_COUNT = 14;

export const DOCUMENT_KIND_LABELS = {
  decision: 'Decision',
  received: 'Letter received',
  evidence: 'Evidence',
  other: 'Other',
};

export const DECISION_TYPE_LABELS = {
  firstCalculation: 'First calculation',
  annualReview: 'Annual review',
  changeOfCircumstances: 'Change of circumstances',
  sharedCare: 'Shared care',
  variation: 'Variation',
  other: 'Other decision',
  reconsiderationNotice: 'Reconsideration notice',
  complaintResponse: 'Final complaint response',
};

const DECISION_STAGE_LABELS = {
  received: 'Received',
  reconsiderationRequested: 'Reconsideration requested',
  noticeReceived: 'Notice received',
  appealed: 'Appealed',
  closed: 'Closed',
};

export const DEADLINE_ACTION_LABELS = {
  reconsideration: 'Challenge the decision',
  appeal: 'Appeal to the tribunal',
  caseExaminer: 'Contact the Case Examiner',
};

const DEFAULT_DECISION_TITLES = {
  firstCalculation: 'First calculation',
  other: 'Decision',
  reconsiderationNotice: 'Mandatory reconsideration notice',
  complaintResponse: 'Final complaint response',
};

export function getDefaultDecisionTitle(decisionType) {
  return DEFAULT_DECISION_TITLES[decisionType] ?? `${DECISION_TYPE_LABELS[decisionType]} decision`;
}

export function getStageLabel({ decisionType, decisionStage }) {
  return decisionType === 'complaintResponse' && decisionStage === 'appealed'
    ? 'With the Case Examiner'
    : DECISION_STAGE_LABELS[decisionStage];
}

/** Returns the `{ label, tone }` of a deadline's countdown. */
export function getDeadlineBadge(deadlineDate, today) {
  const dayCount = countDaysBetween(today, deadlineDate);
  if (dayCount < 0) {
    return { label: 'Deadline passed', tone: 'error' };
  }
  const label = dayCount === 0 ? 'Last day' : `${formatCount(dayCount, 'day')} left`;
  if (dayCount <= URGENT_DAY_COUNT) {
    return { label, tone: 'error' };
  }
  return { label, tone: dayCount <= NEAR_DAY_COUNT ? 'warning' : 'brand' };
}

export function countPages(files) {
  return files.reduce((total, file) => total + file.pageCount, 0);
}

/** Formats a document's `files` as "2 photos" or "3 pages". */
export function describeFiles(files) {
  return formatCount(countPages(files), files.every(isPhoto) ? 'photo' : 'page');
}

/** Formats the position of `files[index]` in its document as "Page 1" or "Pages 2 to 4". */
export function getPageRangeLabel(files, index) {
  const firstPageNumber = countPages(files.slice(0, index)) + 1;
  const lastPageNumber = countPages(files.slice(0, index + 1));
  return firstPageNumber === lastPageNumber
    ? `Page ${firstPageNumber}`
    : `Pages ${firstPageNumber} to ${lastPageNumber}`;
}
