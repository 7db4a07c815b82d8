import { Button } from '../../components/common/Button.js';
import { Screen } from '../../components/layout/Screen.js';

export function LockSetupScreen({ navigation }) {
  return (
    <Screen
      title="Lock the app"
      footer={
        <Button label="Not now" variant="plain" onPress={() => navigation.navigate('FirstCase')} />
      }
    />
  );
}
