import { createStore } from 'zustand/vanilla';

export const DEFAULT_SETTINGS = {
  disclaimerAccepted: false,
  activeCaseId: null,
  themePreference: 'system',
  entitlement: {
    state: 'none',
    productId: null,
    expiresAt: null,
    willRenew: null,
    lastCheckedAt: null,
  },
  lockEnabled: false,
  autoLockSeconds: 60,
  showNotificationDetails: false,
  exactAlarmHintDismissed: false,
  storageToken: null,
  retainedFilePaths: [],
  lastBackupAt: null,
  backupKeySavedAt: null,
  backupPromptDismissedAt: null,
};

export function createAppStore(today) {
  return createStore(() => ({
    settings: DEFAULT_SETTINGS,
    cases: [],
    today,
    isLocked: false,
    // Incremented by every committed transaction; the focused screen then reloads its queries.
    dataVersion: 0,
  }));
}

/** Falls back to the first open case, then to the first archived one. Null without cases. */
export function selectActiveCase({ cases, settings }) {
  return (
    cases.find((caseRecord) => caseRecord.id === settings.activeCaseId) ??
    cases.find((caseRecord) => !caseRecord.archived) ??
    cases[0] ??
    null
  );
}
