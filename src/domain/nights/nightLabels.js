import { formatNearbyDay, formatShortDay } from '../dates.js';
import { groupBy } from '../groupBy.js';
import { isUserPayer, WINDOW_DAY_COUNT } from '../sharedCare.js';
import { formatCount, formatList } from '../text.js';

/** Returns "you" or the other parent's label, for use inside a sentence. */
export function getParentName(caseRecord, withUser) {
  return withUser ? 'you' : caseRecord.otherParentLabel;
}

export function getPayerName(caseRecord) {
  return getParentName(caseRecord, isUserPayer(caseRecord.role));
}

/** Returns "With me" or "With Jo", for options and legends. */
export function getStayLabel(caseRecord, withUser) {
  return withUser ? 'With me' : `With ${caseRecord.otherParentLabel}`;
}

export function getBandLabel(band) {
  return `Band ${band.label.toLowerCase()}`;
}

export function describeNextBand({ nextBand, nightsToNextBand }) {
  return nextBand
    ? `${formatCount(nightsToNextBand, 'more night')} to band ${nextBand.label}`
    : 'This is the highest band';
}

/** Takes a summary whose records start inside or after its window. */
export function describeCoverage({ firstRecordedDate, endDate }, today) {
  const coverage = endDate === today ? 'cover less than a year' : "don't cover all of those days";
  return `Your records ${coverage}. The first night is ${formatShortDay(firstRecordedDate)}.`;
}

/** Formats as "12", or as "9–12" when the children's `counts` differ. */
export function formatCountRange(counts) {
  const [lowest, highest] = [Math.min(...counts), Math.max(...counts)];
  return lowest === highest ? String(lowest) : `${lowest}–${highest}`;
}

/** Formats as "1 night" or "9–12 nights". */
export function formatNightCounts(counts) {
  const range = formatCountRange(counts);
  return `${range} ${range === '1' ? 'night' : 'nights'}`;
}

function describeEntry({ status, withUser }, caseRecord) {
  const stay = `with ${getParentName(caseRecord, withUser)}`;
  const descriptions = {
    stayed: stay,
    planned: `planned ${stay}`,
    missed: `planned ${stay} but didn't happen`,
  };
  return descriptions[status];
}

/** Describes one date's `nights` in lower case, and names the children where they differ. */
export function describeNights(nights, caseRecord) {
  if (nights.length === 0) {
    return 'not logged';
  }
  const groups = groupBy(nights, (night) => describeEntry(night, caseRecord));
  return [...groups]
    .map(([description, group]) => {
      const names = caseRecord.children
        .filter((child) => group.some((night) => night.childId === child.id))
        .map((child) => child.name);
      const isEveryChild = names.length === caseRecord.children.length;
      return isEveryChild ? description : `${formatList(names)} ${description}`;
    })
    .join('; ');
}

/** Describes newly added `nights`, as in "3 nights with you logged and 2 nights planned". */
export function describeAddedNights(nights, caseRecord) {
  const countDates = (status) =>
    new Set(nights.filter((night) => night.status === status).map(({ date }) => date)).size;
  const stayedCount = countDates('stayed');
  const plannedCount = countDates('planned');
  const payer = `with ${getPayerName(caseRecord)}`;
  if (stayedCount === 0) {
    return `${formatCount(plannedCount, 'night')} ${payer} planned`;
  }
  const loggedText = `${formatCount(stayedCount, 'night')} ${payer} logged`;
  return plannedCount === 0
    ? loggedText
    : `${loggedText} and ${formatCount(plannedCount, 'night')} planned`;
}

export function describeWindowCount(nightCount) {
  return `${formatCount(nightCount, 'night')} in ${WINDOW_DAY_COUNT} days`;
}

/** Formats as "Fri 8 Jan" or "Fri 8 Jan to Sun 10 Jan". */
export function formatNightRange({ fromDay, toDay }, today) {
  return [...new Set([fromDay, toDay])].map((day) => formatNearbyDay(day, today)).join(' to ');
}

/** Formats as "Jan 2027". */
export function formatShortMonth(day) {
  return formatShortDay(day).replace(/^\d+ /, '');
}

export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
