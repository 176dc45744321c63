import { passwordChangeInput } from '@conveyor-monitoring/rules/inputs/accounts';
import { Card } from '../../components/Card';
import { PasswordField } from '../../components/fields/TextField';
import { FormFooter } from '../../components/FormFooter';
import { Screen } from '../../components/Screen';
import { useSaveForm } from '../../hooks/useSaveForm';
import { t } from '../../i18n';
import { api } from '../../services/api';
import { toast } from '../../stores/overlays';

const words = t.profile;

export function ChangePasswordScreen({ navigation }) {
  const form = useSaveForm({
    schema: passwordChangeInput,
    defaultValues: { currentPassword: '', newPassword: '' },
    save: (values) => api.post('/me/password', values),
    onSaved() {
      toast(words.passwordChanged);
      navigation.goBack();
    },
  });
  return (
    <Screen title={words.changePassword} footer={<FormFooter form={form} />}>
      <Card>
        <PasswordField
          form={form}
          name="currentPassword"
          label={words.currentPassword}
          next="newPassword"
        />
        <PasswordField
          isNew
          form={form}
          name="newPassword"
          label={words.newPassword}
          hint={words.newPasswordHint}
          onSubmitEditing={form.submit}
        />
      </Card>
    </Screen>
  );
}
