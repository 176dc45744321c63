import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { SearchField } from '../../components/fields/TextField';
import { LinkRow } from '../../components/ListRows';
import { ListScreen } from '../../components/Screen';
import { SPACE } from '../../constants/theme';
import { useServerData } from '../../hooks/useServerData';
import { t } from '../../i18n';
import { matcherFor, SEARCH_FROM_ITEMS } from '../../i18n/search';
import { useCan, useSession } from '../../stores/session';
import { ClockCard } from './ClockCard';
import { DeviceCard } from './DeviceCard';
import { StatusFilter } from './StatusFilter';

// A poll redraws every mounted card whose belt is moving, so few are kept beyond the screen.
const LIST = { initialNumToRender: 3, maxToRenderPerBatch: 2, windowSize: 5 };

function nothingShown({ devices, status, search, add, showAll }) {
  if (devices?.length === 0) {
    return {
      icon: 'speedometer',
      title: t.dashboard.empty,
      message: add ? t.dashboard.emptyForAdmin : t.dashboard.emptyForCrew,
      action: add,
    };
  }
  return {
    icon: search ? 'magnify' : 'filter-outline',
    title: search ? t.dashboard.noMatch : t.dashboard.noneWithStatus(t.common.status[status] ?? ''),
    action: { mode: 'outlined', label: t.dashboard.showAll, onPress: showAll },
  };
}

export function DashboardScreen({ navigation }) {
  // Deferred, so that React draws a poll of many cards in slices and a scroll never waits for it.
  const query = useDeferredValue(useServerData('/dashboard', { persist: true }));
  const { data, stale, old } = query;
  const devices = data?.devices;
  const plantName = useSession(({ plant }) => plant?.name);
  const [status, setStatus] = useState('all');
  const [search, setSearch] = useState('');

  const shown = useMemo(() => {
    const matches = matcherFor(search);
    return devices?.filter(
      (device) =>
        (status === 'all' || device.status === status) &&
        matches(`${device.name} ${device.beltLine ?? ''}`),
    );
  }, [devices, status, search]);

  const open = useCallback(
    (deviceId) => navigation.navigate('DeviceDetail', { deviceId }),
    [navigation],
  );
  const renderItem = useCallback(
    ({ item }) => <DeviceCard device={item} stale={old} onOpen={open} />,
    [old, open],
  );

  const add = useCan('devices.manage') && {
    icon: 'plus',
    label: t.deviceForm.add,
    disabled: stale || !data,
    onPress: () => navigation.navigate('DeviceForm'),
  };
  function showAll() {
    setStatus('all');
    setSearch('');
  }

  const header = data && (
    <View style={styles.header}>
      <ClockCard shift={data.currentShift} />
      {data.awaitingApproval > 0 && (
        <Card tone="warning" style={styles.approvals}>
          <LinkRow
            icon="clipboard-check-outline"
            tone="warning"
            label={t.dashboard.awaitingApproval(data.awaitingApproval)}
            onPress={() => navigation.navigate('Approvals')}
          />
        </Card>
      )}
      {devices.length > 0 && (
        <StatusFilter counts={data.counts} value={status} onChange={setStatus} stale={old} />
      )}
      {(devices.length >= SEARCH_FROM_ITEMS || search !== '') && (
        <SearchField label={t.dashboard.search} value={search} onChange={setSearch} />
      )}
    </View>
  );

  return (
    <ListScreen
      title={t.dashboard.title}
      subtitle={plantName}
      action={devices?.length !== 0 && add}
      query={query}
      header={header}
      items={shown}
      renderItem={renderItem}
      empty={nothingShown({ devices, status, search, add, showAll })}
      listProps={LIST}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.md },
  approvals: { paddingVertical: SPACE.sm },
});
