import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../../components/cards/Card.js';
import { ListRow } from '../../components/cards/ListRow.js';
import { AppText } from '../../components/common/AppText.js';
import { BrandMark } from '../../components/common/BrandMark.js';
import { Button } from '../../components/common/Button.js';
import { Screen } from '../../components/layout/Screen.js';
import { SPACING } from '../../styles/tokens.js';

const BENEFITS = [
  {
    icon: 'moon',
    title: 'Keep the facts straight',
    subtitle: 'Nights, payments, calls and letters, all in one place.',
  },
  {
    icon: 'document-text',
    title: 'Be ready to show them',
    subtitle: 'Make one PDF that a caseworker or tribunal can follow.',
  },
  {
    icon: 'lock-closed',
    title: 'It stays on your phone',
    subtitle: 'No account and no ads. Nothing is sent to us.',
  },
];

export function WelcomeScreen({ navigation }) {
  const footer = (
    <>
      <Button
        label="Get started"
        onPress={() => navigation.navigate('Notice', { nextRouteName: 'LockSetup' })}
      />
      <Button
        label="Restore from a backup"
        variant="plain"
        isCompact
        onPress={() => navigation.navigate('Notice', { nextRouteName: 'FirstRunRestore' })}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <View style={styles.introduction}>
        <BrandMark size={96} />
        <AppText variant="figure" role="heading">
          Tallykeep
        </AppText>
        <AppText color="textSecondary" align="center">
          Your own record of your case with the Child Maintenance Service.
        </AppText>
      </View>
      <RowGroup>
        {BENEFITS.map((benefit) => (
          <ListRow key={benefit.icon} {...benefit} />
        ))}
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.page,
    paddingBottom: SPACING.section,
  },
});
