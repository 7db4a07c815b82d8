/**
 * Replaces the current screen with a `getRecordRoute` route. If that record is already open
 * underneath, it returns there, because two editors would overwrite each other's changes.
 */
export function replaceWithRoute(navigation, { name, params }, extraParams = {}) {
  const { routes } = navigation.getState();
  const openIndex = routes.findIndex(
    (route) =>
      route.name === name &&
      Object.entries(params).every(([key, value]) => route.params?.[key] === value),
  );
  if (openIndex === -1) {
    navigation.replace(name, { ...params, ...extraParams });
  } else {
    navigation.pop(routes.length - 1 - openIndex);
  }
}
