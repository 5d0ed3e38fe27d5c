import { onRequest } from 'firebase-functions/v2/https';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { withRedactedErrors } from '../common/errors.js';
import {
  createContext,
  defineCallable,
  SIGN_IN_CODE_KEY,
  SMTP_PASSWORD,
} from '../common/runtime.js';
import { handleAcceptInvite } from './acceptInvite.js';
import {
  handleDisableMember,
  handleEnableMember,
  handleUpdateMember,
} from './changeMember.js';
import { sendInvitePage } from './invitePage.js';
import { handleGetInvite, handleListInvites } from './readInvites.js';
import { handleRevokeInvite, removeExpiredInvites } from './removeInvites.js';
import { handleInviteMember, handleResendInvite } from './sendInvite.js';

const SEND_OPTIONS = { secrets: [SIGN_IN_CODE_KEY, SMTP_PASSWORD] };

export const inviteMember = defineCallable(handleInviteMember, SEND_OPTIONS);
export const resendInvite = defineCallable(handleResendInvite, SEND_OPTIONS);
export const revokeInvite = defineCallable(handleRevokeInvite);
export const getInvite = defineCallable(handleGetInvite);
export const listInvites = defineCallable(handleListInvites);
export const acceptInvite = defineCallable(handleAcceptInvite);
export const updateMember = defineCallable(handleUpdateMember);
export const disableMember = defineCallable(handleDisableMember);
export const enableMember = defineCallable(handleEnableMember);

export const invitePage = onRequest(
  withRedactedErrors((request, response) =>
    sendInvitePage(createContext(), request, response),
  ),
);

export const cleanUpInvites = onSchedule(
  'every day 03:00',
  withRedactedErrors(() => removeExpiredInvites(createContext())),
);
