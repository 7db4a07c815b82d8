import { useState } from 'react';
import { Platform } from 'react-native';
import { IconButton } from '../../../components/common/IconButton.js';
import { TextField } from '../../../components/forms/TextField.js';

// While the text is shown, Android's default keyboard would learn the words, and iOS's would type
// curly apostrophes, which differ from the straight ones that it types while the text is hidden.
const VISIBLE_KEYBOARD_TYPE = Platform.select({
  android: 'visible-password',
  ios: 'ascii-capable',
});

export function PassphraseField({ label, ...fieldProps }) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      label={label}
      secureTextEntry={!isVisible}
      keyboardType={isVisible ? VISIBLE_KEYBOARD_TYPE : 'default'}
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
