import { signInInput } from '@conveyor-monitoring/rules/inputs/accounts';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmailField, PasswordField } from '../../components/fields/TextField';
import { Screen } from '../../components/Screen';
import { useSaveForm } from '../../hooks/useSaveForm';
import { t } from '../../i18n';
import { signInThrough } from '../../services/auth';

export function SignInScreen() {
  const form = useSaveForm({
    schema: signInInput,
    defaultValues: { email: '', password: '' },
    save: (values) => signInThrough('/auth/login', values),
  });
  return (
    <Screen title={t.common.appName}>
      <Card>
        <EmailField form={form} name="email" label={t.account.email} />
        <PasswordField form={form} name="password" label={t.account.password} />
        <Button label={t.account.signIn} busy={form.busy} onPress={form.submit} />
      </Card>
    </Screen>
  );
}
