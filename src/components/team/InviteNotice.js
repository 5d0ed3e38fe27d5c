export function InviteNotice() {
  return null;
}
