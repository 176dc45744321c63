import { passwordResetInput } from '@conveyor-monitoring/rules/inputs/accounts';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { PasswordField } from '../../components/fields/TextField';
import { FormFooter } from '../../components/FormFooter';
import { useSaveForm } from '../../hooks/useSaveForm';
import { t } from '../../i18n';
import { signInThrough } from '../../services/auth';
import { AccountScreen } from './AccountScreen';
import { CodeField } from './CodeField';

const words = t.codes;

export function ResetPasswordScreen({ route }) {
  const email = route.params?.email;
  const form = useSaveForm({
    schema: passwordResetInput,
    defaultValues: { code: '', password: '' },
    save: (values) => signInThrough('/auth/reset-password', values),
  });
  return (
    <AccountScreen
      title={words.resetTitle}
      footer={<FormFooter form={form} label={words.setPassword} />}
    >
      {email && (
        <Banner
          tone="primary"
          icon="email-outline"
          title={words.checkMail}
          message={words.checkMailHint(email)}
        />
      )}
      <Card>
        <CodeField form={form} next="password" />
        <PasswordField
          isNew
          form={form}
          name="password"
          label={t.profile.newPassword}
          hint={t.profile.newPasswordHint}
          onSubmitEditing={form.submit}
        />
      </Card>
    </AccountScreen>
  );
}
