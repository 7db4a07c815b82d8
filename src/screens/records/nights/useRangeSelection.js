import { useState } from 'react';
import { useBackButton } from '../../../hooks/useBackButton.js';
import { useIsScreenFocused } from '../../../hooks/useIsScreenFocused.js';
import { useToast } from '../../../hooks/useToast.js';

/** `range` is `{ fromDay, toDay }`, or null until the first day is chosen. */
export function useRangeSelection() {
  const toast = useToast();
  const isFocused = useIsScreenFocused();
  // Null outside selection mode; otherwise no days, or the anchor and the latest day chosen.
  const [endDays, setEndDays] = useState(null);
  const isActive = endDays !== null;
  const [fromDay, toDay] = [...(endDays ?? [])].sort();
  const clearSelection = () => setEndDays(null);
  useBackButton(clearSelection, isActive && isFocused);

  function startSelection(day) {
    // A toast would cover the selection bar.
    toast.dismissToast();
    setEndDays(day ? [day, day] : []);
  }

  return {
    isActive,
    range: fromDay ? { fromDay, toDay } : null,
    startSelection,
    extendSelection: (day) => setEndDays([endDays[0] ?? day, day]),
    clearSelection,
  };
}
