import { useState } from 'react';
import { t } from '../../i18n';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { ButtonField } from './ButtonField';

/** iOS draws its pickers as tall wheels with no dialog of their own, so this gives them one. */
export function WheelField({ children, ...field }) {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const done = <Button label={t.common.done} onPress={close} />;
  return (
    <ButtonField {...field} onPress={() => setOpen(true)}>
      {open && (
        <Dialog title={field.label} onClose={close} buttons={done}>
          {children}
        </Dialog>
      )}
    </ButtonField>
  );
}
