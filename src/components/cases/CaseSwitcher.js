import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useCase } from '../../context/CaseContext.js';
import { useAppStore, useServiceContext } from '../../context/ServiceContext.js';
import { createThemedStyles } from '../../context/ThemeContext.js';
import { ARCHIVED_CASE_TEXT, describeCase } from '../../domain/cases/caseLabels.js';
import { useAction } from '../../hooks/useAction.js';
import { switchCase } from '../../services/caseService.js';
import { RADII, SIZES, SPACING } from '../../styles/tokens.js';
import { RowGroup } from '../cards/Card.js';
import { AppText } from '../common/AppText.js';
import { Button } from '../common/Button.js';
import { ButtonRow } from '../common/ButtonRow.js';
import { Icon } from '../common/Icon.js';
import { Touchable } from '../common/Touchable.js';
import { SelectableRow } from '../forms/SelectableRow.js';
import { Sheet } from '../overlays/Sheet.js';

function CaseSheet({ activeCaseId, onClose }) {
  const context = useServiceContext();
  const navigation = useNavigation();
  const cases = useAppStore((state) => state.cases);
  const selectCase = useAction(async (caseId) => {
    await switchCase(context, caseId);
    onClose();
  });

  function openScreen(routeName) {
    onClose();
    navigation.navigate(routeName);
  }

  return (
    <Sheet title="Your cases" onClose={onClose}>
      <RowGroup role="radiogroup" aria-label="Your cases">
        {cases
          .filter(({ id, archived }) => !archived || id === activeCaseId)
          .map((caseRecord) => (
            <SelectableRow
              key={caseRecord.id}
              icon={caseRecord.archived ? 'archive' : 'folder'}
              title={caseRecord.nickname}
              subtitle={caseRecord.archived ? ARCHIVED_CASE_TEXT : describeCase(caseRecord)}
              isSelected={caseRecord.id === activeCaseId}
              onPress={() => selectCase.run(caseRecord.id)}
            />
          ))}
      </RowGroup>
      <ButtonRow>
        <Button
          label="Add a case"
          icon="add"
          variant="secondary"
          isCompact
          onPress={() => openScreen('CaseEditor')}
        />
        <Button
          label="Manage cases"
          icon="options-outline"
          variant="secondary"
          isCompact
          onPress={() => openScreen('Cases')}
        />
      </ButtonRow>
    </Sheet>
  );
}

export function CaseSwitcher() {
  const styles = useStyles();
  const activeCase = useCase();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        label={`Switch case, now ${activeCase.nickname}${activeCase.archived ? ', archived' : ''}`}
        onPress={() => setIsOpen(true)}
        style={styles.pill}
      >
        {activeCase.archived && <Icon name="archive" size={17} />}
        <AppText
          variant="label"
          color="brandText"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.name}
        >
          {activeCase.nickname}
        </AppText>
        <Icon name="chevron-down" size={17} />
      </Touchable>
      {isOpen && <CaseSheet activeCaseId={activeCase.id} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    flexShrink: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.card - 2,
    borderRadius: RADII.pill,
    backgroundColor: colors.brandTint,
  },
  name: { flexShrink: 1 },
}));
