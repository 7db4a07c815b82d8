import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText.js';
import { Button } from '../../../components/common/Button.js';
import { IconButton } from '../../../components/common/IconButton.js';
import { useCase } from '../../../context/CaseContext.js';
import { createThemedStyles } from '../../../context/ThemeContext.js';
import { RECEIPT_WORDS } from '../../../domain/payments/paymentLabels.js';
import { useBackButton } from '../../../hooks/useBackButton.js';
import { useIsScreenFocused } from '../../../hooks/useIsScreenFocused.js';
import { SPACING } from '../../../styles/tokens.js';
import { MarkPaidSheet } from './MarkPaidSheet.js';
import { useDeletePayments } from './useDeletePayments.js';

/** The actions on the ticked `payments`. */
export function SelectionBar({ payments, onSelectAll, onClose }) {
  const styles = useStyles();
  const { role } = useCase();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const deletion = useDeletePayments(payments, onClose);
  const openPayments = payments.filter(({ shortfallPence }) => shortfallPence > 0);
  useBackButton(onClose, useIsScreenFocused());

  return (
    <View style={styles.bar}>
      <View style={[styles.row, styles.countRow]}>
        <AppText variant="strong" aria-live="polite" maxFontSizeMultiplier={1.4}>
          {`${payments.length} selected`}
        </AppText>
        <Button label="Select all shown" variant="plain" isCompact onPress={onSelectAll} />
      </View>
      <View style={styles.row}>
        <IconButton
          icon="trash"
          tone="error"
          label="Delete selected payments"
          isDisabled={payments.length === 0}
          onPress={deletion.run}
        />
        <Button
          label={`Mark as ${RECEIPT_WORDS[role].verb}`}
          isCompact
          isDisabled={openPayments.length === 0}
          style={styles.fill}
          onPress={() => setIsSheetOpen(true)}
        />
        <IconButton icon="close" label="Stop selecting" onPress={onClose} />
      </View>
      {isSheetOpen && (
        <MarkPaidSheet
          payments={openPayments}
          onSaved={onClose}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    paddingHorizontal: SPACING.page,
    paddingBottom: SPACING.gap,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  countRow: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0 },
  fill: { flex: 1 },
}));
