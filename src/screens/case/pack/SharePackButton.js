import { useEffect, useEffectEvent } from 'react';
import { Button } from '../../../components/common/Button.js';
import { useCase } from '../../../context/CaseContext.js';
import { useServiceContext } from '../../../context/ServiceContext.js';
import { useAction } from '../../../hooks/useAction.js';
import { usePlanAccess } from '../../../hooks/usePlanAccess.js';
import { sharePack } from '../../../services/packService.js';

/** With `sharesOnMount`, the share sheet also opens when the button first appears. */
export function SharePackButton({ packId, sharesOnMount = false }) {
  const context = useServiceContext();
  const caseId = useCase().id;
  const { requireEditAccess } = usePlanAccess();
  const share = useAction(() => sharePack(context, caseId, packId));

  const shareOnMount = useEffectEvent(() => {
    // The system draws the share sheet over the lock screen.
    const isInUse =
      context.appState.getCurrentState() === 'active' && !context.store.getState().isLocked;
    if (sharesOnMount && isInUse) {
      share.run();
    }
  });
  useEffect(() => shareOnMount(), []);

  return (
    <Button
      label="Share PDF"
      icon="share-outline"
      isBusy={share.isRunning}
      onPress={requireEditAccess('pack', share.run)}
    />
  );
}
