import { t } from '../i18n';
import { IconDisc } from './IconDisc';
import { Summary } from './Summary';
import { Tag } from './Tag';
import { Text } from './Text';

const initialsOf = (name) =>
  name
    .split(' ')
    .slice(0, 2)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();

/** A user's initials, name, email and role. Other props go to the `Summary`. */
export function PersonSummary({ user: { displayName, email, role, active }, more, ...summary }) {
  const tone = active ? 'primary' : 'muted';
  const initials = (
    <IconDisc tone={tone}>
      <Text variant="titleSmall" tone={tone} maxFontSizeMultiplier={1}>
        {initialsOf(displayName)}
      </Text>
    </IconDisc>
  );
  const tags = (
    <>
      <Tag tone={tone} label={t.common.role[role]} />
      {!active && <Tag icon="account-off" tone="warning" label={t.users.deactivated} />}
    </>
  );
  return (
    <Summary
      lead={initials}
      title={displayName}
      lines={[email, more]}
      tag={tags}
      muted={!active}
      {...summary}
    />
  );
}
