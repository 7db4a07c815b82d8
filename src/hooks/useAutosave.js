import { usePreventRemove, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useServiceContext } from '../context/ServiceContext.js';
import { useConfirm } from './useConfirm.js';
import { DISCARD_QUESTION } from './useRecordForm.js';

const AUTOSAVE_DELAY_MS = 400;

/**
 * Calls `saveValue` with the last value given to `scheduleSave`: after a pause in typing, when the
 * app leaves the foreground, and on unmount. `flushSave` saves at once and rejects on failure.
 * After a failure `error` is set, and leaving the screen asks first.
 */
export function useAutosave(saveValue) {
  const { appState } = useServiceContext();
  const navigation = useNavigation();
  const confirm = useConfirm();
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
    const save = lastSaveRef.current.then(saveUnsavedValue);
    lastSaveRef.current = Promise.allSettled([save]);
    return save;
  }

  function scheduleSave(value) {
    unsavedRef.current = { value };
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(flushSave, AUTOSAVE_DELAY_MS);
  }

  const flushLatest = useEffectEvent(flushSave);
  useEffect(() => {
    const unsubscribe = appState.subscribe(() => flushLatest());
    return () => {
      unsubscribe();
      flushLatest();
    };
  }, [appState]);

  usePreventRemove(error !== null, async ({ data }) => {
    if (await confirm(DISCARD_QUESTION)) {
      navigation.dispatch(data.action);
    }
  });

  return { scheduleSave, flushSave, error };
}
