import { useState } from 'react';
import { FlatList, Platform, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SPACE } from '../constants/theme';
import { frameStyles, ScreenFrame } from './ScreenFrame';
import { EmptyState, Loaded, LoadMore } from './States';

const idOf = (item) => item.id;
const Gap = () => <View style={styles.gap} />;

function useScrolling({ query, add }) {
  const { colors } = useTheme();
  const [pulled, setPulled] = useState(false);

  async function onRefresh() {
    setPulled(true);
    await query.refresh();
    setPulled(false);
  }

  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [frameStyles.column, frameStyles.content, add && frameStyles.clearOfAdd],
    // A browser scrolls with the arrow keys only what can take the focus.
    ...(Platform.OS === 'web' && { tabIndex: 0 }),
    refreshControl:
      query && Platform.OS !== 'web' ? (
        <RefreshControl
          refreshing={pulled}
          onRefresh={onRefresh}
          tintColor={colors.primary}
          colors={[colors.primary]}
          progressBackgroundColor={colors.surface}
        />
      ) : undefined,
  };
}

/**
 * A scrolling column of cards under a header. With a `query`, it can be pulled to refresh and says
 * when its data is old; `children` may then be a function of the data, called once there is some.
 */
export function Screen({ children, scrollRef, scrollEnabled, ...frame }) {
  return (
    <ScreenFrame {...frame}>
      <ScrollView ref={scrollRef} scrollEnabled={scrollEnabled} {...useScrolling(frame)}>
        {typeof children === 'function' ? (
          <Loaded query={frame.query}>{children}</Loaded>
        ) : (
          children
        )}
      </ScrollView>
    </ScreenFrame>
  );
}

/** The same over a virtualised list. `empty` holds an `EmptyState`'s props. */
export function ListScreen({ items, renderItem, header, empty, listProps, ...frame }) {
  const { query } = frame;
  const scrolling = useScrolling(frame);
  const nothing = () => (empty ? <EmptyState {...empty} /> : null);
  return (
    <ScreenFrame {...frame}>
      <FlatList
        data={items ?? query?.data?.items}
        renderItem={renderItem}
        keyExtractor={idOf}
        // On Android, clipping takes the keyboard away from a search field in the header.
        removeClippedSubviews={false}
        ListHeaderComponent={header}
        ListEmptyComponent={query ? <Loaded query={query}>{nothing}</Loaded> : nothing()}
        ListFooterComponent={query?.hasMore ? <LoadMore list={query} /> : null}
        onEndReached={query?.stale ? undefined : query?.loadMore}
        ItemSeparatorComponent={Gap}
        ListHeaderComponentStyle={styles.header}
        ListFooterComponentStyle={styles.footer}
        {...scrolling}
        contentContainerStyle={[scrolling.contentContainerStyle, styles.list]}
        {...listProps}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  // A list cannot place an offset that falls in a `gap`, and then mounts every row that it has.
  list: { gap: 0 },
  gap: { height: SPACE.md },
  header: { marginBottom: SPACE.md },
  footer: { marginTop: SPACE.md },
});
