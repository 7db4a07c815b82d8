import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/cards/Card.js';
import { AppText } from '../../../components/common/AppText.js';
import { Button } from '../../../components/common/Button.js';
import { StepHeader } from '../../../components/common/StepHeader.js';
import { STAGE_GUIDANCE } from '../../../content/decisionGuidance.js';
import { listDecisionStages } from '../../../domain/documents/decisionStages.js';
import { getStageLabel } from '../../../domain/documents/documentLabels.js';
import { usePlanAccess } from '../../../hooks/usePlanAccess.js';
import { SPACING } from '../../../styles/tokens.js';

export function StageCard({ decision }) {
  const navigation = useNavigation();
  const { requireEditAccess } = usePlanAccess();
  const stages = listDecisionStages(decision.decisionType);
  return (
    <Card>
      <View style={styles.stage}>
        <StepHeader
          stepNumber={stages.indexOf(decision.decisionStage) + 1}
          stepCount={stages.length}
          title={getStageLabel(decision)}
        />
        <AppText variant="secondary">{STAGE_GUIDANCE[decision.decisionStage]}</AppText>
      </View>
      <Button
        label="Update stage"
        variant="tinted"
        isCompact
        onPress={requireEditAccess('documents', () =>
          navigation.navigate('DecisionStage', { documentId: decision.id }),
        )}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ stage: { gap: SPACING.tiny } });
