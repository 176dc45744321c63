import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { storeStorage } from '../services/storage';

/** This phone's own choices, which outlive a sign-out. `theme` is system, light or dark. */
export const useSettings = create(
  persist(() => ({ theme: 'system', serverUrl: null, askedForAlerts: false }), {
    name: 'settings',
    storage: storeStorage,
    skipHydration: true,
  }),
);
