import { useState } from 'react';
import { ActionTile } from '../../components/cards/ActionTile.js';
import { useCase } from '../../context/CaseContext.js';
import { useServiceContext, useToday } from '../../context/ServiceContext.js';
import { formatNearbyDay } from '../../domain/dates.js';
import { getCurrentNightDate, getTapAction } from '../../domain/nights/nightEntries.js';
import { getPayerName } from '../../domain/nights/nightLabels.js';
import { useAction } from '../../hooks/useAction.js';
import { useCurrentTimestamp } from '../../hooks/useCurrentTimestamp.js';
import { usePlanAccess } from '../../hooks/usePlanAccess.js';
import { useServiceQuery } from '../../hooks/useServiceQuery.js';
import { useUndoToast } from '../../hooks/useUndoToast.js';
import { undoNightChange } from '../../services/nightChanges.js';
import { logNights } from '../../services/nightLogService.js';
import { listNights } from '../../services/nightService.js';
import { NightSheet } from '../records/nights/NightSheet.js';

/** Logs tonight in one tap. Once tonight has details, a tap opens them instead. */
export function LogTonightTile() {
  const context = useServiceContext();
  const caseRecord = useCase();
  const today = useToday();
  const date = getCurrentNightDate(useCurrentTimestamp());
  const showUndoToast = useUndoToast(undoNightChange);
  const { requireEditAccess } = usePlanAccess();
  const [editedRange, setEditedRange] = useState(null);
  const nights = useServiceQuery(listNights, [caseRecord.id, date, date]).data?.nights ?? [];
  const isLogged = nights.some((night) => night.status !== 'planned');
  const tonight = { fromDay: date, toDay: date };
  const nightName = date === today ? 'Tonight' : formatNearbyDay(date, today);

  const logTonight = useAction(async () => {
    const change = await logNights(context, caseRecord.id, tonight);
    if (change.dateCount > 0) {
      showUndoToast(`${nightName} logged with ${getPayerName(caseRecord)}`, change);
    }
  });

  const handlePress =
    getTapAction(nights, caseRecord, today) === 'log'
      ? requireEditAccess('nights', logTonight.run)
      : () => setEditedRange(tonight);
  return (
    <>
      <ActionTile
        icon={isLogged ? 'checkmark-circle' : 'moon'}
        tone={isLogged ? 'success' : 'brand'}
        label={isLogged ? 'Edit tonight' : 'Log tonight'}
        onPress={handlePress}
      />
      {editedRange && <NightSheet range={editedRange} onClose={() => setEditedRange(null)} />}
    </>
  );
}
