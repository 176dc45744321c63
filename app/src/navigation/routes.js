// Every screen of the app. Each is required when it is first opened, which keeps a cold start
// short. `needs` names a permission: the screen closes by itself if the user's role loses it.
import { t } from '../i18n';
import { AlertWatcher } from '../screens/notifications/AlertWatcher';
import { useUnread } from '../stores/inbox';
import { ProfileSync } from './ProfileSync';
import { RoleNotice } from './RoleNotice';

/** `icon` must have an `-outline` twin. `useBadge` is a hook that gives the tab's count. */
export const TABS = {
  Dashboard: {
    label: t.dashboard.title,
    icon: 'view-dashboard',
    load: () => require('../screens/dashboard/DashboardScreen').DashboardScreen,
  },
  Shifts: {
    label: t.shifts.title,
    icon: 'calendar-clock',
    load: () => require('../screens/shifts/ShiftsScreen').ShiftsScreen,
  },
  Reports: {
    label: t.reports.title,
    icon: 'file-chart',
    load: () => require('../screens/reports/ReportsScreen').ReportsScreen,
  },
  Notifications: {
    label: t.notifications.title,
    icon: 'bell',
    useBadge: useUnread,
    load: () => require('../screens/notifications/NotificationsScreen').NotificationsScreen,
  },
  Profile: {
    label: t.profile.title,
    icon: 'account',
    load: () => require('../screens/profile/ProfileScreen').ProfileScreen,
  },
};

/** These open over the tabs. */
export const SIGNED_IN_SCREENS = {
  DeviceDetail: { load: () => require('../screens/detail/DeviceDetailScreen').DeviceDetailScreen },
  ShiftInsight: {
    load: () => require('../screens/detail/insights/ShiftInsightScreen').ShiftInsightScreen,
  },
  ShiftEditor: {
    needs: 'shifts.edit',
    load: () => require('../screens/shifts/ShiftEditorScreen').ShiftEditorScreen,
  },
  Report: { load: () => require('../screens/reports/ReportScreen').ReportScreen },
  ReportDevices: {
    load: () => require('../screens/reports/ReportDevicesScreen').ReportDevicesScreen,
  },
  DeviceForm: {
    needs: 'devices.manage',
    load: () => require('../screens/devices/DeviceFormScreen').DeviceFormScreen,
  },
  DeviceSecret: {
    needs: 'devices.manage',
    load: () => require('../screens/devices/DeviceSecretScreen').DeviceSecretScreen,
  },
  AdminDevices: {
    needs: 'devices.manage',
    load: () => require('../screens/devices/AdminDevicesScreen').AdminDevicesScreen,
  },
  Command: { load: () => require('../screens/commands/CommandScreen').CommandScreen },
  CommandRequest: {
    needs: 'commands.request',
    load: () => require('../screens/commands/CommandRequestScreen').CommandRequestScreen,
  },
  Approvals: {
    needs: 'commands.decide',
    load: () => require('../screens/commands/ApprovalsScreen').ApprovalsScreen,
  },
  CommandLog: {
    needs: 'commands.audit',
    load: () => require('../screens/commands/CommandLogScreen').CommandLogScreen,
  },
  AdminUsers: {
    needs: 'users.manage',
    load: () => require('../screens/users/AdminUsersScreen').AdminUsersScreen,
  },
  Member: {
    needs: 'users.manage',
    load: () => require('../screens/users/MemberScreen').MemberScreen,
  },
  Invite: {
    needs: 'users.manage',
    load: () => require('../screens/users/InviteScreen').InviteScreen,
  },
  InviteCode: {
    needs: 'users.manage',
    load: () => require('../screens/users/InviteCodeScreen').InviteCodeScreen,
  },
  ProfileDetails: {
    load: () => require('../screens/profile/ProfileDetailsScreen').ProfileDetailsScreen,
  },
  ChangePassword: {
    load: () => require('../screens/profile/ChangePasswordScreen').ChangePasswordScreen,
  },
};

export const SIGNED_OUT_SCREENS = {
  SignIn: { load: () => require('../screens/account/SignInScreen').SignInScreen },
  CreatePlant: { load: () => require('../screens/account/CreatePlantScreen').CreatePlantScreen },
  TimeZone: { load: () => require('../screens/account/TimeZoneScreen').TimeZoneScreen },
  Join: { load: () => require('../screens/account/JoinScreen').JoinScreen },
  ForgotPassword: {
    load: () => require('../screens/account/ForgotPasswordScreen').ForgotPasswordScreen,
  },
  ResetPassword: {
    load: () => require('../screens/account/ResetPasswordScreen').ResetPasswordScreen,
  },
};

/** Components that run on every screen while someone is signed in. */
export const WATCHERS = { ProfileSync, RoleNotice, AlertWatcher };
