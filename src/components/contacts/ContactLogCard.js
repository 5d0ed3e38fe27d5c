export function ContactLogCard() {
  return null;
}
