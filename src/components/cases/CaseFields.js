import { Fragment } from 'react';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../context/ServiceContext.js';
import { MAX_CHILD_COUNT } from '../../domain/cases/caseSchema.js';
import { SPACING } from '../../styles/tokens.js';
import { Button } from '../common/Button.js';
import { IconButton } from '../common/IconButton.js';
import { MessageBox } from '../common/MessageBox.js';
import { DateField } from '../forms/DateField.js';
import { FormField } from '../forms/FormField.js';
import { RadioField } from '../forms/RadioField.js';
import { TextField } from '../forms/TextField.js';

const ROLE_OPTIONS = [
  { value: 'payer', label: 'I pay maintenance', icon: 'arrow-up-circle' },
  { value: 'receiver', label: 'I receive maintenance', icon: 'arrow-down-circle' },
];

const EMPTY_CHILD = { name: '', dateOfBirth: null };

export const EMPTY_CASE = {
  nickname: '',
  role: null,
  children: [EMPTY_CHILD],
  otherParentLabel: '',
  serviceRef: '',
};

function ChildFields({ form, savedChildren, hasBirthDates }) {
  const today = useToday();
  const { fields, append, remove } = useFieldArray({
    control: form.control,
    name: 'children',
    keyName: 'fieldKey',
  });
  const removedChildren = savedChildren.filter(
    ({ id }) => !fields.some((field) => field.id === id),
  );
  return (
    <View style={styles.children}>
      {fields.map((field, index) => (
        <Fragment key={field.fieldKey}>
          <FormField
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
          {hasBirthDates && (
            <FormField
              form={form}
              name={`children.${index}.dateOfBirth`}
              component={DateField}
              label={`Child ${index + 1}'s date of birth`}
              isOptional
              maximumDay={today}
            />
          )}
        </Fragment>
      ))}
      {removedChildren.map((child) => (
        <MessageBox
          key={child.id}
          tone="warning"
          message={`${child.name} will be removed when you save, with any nights logged for them.`}
          actions={[{ label: `Keep ${child.name}`, onPress: () => append(child) }]}
        />
      ))}
      {fields.length < MAX_CHILD_COUNT && (
        <Button
          label="Add another child"
          icon="add"
          variant="tinted"
          isCompact
          onPress={() => append(EMPTY_CHILD)}
        />
      )}
    </View>
  );
}

/** `savedChildren` are those of the case being edited, so that a removal can be taken back. */
export function CaseFields({
  form,
  savedChildren = [],
  hasBirthDates = false,
  isRoleFixed = false,
  roleHint,
}) {
  return (
    <>
      <FormField
        form={form}
        name="role"
        component={RadioField}
        label="Your role"
        hint={roleHint}
        options={
          isRoleFixed
            ? ROLE_OPTIONS.filter(({ value }) => value === form.getValues('role'))
            : ROLE_OPTIONS
        }
      />
      <ChildFields form={form} savedChildren={savedChildren} hasBirthDates={hasBirthDates} />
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
