import { useNavigation } from '@react-navigation/native';
import { usePlanAccess } from '../../hooks/usePlanAccess.js';
import { MessageBox } from '../common/MessageBox.js';

/** Says why editing is locked. Renders nothing with full access or without a plan. */
export function ReadOnlyBanner() {
  const navigation = useNavigation();
  const { access } = usePlanAccess();
  if (access === 'full' || access === 'locked') {
    return null;
  }
  return (
    <MessageBox
      tone="warning"
      message="Your plan has ended. You can still read everything."
      actions={[{ label: 'Renew', onPress: () => navigation.navigate('Paywall') }]}
    />
  );
}
