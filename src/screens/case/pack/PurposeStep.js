import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { RowGroup } from '../../../components/cards/Card.js';
import { ListRow } from '../../../components/cards/ListRow.js';
import { AppText } from '../../../components/common/AppText.js';
import { MessageBox } from '../../../components/common/MessageBox.js';
import { RadioField } from '../../../components/forms/RadioField.js';
import { TextField } from '../../../components/forms/TextField.js';
import { PACK_PURPOSES } from '../../../content/packPurposes.js';
import { parseInput } from '../../../domain/errors.js';
import { purposeStepSchema } from '../../../domain/pack/packSchemas.js';
import { usePlanAccess } from '../../../hooks/usePlanAccess.js';
import { SPACING } from '../../../styles/tokens.js';
import { BuilderFooter, BuilderFrame, BuilderHeading } from './BuilderFrame.js';

const PURPOSE_OPTIONS = Object.entries(PACK_PURPOSES).map(([value, purpose]) => ({
  ...purpose,
  value,
}));

export function PurposeStep({ draft, saveError, onChange }) {
  const { canEdit } = usePlanAccess();
  const [isChoosingPurpose, setIsChoosingPurpose] = useState(draft.purpose === null);
  const [validationError, setValidationError] = useState(null);
  const purpose = PACK_PURPOSES[draft.purpose];

  function changeFields(changes) {
    setValidationError(null);
    setIsChoosingPurpose(false);
    onChange(changes);
  }

  function continueToSelection() {
    try {
      parseInput(purposeStepSchema, draft);
      onChange({ stepNumber: 2 });
    } catch (error) {
      setValidationError(error);
    }
  }

  return (
    <BuilderFrame
      footer={
        <BuilderFooter
          label="Choose what goes in"
          error={validationError ?? saveError}
          onPress={continueToSelection}
        />
      }
    >
      <BuilderHeading stepNumber={1} title="What is this pack for?" />
      {isChoosingPurpose ? (
        <RadioField
          label="Purpose"
          options={PURPOSE_OPTIONS}
          value={draft.purpose}
          isDisabled={!canEdit}
          onChange={(value) => changeFields({ purpose: value })}
        />
      ) : (
        <>
          <RowGroup>
            <ListRow
              icon={purpose.icon}
              title={purpose.label}
              badge={canEdit ? { label: 'Change' } : null}
              label={`${purpose.label}, Change the purpose`}
              onPress={canEdit ? () => setIsChoosingPurpose(true) : null}
            />
          </RowGroup>
          <TextField
            label="Your statement"
            isOptional
            hint="Keep to the facts, in date order. Each new line becomes a numbered paragraph."
            placeholder="Explain the situation in your own words"
            lineCount={6}
            value={draft.statement}
            error={validationError?.details.fieldErrors.statement}
            isDisabled={!canEdit}
            onChange={(statement) => changeFields({ statement })}
          />
          <MessageBox icon="bulb" title="It helps to answer">
            {purpose.prompts.map((prompt) => (
              <AppText key={prompt} variant="secondary" color="brandText" style={styles.prompt}>
                {prompt}
              </AppText>
            ))}
          </MessageBox>
        </>
      )}
    </BuilderFrame>
  );
}

const styles = StyleSheet.create({ prompt: { marginTop: SPACING.tiny } });
