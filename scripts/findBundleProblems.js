// Every test login and every demo address is in this reserved domain.
const TEST_LOGIN_PATTERN = /@nextword\.test\b/;

const APP_SOURCE_PATTERN =
  /^(index\.js$|app\.json$|src\/|functions\/domain\/|node_modules\/)/;

// Each of these keeps a registry, which a second copy (CommonJS beside ESM) would not share.
const SINGLETON_PATTERNS = {
  '@firebase/app': /\/@firebase\/app\/dist\//,
  moment: /\/moment\/((dist|src)\/)?moment\.js$/,
};

/** Returns one message per problem. `sourcePaths` are relative to the project root. */
function findBundleProblems({ code, sourcePaths }) {
  const problems = sourcePaths
    .filter(path => !APP_SOURCE_PATTERN.test(path))
    .map(path => `${path} is not app code`);

  if (TEST_LOGIN_PATTERN.test(code)) {
    problems.push('it contains a test login');
  }
  for (const [packageName, pattern] of Object.entries(SINGLETON_PATTERNS)) {
    const copyCount = sourcePaths.filter(path => pattern.test(path)).length;
    if (copyCount > 1) {
      problems.push(`it contains ${copyCount} copies of ${packageName}`);
    }
  }
  return problems;
}

module.exports = { findBundleProblems };
