// Everything that the server does: the routes of each feature, and the deadlines that it keeps.
import { authRoutes } from './accounts/auth-routes.js';
import { adminDeviceRoutes } from './devices/admin-routes.js';
import { deviceRoutes } from './devices/routes.js';
import { serviceRoutes } from './http/service-routes.js';

export const deviceFeatures = [];

export const userFeatures = [serviceRoutes, authRoutes, deviceRoutes, adminDeviceRoutes];

/** Each is `(db, nowMs) => Promise`, runs every second, and is safe on several servers at once. */
export const sweeps = [];
