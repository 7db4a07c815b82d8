import { MessageBox } from '../../../components/common/MessageBox.js';
import { ContactFields } from '../../../components/forms/ContactFields.js';
import { FormField } from '../../../components/forms/FormField.js';
import { FormScreen } from '../../../components/forms/FormScreen.js';
import { TextField } from '../../../components/forms/TextField.js';
import { QueryScreen } from '../../../components/layout/QueryScreen.js';
import { useServiceContext } from '../../../context/ServiceContext.js';
import { toContactValues } from '../../../domain/letters/profileSchema.js';
import { useRecordForm } from '../../../hooks/useRecordForm.js';
import { useServiceQuery } from '../../../hooks/useServiceQuery.js';
import { getProfile, saveProfile } from '../../../services/profileService.js';

const TITLE = 'Your details';

function ProfileForm({ profile }) {
  const context = useServiceContext();
  const form = useRecordForm({
    defaultValues: { ...toContactValues(profile), reference: profile.reference ?? '' },
    onSave: (values) => saveProfile(context, values),
    successMessage: 'Details saved',
  });
  return (
    <FormScreen title={TITLE} form={form}>
      <MessageBox
        icon="shield-checkmark"
        message="New letters start with these details. Dispute packs leave out your address, phone and email unless you turn them on."
      />
      <ContactFields form={form} />
      <FormField
        form={form}
        name="reference"
        component={TextField}
        label="Your reference"
        isOptional
        hint="Used in letters when the case has no reference of its own."
        autoCapitalize="characters"
      />
    </FormScreen>
  );
}

export function ProfileScreen() {
  const query = useServiceQuery(getProfile, [], { reloadOnChange: false });
  return (
    <QueryScreen title={TITLE} query={query}>
      {(profile) => <ProfileForm profile={profile} />}
    </QueryScreen>
  );
}
