import { ESLint } from 'eslint';

import eslintConfig from '@/eslint.config';

const eslint = new ESLint({ overrideConfigFile: true, overrideConfig: eslintConfig });

async function getRestrictionRuleIds(filePath: string, code: string) {
  const [{ messages }] = await eslint.lintText(code, { filePath });
  return messages
    .filter(({ fatal, ruleId }) => fatal || ruleId?.startsWith('no-restricted-'))
    .map(({ ruleId }) => ruleId);
}

test.each([
  ['domain/src/example.ts', 'react'],
  ['domain/src/example.ts', 'firebase/firestore'],
  ['domain/src/example.ts', 'firebase-admin/firestore'],
  ['domain/src/example.ts', '@/src/hooks/useTheme'],
  ['domain/src/example.ts', '../../functions/src/handlers'],
  ['src/hooks/useExample.ts', 'firebase/auth'],
  ['src/hooks/useExample.ts', 'expo-haptics'],
  ['src/store/example.ts', '@react-native-async-storage/async-storage'],
  ['app/app.tsx', 'firebase/app'],
  ['app/student/example.tsx', 'expo-camera'],
  ['app/student/example.tsx', '@/src/services/wallet'],
  ['app/student/example.tsx', '../../src/store/store'],
  ['app/student/example.tsx', '@/src/contexts/ServicesContext'],
  ['app/student/example.tsx', 'react-redux'],
  ['src/components/ui/Example.tsx', '@/src/services/wallet'],
  ['src/components/ui/Example.tsx', '../../store/store'],
  ['src/components/ui/Example.tsx', '@/src/hooks/useWallet'],
  ['src/components/ui/Example.tsx', '../../hooks/useWallet'],
  ['src/components/ui/Example.tsx', '@react-navigation/native'],
  ['index.tsx', './dev/testLogins'],
  ['app/student/example.tsx', '@/dev/testLogins'],
  ['src/services/example.ts', '@/test/fakes/fakeDevice'],
  ['functions/src/example.ts', '../../test/fakes/fileClock'],
  ['functions/src/ledger/example.ts', '../../../test/fakes/fileClock'],
  ['dev/example.ts', '@/test/fixtures/campus'],
  ['dev/example.ts', '../test/support/launchApp'],
  ['functions/src/payments/example.ts', '../ledger/ledgerCollections'],
  ['functions/src/payments/example.ts', '@/functions/src/ledger/ledgerCollections'],
  ['scripts/example.ts', '@/functions/src/ledger/ledgerCollections'],
  ['dev/example.ts', '@/functions/src/ledger/ledgerCollections'],
])('%s may not import %s', async (filePath, source) => {
  const ruleIds = await getRestrictionRuleIds(filePath, `import { value } from '${source}';`);

  expect(ruleIds).toContain('no-restricted-imports');
});

test.each([
  ['domain/src/example.ts', './money'],
  ['src/services/example.ts', 'firebase/firestore'],
  ['src/services/device/example.ts', 'expo-camera'],
  ['src/config/example.ts', 'firebase/app'],
  ['src/hooks/useExample.ts', '@/src/contexts/ServicesContext'],
  ['app/app.tsx', 'react-redux'],
  ['app/student/example.tsx', '@/src/hooks/useWallet'],
  ['src/components/ui/Example.tsx', '@/src/hooks/useTheme'],
  ['src/components/ui/Example.tsx', 'expo-linear-gradient'],
  ['dev/example.ts', '@/test/fakes/fileClock'],
  ['functions/src/ledger/example.ts', './ledgerCollections'],
])('%s may import %s', async (filePath, source) => {
  const ruleIds = await getRestrictionRuleIds(filePath, `import { value } from '${source}';`);

  expect(ruleIds).toEqual([]);
});

test('a screen may import the types of a service', async () => {
  const code = "import type { Wallet } from '@/src/services/wallet';";

  expect(await getRestrictionRuleIds('app/student/example.tsx', code)).toEqual([]);
});

test('a hook may not import a device API from react-native', async () => {
  const code = "import { AppState } from 'react-native';";

  expect(await getRestrictionRuleIds('src/hooks/useExample.ts', code)).toEqual([
    'no-restricted-imports',
  ]);
});

test.each([
  "firestore.collection('wallets');",
  "firestore.collection('ledgerEntries');",
  'firestore.doc(`wallets/${ownerId}`);',
])('server code outside the ledger may not contain %s', async (code) => {
  const ruleIds = await getRestrictionRuleIds('functions/src/payments/example.ts', code);

  expect(ruleIds).toEqual(['no-restricted-syntax']);
});
