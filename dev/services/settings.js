export const HOST = '127.0.0.1';
export const PROJECT_ID = 'demo-nextword';

const DEFAULT_PORTS = {
  firestore: 8080,
  metro: 8081,
  auth: 8082,
  functions: 8083,
  preview: 8084,
  smtp: 8085,
  inbox: 8086,
  firestoreWebsocket: 8087,
  hub: 8088,
  logging: 8089,
  eventarc: 8090,
  tasks: 8091,
};

/** Added to every port, so that several copies of the services can run at once. */
export const PORT_OFFSET = Number(process.env.PORT_OFFSET ?? 0);

export const PORTS = Object.fromEntries(
  Object.entries(DEFAULT_PORTS).map(([serviceName, port]) => [
    serviceName,
    port + PORT_OFFSET,
  ]),
);

/** The configuration of src/api/createApi.js for the emulators. */
export const FIREBASE_CONFIG = {
  options: { projectId: PROJECT_ID, apiKey: 'demo-api-key' },
  emulator: {
    host: HOST,
    authPort: PORTS.auth,
    firestorePort: PORTS.firestore,
    functionsPort: PORTS.functions,
  },
};

export const FUNCTION_SECRETS = {
  SIGN_IN_CODE_KEY: 'development-sign-in-code-key',
  SMTP_PASSWORD: 'development-smtp-password',
};

/** Points the Admin SDK and the functions' mailer at the local services. */
export const SERVER_ENVIRONMENT = {
  GCLOUD_PROJECT: PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${HOST}:${PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${PORTS.auth}`,
  // Keeps the Admin SDK from contacting a cloud metadata address.
  METADATA_SERVER_DETECTION: 'none',
  SMTP_HOST: HOST,
  SMTP_PORT: String(PORTS.smtp),
  SMTP_USER: 'development',
  MAIL_FROM: 'Nextword <no-reply@nextword.test>',
  INVITE_PAGE_URL: `http://${HOST}:${PORTS.functions}/${PROJECT_ID}/europe-west3/invitePage`,
};

export const PREVIEW_URL = `http://${HOST}:${PORTS.preview}/`;
