import { createContext, useContext } from 'react';
import { useController } from 'react-hook-form';

export const ReadOnlyFormContext = createContext(false);

/** Binds the field `component` to `name` in a `useRecordForm` form. */
export function FormField({ form, name, component: FieldComponent, ...fieldProps }) {
  const isReadOnly = useContext(ReadOnlyFormContext);
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name });

  function handleChange(nextValue) {
    form.clearErrors(name);
    onChange(nextValue);
  }

  return (
    <FieldComponent
      ref={ref}
      value={value}
      onChange={handleChange}
      error={fieldState.error?.message}
      isDisabled={isReadOnly}
      {...fieldProps}
    />
  );
}
