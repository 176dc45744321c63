import { useEffect, useMemo } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/Button';
import { IconDisc } from '../../components/IconDisc';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { HEADER_HEIGHT, MAX_CONTENT_WIDTH, RADIUS, SPACE } from '../../constants/theme';
import { t } from '../../i18n';
import { dismissAlert } from '../../stores/inbox';
import { alertOf, openAlert } from './alerts';

// Longer than two polls, so that a burst which spans them stays one alert.
const SHOWN_MS = 10_000;

/** The alert over any screen. It stands under the header, so that a tap on Back never hits it. */
export function AlertBanner({ arrivals }) {
  const { title, body, look, data } = useMemo(() => alertOf(arrivals), [arrivals]);
  const { colors, tones, raisedShadow } = useTheme();
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
    const timer = setTimeout(dismissAlert, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [arrivals, title]);

  const surface = {
    backgroundColor: colors.surfaceVariant,
    borderColor: tones[look.tone].main,
    boxShadow: raisedShadow,
  };
  return (
    <View style={[styles.anchor, { top: top + HEADER_HEIGHT }]}>
      <View role="alert" testID="alert" style={[styles.alert, surface]}>
        <Touchable onPress={() => openAlert(data)} style={styles.content}>
          <IconDisc {...look} />
          <View style={styles.words}>
            <Text variant="titleSmall" numberOfLines={3}>
              {title}
            </Text>
            <Text tone="muted" numberOfLines={4}>
              {body}
            </Text>
          </View>
        </Touchable>
        <IconButton
          icon="close"
          tone="muted"
          label={t.notifications.dismiss}
          onPress={dismissAlert}
        />
      </View>
    </View>
  );
}

const GAP = SPACE.sm + SPACE.xs;

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SPACE.sm,
    pointerEvents: 'box-none',
  },
  alert: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: RADIUS.card },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    padding: GAP,
    paddingRight: 0,
    borderRadius: RADIUS.card,
  },
  words: { flex: 1 },
});
