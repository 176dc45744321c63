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
  const tone = held ? undefined : 'muted';
  return (
    <Row style={styles.rung}>
      <Icon name={held ? 'check-circle' : 'minus-circle-outline'} tone={held ? 'good' : 'muted'} />
      <View style={styles.words}>
        <Text variant="titleSmall" tone={tone}>
          {t.common.role[role]}
        </Text>
        <Text tone={tone}>{t.users.may[role]}</Text>
      </View>
    </Row>
  );
}

/** The form's `role`, over a line on each role. Those that the choice includes are ticked. */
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
