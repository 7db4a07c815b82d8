import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText.js';
import { Button } from '../../../components/common/Button.js';
import { ButtonRow } from '../../../components/common/ButtonRow.js';
import { IconButton } from '../../../components/common/IconButton.js';
import { useCase } from '../../../context/CaseContext.js';
import { useServiceContext, useToday } from '../../../context/ServiceContext.js';
import { createThemedStyles } from '../../../context/ThemeContext.js';
import { countRangeDays } from '../../../domain/calendar.js';
import { describeAddedNights, formatNightRange } from '../../../domain/nights/nightLabels.js';
import { formatCount } from '../../../domain/text.js';
import { useAction } from '../../../hooks/useAction.js';
import { useToast } from '../../../hooks/useToast.js';
import { useUndoToast } from '../../../hooks/useUndoToast.js';
import { undoNightChange } from '../../../services/nightChanges.js';
import { logNights } from '../../../services/nightLogService.js';
import { SPACING } from '../../../styles/tokens.js';

/** `range` is null until the first night is chosen. */
export function SelectionBar({ range, onEdit, onClose }) {
  const styles = useStyles();
  const context = useServiceContext();
  const caseRecord = useCase();
  const today = useToday();
  const toast = useToast();
  const showUndoToast = useUndoToast(undoNightChange);
  const nightCount = range ? countRangeDays(range) : 0;
  const isPlan = range !== null && range.fromDay > today;

  const logRange = useAction(async () => {
    const change = await logNights(context, caseRecord.id, range);
    onClose();
    if (change.dateCount === 0) {
      toast.showInfo('Already logged, so nothing changed.');
      return;
    }
    showUndoToast(describeAddedNights(change.nights.added, caseRecord), change);
  });

  return (
    <View style={styles.bar}>
      <View style={styles.header}>
        <View aria-live="polite" style={styles.text}>
          <AppText variant="strong" maxFontSizeMultiplier={1.4}>
            {range ? formatNightRange(range, today) : 'Tap the first night'}
          </AppText>
          {nightCount === 1 && (
            <AppText variant="secondary" maxFontSizeMultiplier={1.4}>
              For a longer stay, tap its last night.
            </AppText>
          )}
        </View>
        <IconButton icon="close" label="Cancel selection" onPress={onClose} />
      </View>
      {range && (
        <ButtonRow>
          <Button
            label={nightCount === 1 ? 'Note or details' : 'Details'}
            variant="tinted"
            isCompact
            onPress={onEdit}
          />
          <Button
            label={`${isPlan ? 'Plan' : 'Log'} ${formatCount(nightCount, 'night')}`}
            isCompact
            isBusy={logRange.isRunning}
            onPress={logRange.run}
          />
        </ButtonRow>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    gap: SPACING.small,
    paddingHorizontal: SPACING.page,
    paddingVertical: SPACING.small + 2,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  text: { flex: 1 },
}));
