import { useState } from 'react';
import { AppText } from '../../../components/common/AppText.js';
import { Button } from '../../../components/common/Button.js';
import { TextField } from '../../../components/forms/TextField.js';
import { Sheet } from '../../../components/overlays/Sheet.js';
import { getErrorMessage } from '../../../content/errorMessages/index.js';

// The text is held inside the sheet: a portal updates one render late, which moves the cursor.
function PasswordForm({ error, onSubmit }) {
  const [password, setPassword] = useState('');
  const isRejected = error.code === 'pdfPasswordIncorrect' && password === '';

  function submitPassword() {
    setPassword('');
    onSubmit(password);
  }

  return (
    <>
      <TextField
        label="Password"
        hint="It's used once to open the file, and isn't kept."
        error={isRejected ? getErrorMessage(error) : undefined}
        value={password}
        onChange={setPassword}
        secureTextEntry
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={submitPassword}
      />
      <Button label="Open PDF" isDisabled={password === ''} onPress={submitPassword} />
    </>
  );
}

/** `onAnswer` receives the password, or null when the sheet is closed. */
export function PasswordSheet({ fileName, error, onAnswer }) {
  return (
    <Sheet title="This PDF has a password" onClose={() => onAnswer(null)}>
      <AppText color="textSecondary">{fileName}</AppText>
      <PasswordForm error={error} onSubmit={onAnswer} />
    </Sheet>
  );
}
