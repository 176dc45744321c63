import { useEffect } from 'react';
import { t } from '../i18n';
import { closeOverlays, toast } from '../stores/overlays';
import { useSession } from '../stores/session';

/** Says why the app has just changed shape, and withdraws a question put to the old role. */
export function RoleNotice() {
  useEffect(
    () =>
      useSession.subscribe((now, before) => {
        if (now.epoch !== before.epoch || now.user?.role === before.user?.role) return;
        closeOverlays();
        toast(t.profile.roleChanged(t.common.role[now.user.role]));
      }),
    [],
  );
  return null;
}
