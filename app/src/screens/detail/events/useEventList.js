import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Segments } from '../../../components/fields/Segments';
import { EmptyState, Loaded, LoadMore } from '../../../components/States';
import { Text } from '../../../components/Text';
import { SPACE } from '../../../constants/theme';
import { usePagedList } from '../../../hooks/usePagedList';
import { usePlantTime } from '../../../hooks/usePlantTime';
import { t } from '../../../i18n';
import { EventRow } from './EventRow';

const ALL = 'all';
const KINDS = Object.entries(t.events.kinds).map(([value, label]) => ({ value, label }));

/** A device's events as the `heading` and the `listProps` of the screen's list. */
export function useEventList(deviceId) {
  const [kind, setKind] = useState(ALL);
  const { date, day, today } = usePlantTime();
  const list = usePagedList(deviceId ? `/devices/${deviceId}/events` : null, {
    params: kind === ALL ? {} : { kind },
    keepPrevious: true,
    persist: kind === ALL,
  });
  const { items } = list;

  const renderItem = useCallback(
    ({ item, index }) => {
      const onSameDay = (other) => other && date(other.ts) === date(item.ts);
      const heading = onSameDay(items[index - 1]) ? null : day(item.ts);
      return <EventRow event={item} heading={heading} endsDay={!onSameDay(items[index + 1])} />;
    },
    [items, date, day],
  );

  const heading = (
    <View style={styles.heading}>
      <Text variant="titleMedium" role="heading" aria-level={2} style={styles.title}>
        {t.events.title}
      </Text>
      <Segments label={t.events.filter} options={KINDS} value={kind} onChange={setKind} />
    </View>
  );

  const showAll = { mode: 'outlined', label: t.events.showAll, onPress: () => setKind(ALL) };
  const nothing = () => (
    <EmptyState
      icon="timeline-text-outline"
      title={t.events.none[kind]}
      message={kind === ALL && t.events.noneHint}
      action={kind !== ALL && showAll}
    />
  );

  const listProps = {
    data: items,
    // "Today" turns into "Yesterday" at midnight, with the same items.
    extraData: today(),
    renderItem,
    ItemSeparatorComponent: null,
    ListHeaderComponentStyle: null,
    initialNumToRender: 4,
    windowSize: 7,
    onEndReached: list.stale ? undefined : list.loadMore,
    ListEmptyComponent: <Loaded query={list}>{nothing}</Loaded>,
    ListFooterComponent: <LoadMore list={list} />,
  };
  return { heading, listProps };
}

const styles = StyleSheet.create({
  heading: { gap: SPACE.sm, marginTop: SPACE.sm },
  title: { marginLeft: SPACE.xs },
});
