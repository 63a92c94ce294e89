import { screen } from '@testing-library/react-native';
import { createAdmin, createScanner } from '@/test/fixtures/accounts';
import { createCampus } from '@/test/fixtures/campus';
import { getUser } from '@/test/fixtures/registration';
import { pressButton, pressTab } from '@/test/support/interactions';
import { launchApp } from '@/test/support/launchApp';

test('an admin rejects a pending account after confirming', async () => {
  const campus = await createCampus();
  const scanner = await createScanner(campus, { status: 'pending' });
  await launchApp(campus, { account: await createAdmin(campus) });
  await pressButton('Reject Sibongile Dlamini');

  await pressButton('Reject account');

  expect(await screen.findByText('No one is waiting')).toBeOnTheScreen();
  expect(await getUser(campus, scanner)).toMatchObject({ status: 'rejected' });
});

test('returning to Home shows an account that registered meanwhile', async () => {
  const campus = await createCampus();
  await launchApp(campus, { account: await createAdmin(campus) });
  await screen.findByText('No one is waiting');
  await pressTab('Profile');
  await createScanner(campus, { status: 'pending' });

  await pressTab('Home');

  expect(await screen.findByText('Sibongile Dlamini')).toBeOnTheScreen();
});
