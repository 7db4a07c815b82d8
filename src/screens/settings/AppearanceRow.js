import { useState } from 'react';
import { ListRow } from '../../components/cards/ListRow.js';
import { RadioField } from '../../components/forms/RadioField.js';
import { Sheet } from '../../components/overlays/Sheet.js';
import { useServiceContext, useSetting } from '../../context/ServiceContext.js';
import { useAction } from '../../hooks/useAction.js';
import { updateSettings } from '../../services/settingsService.js';

const THEME_OPTIONS = [
  { value: 'system', label: 'Match my phone', icon: 'phone-portrait' },
  { value: 'light', label: 'Light', icon: 'sunny' },
  { value: 'dark', label: 'Dark', icon: 'moon' },
];

export function AppearanceRow() {
  const context = useServiceContext();
  const themePreference = useSetting('themePreference');
  const [isOpen, setIsOpen] = useState(false);
  const selectTheme = useAction((value) => updateSettings(context, { themePreference: value }));
  return (
    <>
      <ListRow
        icon="contrast"
        title="Appearance"
        subtitle={THEME_OPTIONS.find(({ value }) => value === themePreference).label}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Appearance" onClose={() => setIsOpen(false)}>
          <RadioField
            label="Theme"
            options={THEME_OPTIONS}
            value={themePreference}
            onChange={selectTheme.run}
          />
        </Sheet>
      )}
    </>
  );
}
