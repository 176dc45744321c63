import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACE } from '../constants/theme';
import { t } from '../i18n';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

function LoadingState() {
  const { colors } = useTheme();
  return (
    <View style={styles.state}>
      <ActivityIndicator
        accessibilityLabel={t.common.loading}
        size="large"
        color={colors.primary}
      />
    </View>
  );
}

/** Says why there is nothing, and what to do next. `action` holds a `Button`'s props. */
export function EmptyState({ icon, tone = 'primary', title, message, action }) {
  const { tones } = useTheme();
  return (
    <View style={styles.state}>
      <View style={[styles.disc, { backgroundColor: tones[tone].container }]}>
        <Icon name={icon} tone={tone} size={32} />
      </View>
      <Text variant="titleMedium" style={styles.words}>
        {title}
      </Text>
      {message ? (
        <Text tone="muted" style={styles.words}>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

function ErrorState({ failure, onRetry }) {
  const unreachable = failure.kind === 'unreachable';
  return (
    <EmptyState
      icon={unreachable ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone={unreachable ? 'muted' : 'error'}
      title={t.common.loadFailed}
      message={unreachable ? t.common.retriesByItself : failure.message}
      action={{ label: t.common.retry, mode: 'outlined', onPress: onRetry }}
    />
  );
}

/** `children(data)` once a query has data; until then its loading or error state. */
export function Loaded({ query, children }) {
  if (query.data !== undefined) return children(query.data);
  if (query.failure) return <ErrorState failure={query.failure} onRetry={query.refresh} />;
  return <LoadingState />;
}

/** The foot of a `usePagedList`. */
export function LoadMore({ list: { hasMore, loadingMore, loadMore } }) {
  if (!hasMore) return null;
  return <Button mode="text" label={t.common.loadMore} busy={loadingMore} onPress={loadMore} />;
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: SPACE.sm, paddingVertical: SPACE.xl },
  disc: { padding: SPACE.md, borderRadius: RADIUS.round, marginBottom: SPACE.sm },
  words: { textAlign: 'center', maxWidth: 300 },
  action: { marginTop: SPACE.md },
});
