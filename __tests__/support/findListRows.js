import sortBy from 'lodash/sortBy';
import { StyleSheet } from 'react-native';

function getTopOffset(element) {
  return (
    StyleSheet.flatten(element.props.style)?.top ?? getTopOffset(element.parent)
  );
}

/** Returns a FlashList's rows from top to bottom. Recycling leaves them in another tree order. */
export async function findListRows(app, testId) {
  return sortBy(await app.findAllByTestId(testId), getTopOffset);
}
