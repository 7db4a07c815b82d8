import { useEffect, useRef, useState } from 'react';
import { useServiceContext } from '../../../context/ServiceContext.js';
import { buildPack } from '../../../services/packBuildService.js';

/**
 * `build` is null, or holds one of `progress`, `error` and `pack`. `closeBuild` and leaving the
 * screen both cancel a running build. `saveDraft` runs first, so that a crash loses no choices.
 */
export function usePackBuild(caseId, saveDraft) {
  const context = useServiceContext();
  const [build, setBuild] = useState(null);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function startBuild(input) {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const showBuild = (state) => !signal.aborted && setBuild(state);
    showBuild({ progress: { stage: 'records', fraction: 0 } });
    try {
      await saveDraft();
      const onProgress = (progress) => showBuild({ progress });
      showBuild({ pack: await buildPack(context, caseId, input, { signal, onProgress }) });
      context.haptics.playConfirmation();
    } catch (error) {
      showBuild({ error });
    }
  }

  function closeBuild() {
    controllerRef.current.abort();
    setBuild(null);
  }

  return { build, startBuild, closeBuild };
}
