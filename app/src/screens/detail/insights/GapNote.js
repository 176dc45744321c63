import { Text } from '../../../components/Text';
import { useUnits } from '../../../hooks/useUnits';
import { t } from '../../../i18n';

export function GapNote({ gapTonnes }) {
  const units = useUnits();
  if (Number(gapTonnes) === 0) return null;
  return (
    <Text variant="bodySmall" tone="warning">
      {t.detail.gapTonnes(units.withUnit(gapTonnes, 'mass'))}
    </Text>
  );
}
