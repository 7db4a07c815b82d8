import { BankImportFlow } from './BankImportFlow.js';

export function BankImportScreen({ navigation }) {
  return <BankImportFlow onCancel={navigation.goBack} onSaved={navigation.goBack} />;
}
