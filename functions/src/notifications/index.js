import { deserializeSnapshot } from '@nextword/domain/timestampFields';
import { onDocumentUpdated } from 'firebase-functions/v2/firestore';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { withRedactedErrors } from '../common/errors.js';
import { createContext, defineCallable } from '../common/runtime.js';
import { createPushGateway } from './createPushGateway.js';
import { handlePracticeUpdate } from './enqueueChanges.js';
import { handleRegisterPushToken } from './pushTokens.js';
import { sendDueNotifications } from './sendDueNotifications.js';

function addPushGateway(context) {
  return { ...context, pushGateway: createPushGateway(context) };
}

export const registerPushToken = defineCallable(context =>
  handleRegisterPushToken(addPushGateway(context)),
);

export const sendNotifications = onSchedule(
  { schedule: '* * * * *', timeoutSeconds: 300 },
  withRedactedErrors(() =>
    sendDueNotifications(addPushGateway(createContext())),
  ),
);

export const rescheduleExpiryWarnings = onDocumentUpdated(
  { document: 'practices/{practiceId}', retry: true },
  withRedactedErrors(({ data }) =>
    handlePracticeUpdate(createContext(), {
      before: deserializeSnapshot(data.before),
      after: deserializeSnapshot(data.after),
    }),
  ),
);
