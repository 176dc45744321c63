import { useEffect, useState } from 'react';
import { loadFonts } from '../services/appearance';
import { watchConnectivity } from '../services/connectivity';
import { useSession } from '../stores/session';
import { useSettings } from '../stores/settings';
import { restoreAhead } from './useServerData';

/** True once the saved state and the fonts are in. A font that fails leaves the system's. */
export function useStartUp() {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    const steps = [
      loadFonts(),
      useSettings.persist.rehydrate(),
      useSession.persist.rehydrate(),
      restoreAhead('/dashboard'),
    ];
    Promise.allSettled(steps).then(() => setReady(true));
    return watchConnectivity();
  }, []);
  return ready;
}
