import { AmountChangeScreen } from '../../screens/records/payments/AmountChangeScreen.js';
import { BankImportScreen } from '../../screens/records/payments/bank/BankImportScreen.js';
import { PaymentEditorScreen } from '../../screens/records/payments/PaymentEditorScreen.js';
import { ScheduleScreen } from '../../screens/records/payments/ScheduleScreen.js';

export const PAYMENT_ROUTES = [
  { name: 'PaymentEditor', getComponent: () => PaymentEditorScreen, planFeature: 'payments' },
  { name: 'PaymentSchedule', getComponent: () => ScheduleScreen, planFeature: 'payments' },
  { name: 'AmountChange', getComponent: () => AmountChangeScreen, planFeature: 'payments' },
  { name: 'BankImport', getComponent: () => BankImportScreen, planFeature: 'payments' },
];
