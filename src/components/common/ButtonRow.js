import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/tokens.js';

/** Shares a row between its children, and wraps them when their text does not fit. */
export function ButtonRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small + 2 },
  cell: { flexGrow: 1, minWidth: '30%', maxWidth: '100%' },
});
