import { Card } from '../../components/Card';
import { ListScreen } from '../../components/Screen';
import { StatusChip } from '../../components/Tag';
import { useServerData } from '../../hooks/useServerData';
import { t } from '../../i18n';

export function DashboardScreen({ navigation }) {
  const query = useServerData('/dashboard', { persist: true });
  const renderItem = ({ item }) => (
    <Card
      title={item.name}
      aside={<StatusChip status={item.status} />}
      onPress={() => navigation.navigate('DeviceDetail', { deviceId: item.id })}
    />
  );
  return (
    <ListScreen
      title={t.dashboard.title}
      query={query}
      items={query.data?.devices}
      renderItem={renderItem}
    />
  );
}
