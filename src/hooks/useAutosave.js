import { usePreventRemove, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useServiceContext } from '../context/ServiceContext.js';
import { useConfirm } from './useConfirm.js';
import { usePlanAccess } from './usePlanAccess.js';
import { DISCARD_QUESTION } from './useRecordForm.js';

const AUTOSAVE_INTERVAL_MS = 500;

/**
 * Calls `saveValue` with the last value given to `scheduleSave`: at intervals during typing, when
 * the app leaves the foreground, when a lapsed plan resumes, and on unmount. `flushSave` saves at
 * once and rejects on failure. After a failure `error` is set, and leaving retries, then asks.
 */
export function useAutosave(saveValue) {
  const { appState } = useServiceContext();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { canEdit } = usePlanAccess();
  const [error, setError] = useState(null);
  const unsavedRef = useRef(null);
  const timerRef = useRef(null);
  const lastSaveRef = useRef(Promise.resolve());

  async function saveUnsavedValue() {
    const unsaved = unsavedRef.current;
    if (!unsaved) {
      return;
    }
    try {
      await saveValue(unsaved.value);
    } catch (saveError) {
      setError(saveError);
      throw saveError;
    }
    setError(null);
    if (unsavedRef.current === unsaved) {
      unsavedRef.current = null;
    }
  }

  function flushSave() {
    clearTimeout(timerRef.current);
    timerRef.current = null;
    const save = lastSaveRef.current.then(saveUnsavedValue);
    lastSaveRef.current = Promise.allSettled([save]);
    return save;
  }

  function scheduleSave(value) {
    unsavedRef.current = { value };
    timerRef.current ??= setTimeout(flushSave, AUTOSAVE_INTERVAL_MS);
  }

  const flushLatest = useEffectEvent(flushSave);
  useEffect(() => {
    const unsubscribe = appState.subscribe(() => flushLatest());
    return () => {
      unsubscribe();
      flushLatest();
    };
  }, [appState]);

  useEffect(() => {
    if (canEdit) {
      flushLatest();
    }
  }, [canEdit]);

  usePreventRemove(error !== null, async ({ data }) => {
    const [retry] = await Promise.allSettled([flushSave()]);
    const isDeleted = retry.reason?.code === 'recordNotFound';
    if (retry.status === 'fulfilled' || isDeleted || (await confirm(DISCARD_QUESTION))) {
      navigation.dispatch(data.action);
    }
  });

  return { scheduleSave, flushSave, error };
}
