import { useState } from 'react';
import { IconButton } from '../../../components/common/IconButton.js';
import { TextField } from '../../../components/forms/TextField.js';

export function PassphraseField({ label, ...fieldProps }) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      label={label}
      secureTextEntry={!isVisible}
      // Keeps Android's keyboard from learning the words while they are shown.
      keyboardType={isVisible ? 'visible-password' : 'default'}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      accessory={
        <IconButton
          icon={isVisible ? 'eye-off' : 'eye'}
          label={`${isVisible ? 'Hide' : 'Show'} ${label.toLowerCase()}`}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
