// The Admin SDK, connected to the emulators.
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { PROJECT_ID, SERVER_ENVIRONMENT } from './settings.js';

Object.assign(process.env, SERVER_ENVIRONMENT);

const app = initializeApp({ projectId: PROJECT_ID }, 'development');

export const db = getFirestore(app);
export const auth = getAuth(app);
