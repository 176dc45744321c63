import { COMMAND_LOOK } from '../../../constants/commands';
import { STATUS_LOOK } from '../../../constants/states';
import { t } from '../../../i18n';

const words = t.events;

const withRecovery = (sentence, { recoveredAt }, { when }) =>
  recoveredAt ? `${sentence} ${words.recovered(when(recoveredAt))}` : sentence;

const DESCRIBERS = {
  status_change: ({ to }) => ({ ...STATUS_LOOK[to], title: words.became[to] }),

  alarm(detail, format) {
    const { withUnit } = format;
    if (detail.type === 'speed') {
      const [speed, limit] = [detail.speedMps, detail.limitMps].map((mps) =>
        withUnit(mps, 'speed'),
      );
      const text = words.overLimit(speed, limit);
      return { icon: 'speedometer', tone: 'error', title: words.speedAlarm, text };
    }
    const text = withRecovery(words.leapOf(withUnit(detail.jumpT, 'mass')), detail, format);
    return { icon: 'alert-octagon', tone: 'error', title: words.leap, text };
  },

  totalizer_reset(detail, format) {
    const [from, to] = [detail.fromT, detail.toT].map((tonnes) => format.withUnit(tonnes, 'mass'));
    const text = withRecovery(words.resetOf(from, to), detail, format);
    return { icon: 'counter', tone: 'warning', title: words.reset, text };
  },

  command({ type, value, state, by, reason }, { withUnit }) {
    return {
      ...COMMAND_LOOK[state],
      title: value == null ? t.commands.type[type] : t.commands.withLimit(withUnit(value, 'speed')),
      text: [words.command[state](by), reason].filter(Boolean).join(' '),
    };
  },
};

/** `{ icon, tone, title, text? }`. `format` has the user's `withUnit` and the plant's `when`. */
export const describeEvent = ({ kind, detail }, format) => DESCRIBERS[kind](detail, format);
