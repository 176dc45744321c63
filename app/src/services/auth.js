import { endSession, startSession, useSession } from '../stores/session';
import { api } from './api';

/** Posts to a route that answers with tokens, a user and a plant, and signs that user in. */
export const signInThrough = async (path, body) => startSession(await api.post(path, body));

/** Works without a network too: the token is then forgotten here, and lapses on the server. */
export function signOut() {
  const { refreshToken } = useSession.getState();
  endSession();
  api.post('/auth/logout', { refreshToken }).catch(() => {});
}
