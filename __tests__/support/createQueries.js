import { within } from '@testing-library/react-native';
import mapValues from 'lodash/mapValues';

/** Returns the queries for `root`. A failed find query lists the visible text, not the whole tree. */
export function createQueries(root) {
  const queries = within(root);

  function appendVisibleText(error) {
    const texts = queries
      .queryAllByText(/\S/)
      .map(element => element.children.join(''));
    const [summary] = error.message.split('\n');
    return new Error(`${summary}\nVisible text: ${texts.join(' | ')}`);
  }

  return mapValues(queries, (query, queryName) => {
    if (!queryName.startsWith('find')) {
      return query;
    }
    return (...args) =>
      query(...args).catch(error => {
        throw appendVisibleText(error);
      });
  });
}
