import { LockOffer } from '../../components/lock/LockOffer.js';

export function LockSetupScreen({ navigation }) {
  return <LockOffer onContinue={() => navigation.navigate('FirstCase')} />;
}
