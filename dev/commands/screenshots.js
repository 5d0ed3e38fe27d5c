// Usage: npm run screenshots -- [--variant light-en-390] [scenario ...]
import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { parseArgs } from 'node:util';
import { findPageProblems } from '../browser/findPageProblems.js';
import { launchBrowser } from '../browser/launchBrowser.js';
import { openPreview } from '../browser/openPreview.js';
import { runCommand } from '../services/runCommand.js';

const OUTPUT_DIRECTORY = 'build/screenshots';
const ANIMATION_DURATION_MS = 400;

const VARIANTS = {
  'light-en-390': {
    language: 'en',
    colorScheme: 'light',
    width: 390,
    height: 844,
    deviceScaleFactor: 2,
  },
  'dark-de-320': {
    language: 'de',
    colorScheme: 'dark',
    width: 320,
    height: 680,
    deviceScaleFactor: 2,
  },
  'large-text-de-390': {
    language: 'de',
    colorScheme: 'light',
    width: 390,
    height: 844,
    deviceScaleFactor: 2,
    fontScale: 1.5,
  },
  'tablet-en-820': {
    language: 'en',
    colorScheme: 'light',
    width: 820,
    height: 1180,
  },
};

/**
 * A scenario is a file in dev/screenshots/ that exports `runScenario(preview, capture)`.
 * Returns the messages of findPageProblems for all of its captures.
 */
async function captureScenario(browser, scenarioName, variantName) {
  const { runScenario } = await import(`../screenshots/${scenarioName}.js`);
  const preview = await openPreview(browser, VARIANTS[variantName]);
  const problems = [];

  async function capture(name) {
    await preview.page.waitForTimeout(ANIMATION_DURATION_MS);
    const path = `${OUTPUT_DIRECTORY}/${variantName}/${scenarioName}-${name}.png`;
    await preview.page.screenshot({ path });
    const messages = await findPageProblems(preview);
    problems.push(...messages.map(message => `${path}: ${message}`));
  }

  try {
    await runScenario(preview, capture);
    console.log(
      `Captured ${OUTPUT_DIRECTORY}/${variantName}/${scenarioName}-*.png`,
    );
    return problems;
  } catch (error) {
    await capture('failure');
    throw error;
  } finally {
    preview.consoleErrors.forEach(message =>
      console.warn(`Console error: ${message}`),
    );
    await preview.page.close();
  }
}

runCommand(async onStop => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { variant: { type: 'string', multiple: true } },
  });
  const allScenarioNames = readdirSync('dev/screenshots').map(fileName =>
    basename(fileName, '.js'),
  );
  const browser = await launchBrowser();
  onStop(() => browser.close());

  const problems = [];
  for (const variantName of values.variant ?? Object.keys(VARIANTS)) {
    for (const scenarioName of positionals.length > 0
      ? positionals
      : allScenarioNames) {
      problems.push(
        ...(await captureScenario(browser, scenarioName, variantName)),
      );
    }
  }
  problems.forEach(problem => console.error(problem));
  return problems.length > 0 ? 1 : 0;
});
