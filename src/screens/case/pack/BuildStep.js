import { useNavigation } from '@react-navigation/native';
import { AppText } from '../../../components/common/AppText.js';
import { Button } from '../../../components/common/Button.js';
import { EmptyState } from '../../../components/common/EmptyState.js';
import { ProgressBar } from '../../../components/common/ProgressBar.js';
import { getErrorMessage } from '../../../content/errorMessages/index.js';
import { PACK_PURPOSES } from '../../../content/packPurposes.js';
import { getItemKey } from '../../../domain/pack/packItems.js';
import { BuilderFooter, BuilderFrame, BuilderHeading } from './BuilderFrame.js';
import { describePackFile } from './packLabels.js';
import { SharePackButton } from './SharePackButton.js';

const STAGE_LABELS = {
  records: 'Setting out your statement and records',
  attachments: 'Adding your documents',
  index: 'Numbering the pages',
};

function BuildProgress({ progress, onCancel }) {
  return (
    <BuilderFrame
      footer={<Button label="Cancel" variant="secondary" onPress={onCancel} />}
      onBack={onCancel}
    >
      <BuilderHeading stepNumber={4} title="Making your PDF" />
      <EmptyState
        icon="albums"
        title={STAGE_LABELS[progress.stage]}
        message="Keep Tallykeep open until it finishes."
      >
        <ProgressBar label="Making your PDF" fraction={progress.fraction} />
        <AppText variant="caption" color="textSecondary" align="center">
          {`${Math.round(progress.fraction * 100)}%`}
        </AppText>
      </EmptyState>
    </BuilderFrame>
  );
}

function BuildFailure({ error, itemRefs, onBuild, onReturn }) {
  const otherRefs = itemRefs.filter((itemRef) => getItemKey(itemRef) !== error.details?.itemKey);
  const canLeaveOut = otherRefs.length > 0 && otherRefs.length < itemRefs.length;
  return (
    <BuilderFrame
      footer={<BuilderFooter label="Try again" icon="refresh" onPress={() => onBuild(itemRefs)} />}
      onBack={onReturn}
    >
      <BuilderHeading stepNumber={4} title="The PDF wasn't made" />
      <EmptyState
        icon="alert-circle"
        tone="error"
        title="Your choices are still here"
        message={getErrorMessage(error)}
      >
        {canLeaveOut && (
          <Button
            label="Make it without that item"
            variant="tinted"
            onPress={() => onBuild(otherRefs)}
          />
        )}
        <Button label="Back to the index" variant="plain" onPress={onReturn} />
      </EmptyState>
    </BuilderFrame>
  );
}

function BuildResult({ pack, onReturn }) {
  const navigation = useNavigation();
  return (
    <BuilderFrame
      headerAction={
        <Button label="Done" variant="tinted" isCompact onPress={() => navigation.goBack()} />
      }
      footer={<SharePackButton packId={pack.id} sharesOnMount />}
    >
      <BuilderHeading stepNumber={4} title="Your pack is ready" />
      <EmptyState
        icon="checkmark-circle"
        tone="success"
        accentIcon="ribbon"
        title={PACK_PURPOSES[pack.purpose].coverTitle}
        message={`${describePackFile(pack)}\nRead every page before you send it, and sign the statement.`}
      >
        <Button
          label="Read it first"
          icon="book-outline"
          variant="tinted"
          onPress={() => navigation.navigate('PackViewer', { packId: pack.id })}
        />
        <Button label="Change something" variant="plain" onPress={onReturn} />
      </EmptyState>
    </BuilderFrame>
  );
}

/** The fourth step. `onReturn` cancels any running build and goes back to the index. */
export function BuildStep({ build, itemRefs, onBuild, onReturn }) {
  if (build.pack) {
    return <BuildResult pack={build.pack} onReturn={onReturn} />;
  }
  if (build.error) {
    return (
      <BuildFailure error={build.error} itemRefs={itemRefs} onBuild={onBuild} onReturn={onReturn} />
    );
  }
  return <BuildProgress progress={build.progress} onCancel={onReturn} />;
}
