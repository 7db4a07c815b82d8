import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { ActionTile } from '../../components/cards/ActionTile.js';
import { usePlanAccess } from '../../hooks/usePlanAccess.js';
import { SPACING } from '../../styles/tokens.js';
import { LogTonightTile } from './LogTonightTile.js';

export function QuickActions() {
  const navigation = useNavigation();
  const { requireEditAccess } = usePlanAccess();
  return (
    <View style={styles.row}>
      <LogTonightTile />
      <ActionTile
        icon="cash"
        label="Add payment"
        onPress={requireEditAccess('payments', () => navigation.navigate('PaymentEditor'))}
      />
      <ActionTile
        icon="call"
        label="Add call"
        onPress={requireEditAccess('calls', () => navigation.navigate('CallEditor'))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: SPACING.small + 2 } });
