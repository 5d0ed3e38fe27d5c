export const TEST_LOGINS = {
  admin: 'admin@nextword.test',
  staff: 'staff@nextword.test',
};
