/** A development build has the phone's real notifications, which need no actions. */
export function getNotifierActions({ appState, notifier }) {
  if (!notifier.tapNotification) {
    return {};
  }

  function changePermission(permission) {
    appState.setState('background');
    notifier.setPermission(permission);
    appState.setState('active');
  }

  return {
    Allow: () => changePermission('granted'),
    Deny: () => changePermission('denied'),
    'Tap the next one': () => {
      const [nextItem] = notifier.getScheduledItems();
      if (nextItem) {
        notifier.tapNotification(nextItem.id);
      }
    },
    'Tap a deleted one': () => notifier.tapNotification('deleted-reminder'),
  };
}
