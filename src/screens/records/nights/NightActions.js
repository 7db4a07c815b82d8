import { useNavigation } from '@react-navigation/native';
import { AppText } from '../../../components/common/AppText.js';
import { Button } from '../../../components/common/Button.js';
import { ButtonRow } from '../../../components/common/ButtonRow.js';
import { useCase } from '../../../context/CaseContext.js';
import { getPayerName } from '../../../domain/nights/nightLabels.js';
import { usePlanAccess } from '../../../hooks/usePlanAccess.js';

export function NightActions({ monthStart, onStartSelection }) {
  const navigation = useNavigation();
  const payerName = getPayerName(useCase());
  const { canEdit, requireEditAccess } = usePlanAccess();
  const instructions = canEdit
    ? `Tap a date to log that evening's night with ${payerName}. Press and hold to add a note or select a longer stay.`
    : 'Tap a date to read its details.';
  return (
    <>
      <ButtonRow>
        <Button
          label="Usual pattern"
          icon="repeat"
          variant="secondary"
          isCompact
          onPress={requireEditAccess('nights', () => navigation.navigate('NightPattern'))}
        />
        <Button
          label="Year view"
          icon="grid-outline"
          variant="secondary"
          isCompact
          onPress={() => navigation.navigate('NightYear', { date: monthStart })}
        />
        {canEdit && (
          <Button
            label="Select nights or add a note"
            icon="create-outline"
            variant="secondary"
            isCompact
            onPress={onStartSelection}
          />
        )}
      </ButtonRow>
      <AppText variant="secondary" align="center">
        {instructions}
      </AppText>
      <AppText variant="secondary" align="center">
        The band is what your records suggest. The service decides it from the nights it expects in
        the year ahead.
      </AppText>
    </>
  );
}
