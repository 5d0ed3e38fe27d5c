import { signInWithCustomToken, signOut } from 'firebase/auth';
import { AppError } from '../utils/AppError';
import { sendRequest } from './errors';

export function createAuthApi(auth) {
  async function readClaims({ forceRefresh }) {
    await auth.authStateReady();
    if (!auth.currentUser) {
      throw new AppError(
        'unauthenticated',
        'Firebase Authentication has no currentUser',
      );
    }
    const { claims } = await auth.currentUser.getIdTokenResult(forceRefresh);
    return claims;
  }

  return {
    signIn: token => sendRequest(() => signInWithCustomToken(auth, token)),
    signOut: () => signOut(auth),
    getClaims: () => sendRequest(() => readClaims({ forceRefresh: false })),

    /** Returns the issue time of a new ID token. The phone's clock can be wrong. */
    async fetchServerTime() {
      const { iat } = await sendRequest(() =>
        readClaims({ forceRefresh: true }),
      );
      return iat * 1000;
    },
  };
}
