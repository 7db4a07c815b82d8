import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { PLAN_STATES } from '../fakeBilling.js';
import { getBillingActions } from './billingActions.js';
import { getLockActions } from './lockActions.js';
import { getNotifierActions } from './notifierActions.js';

function getActionGroups(controller) {
  return {
    'Load a demo case': {
      'Paying parent': () => controller.loadDemoCase({ role: 'payer' }),
      'Receiving parent': () => controller.loadDemoCase({ role: 'receiver' }),
    },
    'Plan state': Object.fromEntries(
      PLAN_STATES.map((state) => [state, () => controller.setPlanState(state)]),
    ),
    Store: getBillingActions(controller.adapters),
    Notifications: getNotifierActions(controller.adapters),
    Lock: getLockActions(controller.adapters),
    App: { Restart: () => controller.restartApp() },
  };
}

export function DevPanel({ controller }) {
  const groups = Object.entries(getActionGroups(controller)).filter(
    ([, actions]) => Object.keys(actions).length > 0,
  );
  return (
    <ScrollView contentContainerStyle={styles.panel}>
      {groups.map(([title, actions]) => (
        <View key={title} style={styles.group}>
          <Text style={styles.title}>{title}</Text>
          {Object.entries(actions).map(([label, action]) => (
            <Pressable
              key={label}
              role="button"
              onPress={() => action()}
              style={({ pressed }) => [styles.button, pressed && styles.pressed]}
            >
              <Text>{label}</Text>
            </Pressable>
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 16 },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  title: { width: '100%', fontWeight: '700' },
  button: { paddingHorizontal: 10, paddingVertical: 7, borderRadius: 8, backgroundColor: 'white' },
  pressed: { opacity: 0.6 },
});
