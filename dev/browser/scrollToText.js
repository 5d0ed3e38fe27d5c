/** Centres the first visible element that contains `text`. */
export function scrollToText({ app }, text) {
  return app
    .getByText(text)
    .filter({ visible: true })
    .first()
    .evaluate(element => element.scrollIntoView({ block: 'center' }));
}
