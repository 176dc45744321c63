import { useState } from 'react';
import { SearchField } from '../../components/fields/TextField';
import { LinkRow } from '../../components/ListRows';
import { ListScreen } from '../../components/Screen';
import { useServerData } from '../../hooks/useServerData';
import { t } from '../../i18n';
import { matcherFor } from '../../i18n/search';

export const zoneLabel = (zone) => zone.replaceAll('_', ' ');

export function TimeZoneScreen({ navigation }) {
  const query = useServerData('/time-zones', { pollMs: 0 });
  const [search, setSearch] = useState('');
  const choose = (timeZone) => navigation.popTo('CreatePlant', { timeZone });
  return (
    <ListScreen
      title={t.account.timeZone}
      query={query}
      header={
        <SearchField label={t.account.searchZones} value={search} onChange={setSearch} autoFocus />
      }
      items={query.data?.items.filter(matcherFor(search))}
      renderItem={({ item }) => <LinkRow label={zoneLabel(item)} onPress={() => choose(item)} />}
      empty={{ icon: 'earth', title: t.account.noZone, message: t.account.noZoneHint }}
      listProps={{ keyExtractor: String, initialNumToRender: 20 }}
    />
  );
}
