// The iOS cover fails silently if one of these preconditions is lost. Nothing is compiled.
import { readFileSync } from 'node:fs';

test('iOS has no scene manifest, with which applicationWillResignActive is not called', () => {
  expect(readFileSync('ios/Nextword/Info.plist', 'utf8')).not.toContain(
    'UIApplicationSceneManifest',
  );
});

test('the storyboard of the cover has an initial view controller', () => {
  expect(readFileSync('ios/Nextword/BootSplash.storyboard', 'utf8')).toContain(
    'initialViewController=',
  );
});
