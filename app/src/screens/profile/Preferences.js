import { UNIT_SYSTEMS } from '@conveyor-monitoring/rules/units';
import { Card } from '../../components/Card';
import { ChoiceChips } from '../../components/fields/ChoiceChips';
import { SwitchRow } from '../../components/ListRows';
import { CATEGORY_LOOK } from '../../constants/notifications';
import { useUnits } from '../../hooks/useUnits';
import { t } from '../../i18n';
import { useSettings } from '../../stores/settings';
import { usePreference } from './usePreference';

const words = t.profile;
const UNITS = UNIT_SYSTEMS.map((value) => ({ value, label: words.unitSystem[value] }));
const THEMES = Object.entries(words.themes).map(([value, label]) => ({ value, label }));

function CategorySwitch({ category }) {
  const preference = usePreference(
    ({ pushPrefs }) => pushPrefs[category],
    (on) => ({ pushPrefs: { [category]: on } }),
  );
  const { icon } = CATEGORY_LOOK[category];
  return <SwitchRow icon={icon} {...words.category[category]} {...preference} />;
}

export const AlertPreferences = () => (
  <Card title={words.alerts}>
    {Object.keys(CATEGORY_LOOK).map((category) => (
      <CategorySwitch key={category} category={category} />
    ))}
  </Card>
);

export function DisplayPreferences() {
  const { label } = useUnits();
  const theme = useSettings((settings) => settings.theme);
  const preference = usePreference(
    ({ units }) => units,
    (units) => ({ units }),
  );
  const examples = ['flow', 'speed', 'load', 'mass'].map(label).join(' · ');
  return (
    <Card title={words.display}>
      <ChoiceChips fill label={words.units} hint={examples} options={UNITS} {...preference} />
      <ChoiceChips
        fill
        label={words.theme}
        options={THEMES}
        value={theme}
        onChange={(chosen) => useSettings.setState({ theme: chosen })}
      />
    </Card>
  );
}
