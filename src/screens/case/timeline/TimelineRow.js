import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { ListRow } from '../../../components/cards/ListRow.js';
import { getLetterTitle } from '../../../content/letters/index.js';
import { useCase } from '../../../context/CaseContext.js';
import { useToday } from '../../../context/ServiceContext.js';
import { summarizePayment } from '../../../domain/payments/arrears.js';
import { getCallTitle } from '../../../domain/calls/callLabels.js';
import { formatNearbyDay } from '../../../domain/dates.js';
import {
  DOCUMENT_KIND_LABELS,
  getDeadlineBadge,
} from '../../../domain/documents/documentLabels.js';
import { formatPence } from '../../../domain/money.js';
import { getPaymentBadge } from '../../../domain/payments/paymentLabels.js';
import { describeWeek } from '../../../domain/timeline/timelineLabels.js';
import { getRecordRoute } from '../../../navigation/getRecordRoute.js';
import { openSection } from '../../../navigation/openSection.js';
import { BandChangeMarker } from './BandChangeMarker.js';

// The month heading above a row gives the year.
function formatSubtitle(date, detail) {
  return [formatNearbyDay(date, date), detail].filter(Boolean).join(' · ');
}

function getWeekRow(entry, { caseRecord }) {
  const { title, subtitle, missedLabel } = describeWeek(entry, caseRecord);
  const badge = missedLabel && { label: missedLabel, tone: 'warning' };
  return { icon: 'moon', title, subtitle, badge };
}

function getPaymentRow({ date, record, receipts }, { caseRecord, today }) {
  const summary = summarizePayment(record, receipts, today);
  const amountName = record.kind === 'openingBalance' ? 'opening balance' : 'due';
  return {
    icon: 'cash',
    title: `${formatPence(record.amountDuePence)} ${amountName}`,
    subtitle: formatSubtitle(date),
    badge: getPaymentBadge(summary, caseRecord.role),
  };
}

function getCallRow({ date, record }) {
  return {
    icon: 'call',
    title: getCallTitle(record),
    subtitle: formatSubtitle(date, record.summary),
    subtitleLineCount: 2,
  };
}

function getDocumentRow({ date, record }, { today }) {
  return {
    icon: 'document-text',
    title: record.title,
    subtitle: formatSubtitle(date, DOCUMENT_KIND_LABELS[record.kind]),
    badge: record.deadlineDate && getDeadlineBadge(record.deadlineDate, today),
  };
}

function getLetterRow({ date, record }) {
  return {
    icon: 'mail',
    title: getLetterTitle(record.templateKey),
    subtitle: formatSubtitle(date, 'Your letter'),
    badge: record.sentDate
      ? { label: 'Sent', tone: 'success' }
      : { label: 'Not sent', tone: 'neutral' },
  };
}

const ROW_GETTERS = {
  nights: getWeekRow,
  payment: getPaymentRow,
  call: getCallRow,
  document: getDocumentRow,
  letter: getLetterRow,
};

export const TimelineRow = memo(function TimelineRow({ entry }) {
  const navigation = useNavigation();
  const caseRecord = useCase();
  const today = useToday();
  const openMonth = () => openSection(navigation, 'nights', { date: entry.date });

  function openRecord() {
    const { name, params } = getRecordRoute(entry.type, entry.id);
    navigation.navigate(name, params);
  }

  if (entry.type === 'bandChange') {
    return <BandChangeMarker entry={entry} onPress={openMonth} />;
  }
  return (
    <ListRow
      {...ROW_GETTERS[entry.type](entry, { caseRecord, today })}
      onPress={entry.type === 'nights' ? openMonth : openRecord}
    />
  );
});
