import { Button } from './Button.js';

/** The last control on a record's screen. */
export function DeleteButton(buttonProps) {
  return <Button icon="trash-outline" variant="plainDestructive" isCompact {...buttonProps} />;
}
