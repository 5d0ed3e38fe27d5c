import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { readSourceFiles } from '../support/readSourceFiles';

test('every icon name that the app spells out is in the icon font', () => {
  const matches = readSourceFiles('src').matchAll(
    /(?:\bicon|trailingIcon|<Icon\s+name)(?:=|: )['"]([\w-]+)['"]/g,
  );
  const iconNames = Array.from(matches, match => match[1]);

  expect(iconNames).toContain('magnify');
  expect(iconNames.filter(name => !(name in glyphs))).toEqual([]);
});
