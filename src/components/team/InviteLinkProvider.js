export function InviteLinkProvider({ children }) {
  return children;
}
