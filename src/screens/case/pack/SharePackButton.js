import { Button } from '../../../components/common/Button.js';
import { useServiceContext } from '../../../context/ServiceContext.js';
import { useCase } from '../../../context/CaseContext.js';
import { useAction } from '../../../hooks/useAction.js';
import { usePlanAccess } from '../../../hooks/usePlanAccess.js';
import { sharePack } from '../../../services/packService.js';

export function SharePackButton({ packId }) {
  const context = useServiceContext();
  const caseId = useCase().id;
  const { requireEditAccess } = usePlanAccess();
  const share = useAction(() => sharePack(context, caseId, packId));
  return (
    <Button
      label="Share the PDF"
      icon="share-outline"
      isBusy={share.isRunning}
      onPress={requireEditAccess('pack', share.run)}
    />
  );
}
