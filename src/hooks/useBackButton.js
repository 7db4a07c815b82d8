import { useEffect, useEffectEvent } from 'react';
import { useServiceContext } from '../context/ServiceContext.js';

/** Takes over Android's back button while `isEnabled`. */
export function useBackButton(onPress, isEnabled = true) {
  const { backButton } = useServiceContext();
  const handlePress = useEffectEvent(onPress);
  useEffect(
    () => (isEnabled ? backButton.subscribe(() => handlePress()) : undefined),
    [backButton, isEnabled],
  );
}
