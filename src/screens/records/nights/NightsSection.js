import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { QueryBoundary } from '../../../components/common/QueryBoundary.js';
import { ScrollPage } from '../../../components/layout/Screen.js';
import { useCase } from '../../../context/CaseContext.js';
import { useServiceContext, useToday } from '../../../context/ServiceContext.js';
import { formatNearbyDay } from '../../../domain/dates.js';
import { getPayerName } from '../../../domain/nights/nightLabels.js';
import { usePlanAccess } from '../../../hooks/usePlanAccess.js';
import { useServiceQuery } from '../../../hooks/useServiceQuery.js';
import { useToast } from '../../../hooks/useToast.js';
import { useUndoToast } from '../../../hooks/useUndoToast.js';
import { undoNightChange } from '../../../services/nightChanges.js';
import { toggleNight } from '../../../services/nightLogService.js';
import { getNightsOverview, listNights } from '../../../services/nightService.js';
import { MonthCalendar } from './MonthCalendar.js';
import { NightActions } from './NightActions.js';
import { NightSheet } from './NightSheet.js';
import { SelectionBar } from './SelectionBar.js';
import { SharedCareHeader } from './SharedCareHeader.js';
import { useRangeSelection } from './useRangeSelection.js';

function describeTap(action, { date, caseRecord, today }) {
  const day = formatNearbyDay(date, today);
  if (action === 'remove') {
    return `${day} removed`;
  }
  return `${day} ${date > today ? 'planned' : 'logged'} with ${getPayerName(caseRecord)}`;
}

export function NightsSection() {
  const context = useServiceContext();
  const navigation = useNavigation();
  const caseRecord = useCase();
  const today = useToday();
  const toast = useToast();
  const showUndoToast = useUndoToast(undoNightChange);
  const { canEdit } = usePlanAccess();
  const selection = useRangeSelection();
  const requestedDay = useRoute().params?.date ?? today;
  const [endDate, setEndDate] = useState(null);
  const [editedRange, setEditedRange] = useState(null);
  const query = useServiceQuery(
    getNightsOverview,
    [caseRecord.id, requestedDay, endDate ?? today],
    { keepPreviousData: true },
  );
  const editNight = (date) => setEditedRange({ fromDay: date, toDay: date });

  // Not a useAction, which would drop a quick tap on a second day.
  async function toggleDay(date) {
    try {
      // The month on screen may not have reloaded since a note was saved.
      const { notes } = await listNights(context, caseRecord.id, date, date);
      if (notes.length > 0) {
        editNight(date);
        return;
      }
      const change = await toggleNight(context, caseRecord.id, date);
      if (change.action === 'edit') {
        editNight(date);
      } else {
        showUndoToast(describeTap(change.action, { date, caseRecord, today }), change);
      }
    } catch (error) {
      toast.showError(error);
    }
  }

  function handlePressDay(date) {
    if (selection.isActive) {
      selection.extendSelection(date);
    } else if (!canEdit) {
      editNight(date);
    } else {
      toggleDay(date);
    }
  }

  function handleSaved() {
    setEditedRange(null);
    selection.clearSelection();
  }

  return (
    <>
      <QueryBoundary query={query}>
        {({ summary, month }) => (
          <ScrollPage>
            <SharedCareHeader summary={summary} onChangeEndDate={setEndDate} />
            <MonthCalendar
              month={month}
              requestedDay={requestedDay}
              selectedRange={selection.range}
              onChangeMonth={(date) => navigation.setParams({ date })}
              onPressDay={handlePressDay}
              onLongPressDay={canEdit ? selection.startSelection : editNight}
            />
            <NightActions
              monthStart={month.monthStart}
              onStartSelection={selection.startSelection}
            />
          </ScrollPage>
        )}
      </QueryBoundary>
      {selection.isActive && (
        <SelectionBar
          range={selection.range}
          onEdit={() => setEditedRange(selection.range)}
          onClose={selection.clearSelection}
        />
      )}
      {editedRange && (
        <NightSheet
          range={editedRange}
          onSaved={handleSaved}
          onClose={() => setEditedRange(null)}
        />
      )}
    </>
  );
}
