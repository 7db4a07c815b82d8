import { useState } from 'react';
import { AppText } from '../../../components/common/AppText.js';
import { FilterChips } from '../../../components/common/FilterChips.js';
import { DateField } from '../../../components/forms/DateField.js';
import { useToday } from '../../../context/ServiceContext.js';
import { formatPeriod } from '../../../domain/pack/indexEntries.js';
import { listPeriodPresets } from '../../../domain/pack/packPeriods.js';

const CUSTOM_OPTION = { value: 'custom', label: 'Choose dates' };

export function PeriodFields({ period, earliestDay, isDisabled, onChange }) {
  const today = useToday();
  const [isCustom, setIsCustom] = useState(false);
  const presets = listPeriodPresets(today, earliestDay);
  const matchingPreset = presets.find(
    ({ rangeFrom }) => rangeFrom === period.rangeFrom && period.rangeTo === today,
  );
  const selectedOption = isCustom ? CUSTOM_OPTION : (matchingPreset ?? CUSTOM_OPTION);

  function selectOption(value) {
    const preset = presets.find((option) => option.value === value);
    setIsCustom(!preset);
    if (preset) {
      onChange({ rangeFrom: preset.rangeFrom, rangeTo: today });
    }
  }

  if (isDisabled) {
    return <AppText variant="secondary">{formatPeriod(period)}</AppText>;
  }
  return (
    <>
      <FilterChips
        label="Period"
        options={[presets[0], CUSTOM_OPTION, ...presets.slice(1)]}
        value={selectedOption.value}
        onChange={selectOption}
      />
      {selectedOption === CUSTOM_OPTION ? (
        <>
          <DateField
            label="From"
            value={period.rangeFrom}
            maximumDay={period.rangeTo}
            onChange={(rangeFrom) => onChange({ rangeFrom })}
          />
          <DateField
            label="To"
            value={period.rangeTo}
            minimumDay={period.rangeFrom}
            maximumDay={today}
            onChange={(rangeTo) => onChange({ rangeTo })}
          />
        </>
      ) : (
        <AppText variant="secondary">{formatPeriod(period)}</AppText>
      )}
    </>
  );
}
