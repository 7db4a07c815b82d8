const TAB_NAMES_BY_SECTION = {
  nights: 'Records',
  payments: 'Records',
  calls: 'Records',
  reminders: 'Records',
  documents: 'Case',
  letters: 'Case',
  timeline: 'Case',
  pack: 'Case',
};

/** Returns to the tabs and shows `section`, which reads `params` with `useRoute`. */
export function openSection(navigation, section, params = {}) {
  navigation.navigate(
    'Tabs',
    { screen: TAB_NAMES_BY_SECTION[section], params: { ...params, section } },
    { pop: true },
  );
}
