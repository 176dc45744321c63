// Sentry gets an error, the user's id and role, and the model of the phone. Its own extras are off
// or dropped, since breadcrumbs, requests and device contexts can all hold what a person typed.
import Constants from 'expo-constants';
import { useSession } from '../stores/session';
import { watchCalls } from './api';
import { loadSentry } from './sentrySdk';

const ID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/gi;
// The app renews its session when told this, and shows the sign-in screen when it cannot.
const ORDINARY_CODES = ['unauthorized'];
const EMAIL_OR_TOKEN = /[^\s"<(]{1,64}@[^\s"'>)]+|[\w.-]{32,}/g;

let Sentry = null;

const pick = (object = {}, names) =>
  Object.fromEntries(names.filter((name) => name in object).map((name) => [name, object[name]]));

// An error's text can quote what it failed on, and the server's can name a person or a device.
const safeText = ({ type, value }) =>
  type === 'ApiFailure'
    ? 'A failed call was not handled.'
    : value?.replace(EMAIL_OR_TOKEN, '[removed]');

/** Builds the event afresh from the parts that are known to be safe. */
function withoutPersonalData(event) {
  const { user, contexts = {}, exception } = event;
  exception?.values?.forEach((error) => (error.value = safeText(error)));
  return {
    ...pick(event, ['event_id', 'timestamp', 'platform', 'level', 'sdk', 'debug_meta']),
    ...pick(event, ['environment', 'release', 'dist', 'fingerprint', 'exception', 'message']),
    // Signed out, the native side puts the installation's id here.
    user: user?.role ? pick(user, ['id', 'role']) : undefined,
    contexts: {
      device: pick(contexts.device, ['family', 'model']),
      os: pick(contexts.os, ['name', 'version']),
    },
  };
}

function identify({ user }) {
  Sentry.setUser(user ? { id: user.id, role: user.role } : null);
}

/** Reports a failure once, and again only after its path has worked. An outage is one failure. */
function callReporter() {
  const failing = new Map();
  return ({ method, path, failure }) => {
    const call = `${method} ${path}`;
    if (failure?.kind !== 'unreachable') failing.delete('outage');
    if (!failure) return void failing.delete(call);
    const key = failure.kind === 'unreachable' ? 'outage' : call;
    const outcome = [failure.status, failure.code].filter(Boolean).join(' ') || 'no answer';
    const seen = failing.get(key) ?? new Set();
    if (seen.has(outcome) || ORDINARY_CODES.includes(failure.code)) return;
    failing.set(key, seen.add(outcome));
    const message = `${method} ${path.split('?')[0].replace(ID, ':id')} failed: ${outcome}`;
    const level = failure.kind === 'server' ? 'error' : 'warning';
    Sentry.captureEvent({ message, level, fingerprint: [message] });
  };
}

/** Does nothing, and loads nothing, unless the app was built with a `SENTRY_DSN`. */
export async function startCrashReports() {
  const dsn = Constants.expoConfig?.extra?.sentryDsn;
  if (!dsn) return;
  Sentry = await loadSentry();
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    sendClientReports: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    beforeSend: withoutPersonalData,
    // `callReporter` knows a repeat from a new failure, which Sentry's own guess does not.
    integrations: (all) => all.filter(({ name }) => !['Breadcrumbs', 'Dedupe'].includes(name)),
    // The native side only stores and sends. Its own breadcrumbs and events never pass `beforeSend`,
    // and on iOS a crash report quotes any text that the registers and the stack point to.
    maxBreadcrumbs: 0,
    enableNativeCrashHandling: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
  });
  identify(useSession.getState());
  useSession.subscribe((session, before) => session.user !== before.user && identify(session));
  watchCalls(callReporter());
}

export const reportCrash = (error) => void Sentry?.captureException(error);
