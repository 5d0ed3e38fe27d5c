import { signInWithCustomToken, signOut } from 'firebase/auth';
import { AppError } from '../utils/AppError';
import { sendRequest } from './errors';

export function createAuthApi(auth) {
  async function readClaims() {
    await auth.authStateReady();
    if (!auth.currentUser) {
      throw new AppError(
        'unauthenticated',
        'Firebase Authentication has no currentUser',
      );
    }
    const { claims } = await auth.currentUser.getIdTokenResult();
    return claims;
  }

  return {
    signIn: token => sendRequest(() => signInWithCustomToken(auth, token)),
    signOut: () => signOut(auth),
    getClaims: () => sendRequest(readClaims),
  };
}
