import { FirebaseAuthError, getAuth } from 'firebase-admin/auth';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { HttpsError, onCall } from 'firebase-functions/https';

const MAX_SIGN_IN_AGE_MS = 5 * 60 * 1000;
/** Longer than any ID token's hour, and long enough to resume an interrupted deletion. */
const MARKER_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;
const UID_PATTERN = /^[\w-]{1,128}$/;

/**
 * Deletes the caller's documents and then their auth user. `data.uid` never selects what is
 * deleted: it lets a phone that lost the response, and with it the sign-in, confirm the result.
 */
export const deleteAccount = onCall<{ uid?: unknown } | null, Promise<void>>(
  { timeoutSeconds: 300 },
  async ({ auth, data }) => {
    const uid = data?.uid ?? auth?.uid;
    if (auth && auth.uid === uid) return deleteCaller(auth.uid, auth.token.auth_time * 1000);
    if (typeof uid === 'string' && UID_PATTERN.test(uid) && (await isAccountDeleted(uid))) return;
    throw auth
      ? new HttpsError('permission-denied', 'data.uid is not the uid of the caller')
      : new HttpsError('unauthenticated', 'The request has no ID token');
  },
);

async function deleteCaller(uid: string, signedInAtMs: number): Promise<void> {
  const firestore = getFirestore();
  const marker = firestore.collection('deletedAccounts').doc(uid);
  // A marker shows that the caller already asked for this with a recent sign-in.
  if (Date.now() - signedInAtMs > MAX_SIGN_IN_AGE_MS && !(await marker.get()).exists) {
    throw new HttpsError('failed-precondition', `auth_time is older than ${MAX_SIGN_IN_AGE_MS} ms`);
  }
  // The rules check the marker, because another phone's ID token stays valid for up to an hour.
  await marker.set({ expiresAt: Timestamp.fromMillis(Date.now() + MARKER_LIFETIME_MS) });
  await firestore.recursiveDelete(firestore.collection('users').doc(uid));
  await getAuth().deleteUser(uid).catch(ignoreUserNotFound);
}

/** An auth user that was removed by other means, such as the console, leaves its documents. */
async function isAccountDeleted(uid: string): Promise<boolean> {
  if (await getAuth().getUser(uid).catch(ignoreUserNotFound)) return false;
  return (await getFirestore().collection('users').doc(uid).listCollections()).length === 0;
}

function ignoreUserNotFound(error: unknown): null {
  if (error instanceof FirebaseAuthError && error.code === 'auth/user-not-found') return null;
  throw error;
}
