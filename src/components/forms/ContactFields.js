import { FormField } from './FormField.js';
import { TextField } from './TextField.js';

/** The fields of `contactSchema`. `prefix` is their path in the form, such as "sender.". */
export function ContactFields({ form, prefix = '' }) {
  const sharedProps = { form, component: TextField };
  return (
    <>
      <FormField
        {...sharedProps}
        name={`${prefix}fullName`}
        label="Your full name"
        autoCapitalize="words"
        autoComplete="name"
      />
      <FormField
        {...sharedProps}
        name={`${prefix}address`}
        label="Your address"
        isOptional
        lineCount={3}
        autoCapitalize="words"
      />
      <FormField
        {...sharedProps}
        name={`${prefix}postcode`}
        label="Postcode"
        isOptional
        autoCapitalize="characters"
        autoComplete="postal-code"
      />
      <FormField
        {...sharedProps}
        name={`${prefix}phone`}
        label="Phone"
        isOptional
        inputMode="tel"
        autoComplete="tel"
      />
      <FormField
        {...sharedProps}
        name={`${prefix}email`}
        label="Email"
        isOptional
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
      />
    </>
  );
}
