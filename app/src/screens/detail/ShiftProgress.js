import { StyleSheet, View } from 'react-native';
import { Row } from '../../components/Row';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { SPACE } from '../../constants/theme';
import { usePlantTime } from '../../hooks/usePlantTime';
import { t } from '../../i18n';
import { formatMinutes } from '../../i18n/time';
import { STATE_LOOK, StateBar } from './insights/StateBar';
import { KeyRow } from './KeyRow';

const Note = (props) => <Text variant="bodySmall" tone="muted" numeric {...props} />;

/** The shift's time as a bar that shows what the belt did in it, and the minutes lost so far. */
export function ShiftProgress({ pace, timeline, stale }) {
  const { time } = usePlantTime();
  const counting = pace.shiftId && !stale;
  const { stopMinutes, emptyMinutes, noDataMinutes, usual } = pace;
  const lost = Object.entries({
    stopped: stopMinutes,
    empty: emptyMinutes,
    noData: noDataMinutes,
  }).filter(([, minutes]) => minutes > 0);
  return (
    <>
      <View style={styles.progress}>
        <StateBar period={pace} timeline={timeline} height={20} />
        <Row spread>
          <Note>
            {counting ? t.detail.gone(formatMinutes(pace.elapsedMinutes)) : time(pace.startsAt)}
          </Note>
          <Note>
            {counting
              ? t.detail.left(formatMinutes(pace.remainingMinutes))
              : time(pace.endsAt).replace('00:00', '24:00')}
          </Note>
        </Row>
      </View>
      <View style={styles.progress}>
        <KeyRow>
          {lost.length === 0 && <Text variant="titleSmall">{t.detail.noStops}</Text>}
          {lost.map(([state, minutes]) => (
            <Tag
              bare
              key={state}
              icon={STATE_LOOK[state].icon}
              tone={STATE_LOOK[state].tone}
              label={t.detail.lost[state](formatMinutes(minutes))}
            />
          ))}
        </KeyRow>
        {usual && <Note>{t.detail.usualStops(formatMinutes(usual.stopMinutes))}</Note>}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ progress: { gap: SPACE.xs } });
