export function AppLock({ children }) {
  return children;
}
