import { TextField } from '../../components/fields/TextField';
import { t } from '../../i18n';

/** The `code` of an invite or of a password reset. */
export const CodeField = (props) => (
  <TextField
    name="code"
    label={t.codes.code}
    placeholder={t.codes.example}
    autoCapitalize="characters"
    autoCorrect={false}
    autoComplete="one-time-code"
    {...props}
  />
);
