import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, useId, useLayoutEffect } from 'react';
import { useOverlayStore } from '../../context/OverlayContext.js';
import { useIsScreenFocused } from '../../hooks/useIsScreenFocused.js';

/**
 * Draws `children` over the navigator while their screen is focused. React Native's Modal is not
 * used, because a native modal would draw over the lock screen.
 */
export function Portal({ children }) {
  const overlayStore = useOverlayStore();
  const portalId = useId();
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const isFocused = useIsScreenFocused();

  useLayoutEffect(() => {
    if (!isFocused) {
      return;
    }
    const element = (
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>{children}</NavigationRouteContext>
      </NavigationContext>
    );
    overlayStore.setState(({ portals }) => ({ portals: { ...portals, [portalId]: element } }));
  }, [children, isFocused, navigation, overlayStore, portalId, route]);

  useLayoutEffect(
    () => () =>
      overlayStore.setState(({ portals: { [portalId]: removedElement, ...portals } }) => ({
        portals,
      })),
    [isFocused, overlayStore, portalId],
  );

  return null;
}
