import { profileInput } from '@conveyor-monitoring/rules/inputs/accounts';
import { Card } from '../../components/Card';
import { EmailField, TextField } from '../../components/fields/TextField';
import { FormFooter } from '../../components/FormFooter';
import { Screen } from '../../components/Screen';
import { useSaveForm } from '../../hooks/useSaveForm';
import { t } from '../../i18n';
import { api } from '../../services/api';
import { toast } from '../../stores/overlays';
import { setProfile, useSession } from '../../stores/session';

const words = t.profile;

export function ProfileDetailsScreen({ navigation }) {
  const user = useSession((session) => session.user);
  const form = useSaveForm({
    schema: profileInput,
    defaultValues: { displayName: user?.displayName, contactEmail: user?.contactEmail ?? '' },
    save: (values) => api.patch('/me', values),
    onSaved(profile) {
      setProfile(profile);
      toast(words.saved);
      navigation.goBack();
    },
  });
  return (
    <Screen title={words.details} footer={<FormFooter form={form} />}>
      <Card>
        <TextField
          form={form}
          name="displayName"
          label={words.displayName}
          hint={words.displayNameHint}
          autoComplete="name"
          next="contactEmail"
        />
        <EmailField
          form={form}
          name="contactEmail"
          label={words.contactEmail}
          hint={words.contactEmailHint(user?.email)}
          onSubmitEditing={form.submit}
        />
      </Card>
    </Screen>
  );
}
