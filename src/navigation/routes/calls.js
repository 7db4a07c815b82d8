import { CallEditorScreen } from '../../screens/records/calls/CallEditorScreen.js';
import { ReminderEditorScreen } from '../../screens/records/reminders/ReminderEditorScreen.js';
import { LockSettingsScreen } from '../../screens/settings/LockSettingsScreen.js';
import { NotificationSettingsScreen } from '../../screens/settings/NotificationSettingsScreen.js';

export const CALL_ROUTES = [
  { name: 'CallEditor', getComponent: () => CallEditorScreen, planFeature: 'calls' },
  { name: 'ReminderEditor', getComponent: () => ReminderEditorScreen },
  { name: 'LockSettings', getComponent: () => LockSettingsScreen },
  { name: 'NotificationSettings', getComponent: () => NotificationSettingsScreen },
];
