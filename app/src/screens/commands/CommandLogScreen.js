import { COMMAND_STATES } from '@conveyor-monitoring/rules/commands';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { SelectField } from '../../components/fields/SelectField';
import { Row } from '../../components/Row';
import { ListScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { usePagedList } from '../../hooks/usePagedList';
import { usePlantTime } from '../../hooks/usePlantTime';
import { useServerData } from '../../hooks/useServerData';
import { t } from '../../i18n';
import { CommandSummary } from './CommandSummary';

const words = t.commands;
const UNFILTERED = { deviceId: '', state: '' };
const STATES = [
  { value: '', label: words.allStates },
  ...COMMAND_STATES.map((value) => ({ value, label: words.state[value] })),
];

function Filters({ filter, onChange }) {
  const { data } = useServerData('/devices', { params: { retired: true }, pollMs: 0 });
  const devices = (data?.items ?? []).map(({ id, name }) => ({ value: id, label: name }));
  return (
    <Row wrap>
      <SelectField
        label={words.device}
        options={[{ value: '', label: words.allDevices }, ...devices]}
        value={filter.deviceId}
        onChange={(deviceId) => onChange({ ...filter, deviceId })}
        style={styles.filter}
      />
      <SelectField
        label={words.stateFilter}
        options={STATES}
        value={filter.state}
        onChange={(state) => onChange({ ...filter, state })}
        style={styles.filter}
      />
    </Row>
  );
}

export function CommandLogScreen({ navigation }) {
  const [filter, setFilter] = useState(UNFILTERED);
  const params = { deviceId: filter.deviceId || undefined, state: filter.state || undefined };
  const query = usePagedList('/commands', { params });
  const { dateTime } = usePlantTime();

  const renderItem = ({ item }) => (
    <Card onPress={() => navigation.navigate('Command', { commandId: item.id })}>
      <CommandSummary leadsOn command={item} lines={[item.deviceName]} />
      <View>
        <Text numberOfLines={2}>{item.reason}</Text>
        <Text variant="bodySmall" tone="muted">
          {words.byAt(item.requestedByName, dateTime(item.createdAt))}
        </Text>
      </View>
    </Card>
  );
  const showAll = { mode: 'outlined', label: words.showAll, onPress: () => setFilter(UNFILTERED) };
  const empty =
    params.deviceId || params.state
      ? { icon: 'filter-outline', title: words.noMatch, action: showAll }
      : { icon: 'history', title: words.emptyLog, message: words.emptyLogHint };

  return (
    <ListScreen
      title={words.log}
      query={query}
      header={<Filters filter={filter} onChange={setFilter} />}
      renderItem={renderItem}
      empty={empty}
    />
  );
}

const styles = StyleSheet.create({ filter: { flexGrow: 1, flexBasis: 140, minWidth: 0 } });
