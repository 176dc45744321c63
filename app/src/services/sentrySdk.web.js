/** A file of its own, which a browser fetches only when asked: the SDK is nearly half the app's size. */
export const loadSentry = () => import('@sentry/react-native');
