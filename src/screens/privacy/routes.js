import { AuditLogScreen } from './AuditLogScreen';
import { DataProtectionScreen } from './DataProtectionScreen';
import { DeletePracticeScreen } from './DeletePracticeScreen';
import { PrivacyNoticeScreen } from './PrivacyNoticeScreen';
import { RetentionReviewScreen } from './RetentionReviewScreen';

export const PUBLIC_PRIVACY_ROUTES = { PrivacyNotice: PrivacyNoticeScreen };

export const PRIVACY_ROUTES = {
  ...PUBLIC_PRIVACY_ROUTES,
  AuditLog: AuditLogScreen,
  DataProtection: DataProtectionScreen,
  DeletePractice: DeletePracticeScreen,
  RetentionReview: RetentionReviewScreen,
};
