import { ROLES } from '@conveyor-monitoring/rules/permissions';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { SelectField } from '../../components/fields/SelectField';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { SPACE } from '../../constants/theme';
import { t } from '../../i18n';

const OPTIONS = ROLES.map((value) => ({ value, label: t.common.role[value] }));

function Rung({ role, held }) {
  return (
    <Row style={styles.rung}>
      <Icon name={held ? 'check-bold' : 'lock-outline'} tone={held ? 'good' : 'muted'} />
      <View style={styles.words}>
        <Text tone={held ? undefined : 'muted'}>{t.users.may[role]}</Text>
        <Text variant="bodySmall" tone="muted">
          {t.users.heldBy[role]}
        </Text>
      </View>
    </Row>
  );
}

/** The form's `role`, over what each role adds. What the chosen one may do is ticked. */
export function RoleField({ form, disabled }) {
  const chosen = ROLES.indexOf(useWatch({ control: form.control, name: 'role' }));
  return (
    <>
      <SelectField
        form={form}
        name="role"
        label={t.users.role}
        options={OPTIONS}
        disabled={disabled}
      />
      <View style={styles.ladder}>
        {ROLES.map((role, index) => (
          <Rung key={role} role={role} held={index <= chosen} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  ladder: { gap: SPACE.sm + SPACE.xs },
  rung: { alignItems: 'flex-start' },
  words: { flex: 1 },
});
