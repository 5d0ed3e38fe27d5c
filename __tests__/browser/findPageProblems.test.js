import { findPageProblems } from '../../dev/browser/findPageProblems';
import { launchBrowser } from '../../dev/browser/launchBrowser';

let browser;
let page;

beforeAll(async () => {
  browser = await launchBrowser();
  page = await browser.newPage();
});

afterAll(() => browser.close());

test.each([
  ['<button>Save</button><input aria-label="Name">', []],
  ['anna@common.example sent common.xlsx', []],
  [
    '<button><i aria-hidden="true">+</i></button>',
    ['Control without an accessible name: <button></button>'],
  ],
  ['<input>', ['Control without an accessible name: <input>']],
  ['<p>common.save</p>', ['Raw locale key or placeholder: common.save']],
  [
    '<button aria-label="common.back"></button>',
    ['Raw locale key or placeholder: common.back'],
  ],
  ['<p>{{count}} days</p>', ['Raw locale key or placeholder: {{count}}']],
])('%s has the problems %j', async (html, expectedProblems) => {
  await page.setContent(html);

  const problems = await findPageProblems({
    app: page.locator('body'),
    localeGroups: ['common'],
  });

  expect(problems).toEqual(expectedProblems);
});
