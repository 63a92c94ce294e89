import { textStyles } from '@/constants/theme';
import { findInSource } from '@/test/fixtures/sourceCode';

// Metro does not remove unused exports, so importing a package's index bundles all of its fonts.
function findImports(pattern: RegExp): Set<string> {
  return new Set(
    ['app', 'src', 'constants'].flatMap((directory) => findInSource(directory, pattern)),
  );
}

test('only the Inter weights that a text style uses are imported', () => {
  const expectedImports = Object.values(textStyles).map(({ fontFamily }) =>
    fontFamily.replace('Inter_', '@expo-google-fonts/inter/'),
  );

  expect(findImports(/'(@expo-google-fonts[^']*)'/g)).toEqual(new Set(expectedImports));
});

test('Ionicons is the only icon set that is imported', () => {
  expect(findImports(/'(@expo\/vector-icons[^']*)'/g)).toEqual(
    new Set(['@expo/vector-icons/Ionicons']),
  );
});
