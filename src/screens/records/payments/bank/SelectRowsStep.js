import { useState } from 'react';
import { CardList } from '../../../../components/cards/CardList.js';
import { AppText } from '../../../../components/common/AppText.js';
import { Button } from '../../../../components/common/Button.js';
import { Icon } from '../../../../components/common/Icon.js';
import { IconButton } from '../../../../components/common/IconButton.js';
import { MessageBox } from '../../../../components/common/MessageBox.js';
import { StepHeader } from '../../../../components/common/StepHeader.js';
import { SelectableRow } from '../../../../components/forms/SelectableRow.js';
import { Screen } from '../../../../components/layout/Screen.js';
import { useCase } from '../../../../context/CaseContext.js';
import { describeGroup, describeStatement } from '../../../../domain/bank/bankLabels.js';
import { formatShortDay } from '../../../../domain/dates.js';
import { formatPence } from '../../../../domain/money.js';
import { formatCount } from '../../../../domain/text.js';

function GroupRow({ group, selectedKeys, isExpanded, onToggleRows, onToggleExpanded }) {
  const newRows = group.rows.filter(({ isImported }) => !isImported);
  const selectedCount = newRows.filter(({ importKey }) => selectedKeys.has(importKey)).length;
  const isSelected = newRows.length > 0 && selectedCount === newRows.length;
  return (
    <SelectableRow
      role="checkbox"
      title={group.name}
      subtitle={describeGroup(group, selectedCount)}
      isSelected={isSelected}
      isDisabled={newRows.length === 0}
      onPress={() => onToggleRows(newRows, !isSelected)}
      accessory={
        <IconButton
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={`${isExpanded ? 'Hide' : 'Show'} transactions: ${group.name}`}
          aria-expanded={isExpanded}
          onPress={onToggleExpanded}
        />
      }
    />
  );
}

function TransactionRow({ row, isSelected, onToggleRows }) {
  return (
    <SelectableRow
      role="checkbox"
      leading={<Icon name="return-down-forward" color="textSecondary" size={18} />}
      title={formatShortDay(row.date)}
      subtitle={row.isImported ? 'Already imported' : row.reference}
      subtitleLineCount={2}
      value={formatPence(row.amountPence)}
      isSelected={isSelected}
      isDisabled={row.isImported}
      onPress={() => onToggleRows([row], !isSelected)}
    />
  );
}

function StatementHeader({ statement }) {
  const { role } = useCase();
  return (
    <>
      <StepHeader
        stepNumber={2}
        stepCount={3}
        title={role === 'payer' ? 'Who did you pay?' : 'Who paid you?'}
      />
      <AppText color="textSecondary">{describeStatement(statement, role)}</AppText>
      {statement.skippedRowCount > 0 && (
        <MessageBox
          tone="warning"
          title={`${formatCount(statement.skippedRowCount, 'row')} skipped`}
          message="A row is skipped when it is incomplete, pending, dated in the future, over £100,000 or not in pounds. Add it by hand if it was maintenance."
        />
      )}
    </>
  );
}

export function SelectRowsStep({ statement, selectedKeys, onChange, onBack, onContinue }) {
  const [expandedGroupId, setExpandedGroupId] = useState(null);
  const items = statement.groups.flatMap((group) => [
    { id: group.id, group },
    ...(group.id === expandedGroupId ? group.rows.map((row) => ({ id: row.importKey, row })) : []),
  ]);

  function toggleRows(rows, isSelected) {
    const nextKeys = new Set(selectedKeys);
    rows.forEach(({ importKey }) =>
      isSelected ? nextKeys.add(importKey) : nextKeys.delete(importKey),
    );
    onChange(nextKeys);
  }

  function renderItem({ id, group, row }) {
    return group ? (
      <GroupRow
        group={group}
        selectedKeys={selectedKeys}
        isExpanded={id === expandedGroupId}
        onToggleRows={toggleRows}
        onToggleExpanded={() => setExpandedGroupId(id === expandedGroupId ? null : id)}
      />
    ) : (
      <TransactionRow row={row} isSelected={selectedKeys.has(id)} onToggleRows={toggleRows} />
    );
  }

  const hasSelection = selectedKeys.size > 0;
  const footer = (
    <Button
      label={hasSelection ? `Preview ${formatCount(selectedKeys.size, 'transaction')}` : 'Preview'}
      isDisabled={!hasSelection}
      onPress={onContinue}
    />
  );
  return (
    <Screen title="Bank statement" onBack={onBack} footer={footer} isScrollable={false}>
      <CardList
        items={items}
        renderItem={renderItem}
        header={<StatementHeader statement={statement} />}
      />
    </Screen>
  );
}
