import {
  defineCallable,
  SIGN_IN_CODE_KEY,
  SMTP_PASSWORD,
} from '../common/runtime.js';
import { handleCreatePractice } from './createPractice.js';
import { handleRenewToken } from './renewToken.js';
import { handleRequestCode } from './requestCode.js';
import { handleVerifyCode } from './verifyCode.js';

export const requestCode = defineCallable(handleRequestCode, {
  secrets: [SIGN_IN_CODE_KEY, SMTP_PASSWORD],
});
export const verifyCode = defineCallable(handleVerifyCode, {
  secrets: [SIGN_IN_CODE_KEY],
});
export const renewToken = defineCallable(handleRenewToken);
export const createPractice = defineCallable(handleCreatePractice);
