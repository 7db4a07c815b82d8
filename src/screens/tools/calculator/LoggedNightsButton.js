import { Button } from '../../../components/common/Button.js';
import { useCase } from '../../../context/CaseContext.js';
import { useServiceContext } from '../../../context/ServiceContext.js';
import { getValuesFromLoggedNights } from '../../../domain/tools/calculatorForm.js';
import { useAction } from '../../../hooks/useAction.js';
import { useToast } from '../../../hooks/useToast.js';
import { getSharedCareSummary } from '../../../services/nightService.js';

export function LoggedNightsButton({ onChange }) {
  const context = useServiceContext();
  const caseId = useCase().id;
  const toast = useToast();

  const copyLoggedNights = useAction(async () => {
    const { children, coversFullYear } = await getSharedCareSummary(context, caseId);
    if (children.every((child) => child.nightCount === 0)) {
      toast.showInfo('No nights with the paying parent are logged in the last 12 months.');
      return;
    }
    onChange(getValuesFromLoggedNights(children));
    toast.showInfo(
      coversFullYear
        ? 'Filled in from the last 12 months.'
        : 'Filled in. Your records cover less than a year, so the count may be too low.',
    );
  });

  return (
    <Button
      label="Use my logged nights"
      icon="moon-outline"
      variant="secondary"
      isCompact
      onPress={copyLoggedNights.run}
    />
  );
}
