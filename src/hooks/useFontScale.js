import { useServiceContext } from '../context/ServiceContext.js';

/** Returns the multiplier of the phone's text size setting, for layouts that must make room. */
export function useFontScale() {
  return useServiceContext().textSize.useFontScale();
}
