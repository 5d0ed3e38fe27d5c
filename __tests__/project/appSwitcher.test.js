// The iOS cover fails silently if one of these preconditions is lost. Nothing is compiled.
import { readFileSync } from 'node:fs';

test('the scene manifest names the delegate that adds the cover', () => {
  expect(readFileSync('ios/Nextword/Info.plist', 'utf8')).toContain(
    '<string>$(PRODUCT_MODULE_NAME).SceneDelegate</string>',
  );
  expect(readFileSync('ios/Nextword/SceneDelegate.swift', 'utf8')).toMatch(
    /class SceneDelegate:.*func sceneWillResignActive\(/s,
  );
});

test('the storyboard of the cover has an initial view controller', () => {
  expect(readFileSync('ios/Nextword/BootSplash.storyboard', 'utf8')).toContain(
    'initialViewController=',
  );
});
