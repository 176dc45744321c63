// Every screen of the app. Each is required when it is first opened, which keeps a cold start
// short. `needs` names a permission: the screen closes by itself if the user's role loses it.
import { t } from '../i18n';
import { ProfileSync } from './ProfileSync';

/** `icon` must have an `-outline` twin. `useBadge` is a hook that gives the tab's count. */
export const TABS = {
  Dashboard: {
    label: t.dashboard.title,
    icon: 'view-dashboard',
    load: () => require('../screens/dashboard/DashboardScreen').DashboardScreen,
  },
};

/** These open over the tabs. */
export const SIGNED_IN_SCREENS = {
  DeviceForm: {
    needs: 'devices.manage',
    load: () => require('../screens/devices/DeviceFormScreen').DeviceFormScreen,
  },
  DeviceSecret: {
    needs: 'devices.manage',
    load: () => require('../screens/devices/DeviceSecretScreen').DeviceSecretScreen,
  },
};

export const SIGNED_OUT_SCREENS = {
  SignIn: { load: () => require('../screens/account/SignInScreen').SignInScreen },
  CreatePlant: { load: () => require('../screens/account/CreatePlantScreen').CreatePlantScreen },
  TimeZone: { load: () => require('../screens/account/TimeZoneScreen').TimeZoneScreen },
};

/** Components that draw nothing, and run on every screen while someone is signed in. */
export const WATCHERS = { ProfileSync };
