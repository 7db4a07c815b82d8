import { useFieldArray } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { MAX_CHILD_COUNT } from '../../domain/caseSchema.js';
import { SPACING } from '../../styles/tokens.js';
import { Button } from '../common/Button.js';
import { IconButton } from '../common/IconButton.js';
import { FormField } from '../forms/FormField.js';
import { RadioField } from '../forms/RadioField.js';
import { TextField } from '../forms/TextField.js';

const ROLE_OPTIONS = [
  { value: 'payer', label: 'I pay maintenance', icon: 'arrow-up-circle' },
  { value: 'receiver', label: 'I receive maintenance', icon: 'arrow-down-circle' },
];

export const EMPTY_CASE = {
  nickname: '',
  role: null,
  children: [{ name: '' }],
  otherParentLabel: '',
  serviceRef: '',
};

function ChildFields({ form }) {
  const { fields, append, remove } = useFieldArray({
    control: form.control,
    name: 'children',
    keyName: 'fieldKey',
  });
  return (
    <View style={styles.children}>
      {fields.map((field, index) => (
        <FormField
          key={field.fieldKey}
          form={form}
          name={`children.${index}.name`}
          component={TextField}
          label={`Child ${index + 1}`}
          placeholder="First name or initials"
          autoCapitalize="words"
          accessory={
            fields.length > 1 && (
              <IconButton
                icon="close"
                label={`Remove child ${index + 1}`}
                onPress={() => remove(index)}
              />
            )
          }
        />
      ))}
      {fields.length < MAX_CHILD_COUNT && (
        <Button
          label="Add another child"
          icon="add"
          variant="tinted"
          isCompact
          onPress={() => append({ name: '' })}
        />
      )}
    </View>
  );
}

export function CaseFields({ form }) {
  return (
    <>
      <FormField
        form={form}
        name="role"
        component={RadioField}
        label="Your role"
        options={ROLE_OPTIONS}
      />
      <ChildFields form={form} />
      <FormField
        form={form}
        name="nickname"
        component={TextField}
        label="Case name"
        hint="Only you see this."
      />
      <FormField
        form={form}
        name="otherParentLabel"
        component={TextField}
        label="Other parent's name"
        isOptional
        autoCapitalize="words"
      />
      <FormField
        form={form}
        name="serviceRef"
        component={TextField}
        label="Case reference"
        isOptional
        hint="On your letters from the service. It usually has 12 digits and starts with 121."
        autoCapitalize="characters"
      />
    </>
  );
}

const styles = StyleSheet.create({ children: { gap: SPACING.gap } });
