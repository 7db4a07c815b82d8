import { PACK_PURPOSES } from '../../content/packPurposes.js';
import { ROLE_LABELS } from '../../domain/cases/caseLabels.js';
import { formatLongDay } from '../../domain/dates.js';
import { groupBy } from '../../domain/groupBy.js';
import { formatPence } from '../../domain/money.js';
import { describeBalance, splitAmountsDue } from '../../domain/pack/ledgerFigures.js';
import { splitLines } from '../../domain/letters/profileSchema.js';
import { WINDOW_DAY_COUNT } from '../../domain/sharedCare.js';
import { formatCount, formatList } from '../../domain/text.js';
import { markup } from '../html.js';
import { renderDetail, renderFacts, renderHeading, renderTypedText } from './sharedMarkup.js';

function renderFigure(figure, detail) {
  return markup`<div class="figure unbroken"><strong>${figure}</strong>${renderDetail(detail)}</div>`;
}

function describeBand({ numerator, label }) {
  return numerator === 0 ? 'no shared-care band' : `shared-care band ${label}`;
}

function renderNightFigures({ summary, reference }) {
  const windowText = `the ${WINDOW_DAY_COUNT} days to ${formatLongDay(summary.endDate)}`;
  const coverage = summary.coversFullYear ? '' : ' The records cover only part of those days.';
  return [...groupBy(summary.children, (child) => child.nightCount)].map(([nightCount, children]) =>
    renderFigure(
      `${formatCount(nightCount, 'night')} · ${describeBand(children[0].band)}`,
      markup`${renderTypedText(formatList(children.map(({ name }) => name)))}, with the paying parent in ${windowText}.${coverage} See item ${reference}.`,
    ),
  );
}

/** The sentences add up to the closing balance, so that a reader can check them on the cover. */
function renderPaymentFigure({ schedule, reference }) {
  const { arrearsPence, creditPence, netPence, closingBalancePence } = schedule;
  const { alreadyOwedPence, fellDuePence } = splitAmountsDue(schedule);
  const earlierPence = schedule.openingBalancePence + alreadyOwedPence;
  const sentences = [
    `As at ${formatLongDay(schedule.asAtDay)}.`,
    earlierPence !== 0 && `Brought forward: ${describeBalance(earlierPence)}.`,
    `${formatPence(fellDuePence)} fell due and ${formatPence(schedule.totalPaidPence)} was paid in the period.`,
    closingBalancePence !== netPence &&
      `With amounts not yet late or paid in advance, the balance is ${describeBalance(closingBalancePence)}.`,
    `See item ${reference}.`,
  ];
  const netText = creditPence > 0 ? ` · ${describeBalance(netPence)} after overpayments` : '';
  return renderFigure(
    `${formatPence(arrearsPence)} in arrears${netText}`,
    sentences.filter(Boolean).join(' '),
  );
}

/** Only a whole schedule yields a figure: a total of individually picked records would mislead. */
function renderKeyFigures(items) {
  const renderers = { nights: renderNightFigures, payments: renderPaymentFigure };
  const figures = items.flatMap((item) => renderers[item.type]?.(item) ?? []);
  return figures.length > 0 && markup`<h2>Key figures from these records</h2>${figures}`;
}

function listContactFacts({ addressLines, postcode, phone, email }) {
  return [
    { label: 'Address', value: [...addressLines, postcode].filter(Boolean).join(', ') },
    { label: 'Phone', value: phone },
    { label: 'Email', value: email },
  ].filter(({ value }) => value);
}

export function renderCover(content) {
  const { purpose, profile, caseRecord, rangeFrom, rangeTo, today, items } = content;
  const facts = [
    { label: 'Prepared by', value: profile.fullName },
    { label: 'Role', value: ROLE_LABELS[caseRecord.role] },
    ...(content.includesContactDetails ? listContactFacts(profile) : []),
    { label: 'Case reference', value: content.caseReference },
    {
      label: caseRecord.children.length === 1 ? 'Child' : 'Children',
      value: formatList(caseRecord.children.map(({ name }) => name)),
    },
    { label: 'Period', value: `${formatLongDay(rangeFrom)} to ${formatLongDay(rangeTo)}` },
    { label: 'Date prepared', value: formatLongDay(today) },
    { label: 'Contents', value: `A statement, an index and ${formatCount(items.length, 'item')}` },
  ];
  return markup`<div class="cover">
    ${renderHeading({ eyebrow: 'Child maintenance', title: PACK_PURPOSES[purpose].coverTitle })}
    ${renderFacts(facts.map(({ label, value }) => ({ label, value: renderTypedText(value) })))}
    ${renderKeyFigures(items)}
    <div class="declaration">This pack is the parent’s own record. It was not produced or checked by the Child Maintenance Service, and its figures are worked out from what the parent recorded.</div>
  </div>`;
}

function renderSignatureLine(label, value) {
  return markup`<tr><td class="label">${label}</td><td class="line">${value}</td></tr>`;
}

/** Each line that the user typed becomes a numbered paragraph. */
export function renderStatement({ statement, profile, caseRecord }) {
  const paragraphs = splitLines(statement);
  const declaration =
    paragraphs.length > 0
      ? 'I believe that the facts stated in this statement, and the records in this pack, are true.'
      : 'I believe that the records in this pack are true.';
  return markup`
    ${renderHeading({
      eyebrow: ROLE_LABELS[caseRecord.role],
      title: profile.fullName ? `Statement of ${profile.fullName}` : 'Statement',
    })}
    <ol class="paragraphs">${paragraphs.map(
      (paragraph) => markup`<li><div class="typed" dir="auto">${paragraph}</div></li>`,
    )}</ol>
    <div class="signature unbroken">
      <p>${declaration}</p>
      <table>
        ${renderSignatureLine('Signed')}
        ${renderSignatureLine('Name', renderTypedText(profile.fullName))}
        ${renderSignatureLine('Date')}
      </table>
    </div>`;
}
