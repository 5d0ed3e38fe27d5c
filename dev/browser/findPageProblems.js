const CONTROL_ROLES = [
  'button',
  'checkbox',
  'link',
  'radio',
  'searchbox',
  'switch',
  'tab',
  'textbox',
];

async function findUnnamedControls(app) {
  const controls = CONTROL_ROLES.map(role =>
    app.getByRole(role, { name: /^\s*$/ }),
  ).reduce((union, locator) => union.or(locator));
  const tags = await controls.evaluateAll(elements =>
    elements.map(element => element.cloneNode().outerHTML),
  );
  return tags.map(tag => `Control without an accessible name: ${tag}`);
}

async function findUntranslatedText(app, localeGroups) {
  const text = await app.evaluate(root =>
    [
      root.innerText,
      ...[...root.querySelectorAll('[aria-label], [placeholder]')].flatMap(
        element => [element.ariaLabel, element.placeholder],
      ),
    ].join('\n'),
  );
  // Ignores case, because innerText applies text-transform. A workbook's name is not a key.
  const pattern = new RegExp(
    `(?<!\\S)(${localeGroups.join('|')})\\.(?!xlsx?\\b)\\w[\\w.]*|{{.*?}}`,
    'gi',
  );
  return [...new Set(text.match(pattern))].map(
    match => `Raw locale key or placeholder: ${match}`,
  );
}

/** Returns a message for each control without a name and each raw locale key in the preview. */
export async function findPageProblems({ app, localeGroups }) {
  return [
    ...(await findUnnamedControls(app)),
    ...(await findUntranslatedText(app, localeGroups)),
  ];
}
