import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { ActionTile } from '../../components/cards/ActionTile.js';
import { SPACING } from '../../styles/tokens.js';
import { LogTonightTile } from './LogTonightTile.js';

export function QuickActions() {
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <LogTonightTile />
      <ActionTile
        icon="cash"
        label="Add payment"
        onPress={() => navigation.navigate('PaymentEditor')}
      />
      <ActionTile icon="call" label="Add call" onPress={() => navigation.navigate('CallEditor')} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: SPACING.small + 2 } });
