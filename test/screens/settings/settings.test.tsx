import { screen } from '@testing-library/react-native';
import { readSettings } from '@/functions/src/settings/campusConfiguration';
import { createRosterRow } from '@/test/fixtures/accounts';
import { createCampusWithAdmin } from '@/test/fixtures/reports';
import { pressButton, pressElement, pressTab, typeInto } from '@/test/support/interactions';
import { launchApp } from '@/test/support/launchApp';

async function openSettings() {
  const { campus, admin } = await createCampusWithAdmin();
  const phone = await launchApp(campus, { account: admin });
  await pressTab('Settings');
  return { campus, phone };
}

async function enterVoucherValue(digits) {
  await pressButton(/^Voucher value/);
  for (const digit of digits) await pressButton(digit);
}

test('the confirmation of a voucher value shows the old and new values', async () => {
  await openSettings();
  await enterVoucherValue('50');

  await pressButton('Continue');

  expect(await screen.findByTestId('voucher-value-confirmation')).toHaveTextContent(
    /Old valueR45\.00New valueR50\.00/,
  );
});

test('a confirmed voucher value appears in Settings', async () => {
  await openSettings();
  await enterVoucherValue('50');
  await pressButton('Continue');

  await pressButton('Change to R50.00');

  expect(await screen.findByRole('button', { name: 'Voucher value, R50.00' })).toBeOnTheScreen();
});

test('a voucher value above R500.00 cannot be submitted', async () => {
  await openSettings();

  await enterVoucherValue('501');

  expect(screen.getByRole('alert', { name: 'Enter R1.00 to R500.00.' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('a saved cut-off appears in Settings', async () => {
  await openSettings();
  await pressButton(/^Cut-off/);
  await typeInto('Cut-off time', '0930');

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Cut-off, 09:30' })).toBeOnTheScreen();
});

test('saving offline reports no connection and keeps the input', async () => {
  const { phone } = await openSettings();
  await pressButton(/^Cut-off/);
  await typeInto('Cut-off time', '0930');
  phone.goOffline();

  await pressButton('Save');

  expect(await screen.findByText('No connection, try again')).toBeOnTheScreen();
  expect(screen.getByLabelText('Cut-off time')).toHaveDisplayValue('09:30');
});

test('saved weekend meal times appear in Settings', async () => {
  await openSettings();
  await pressButton(/^Breakfast/);
  await pressElement('switch', 'Different weekend times');
  await typeInto('Weekend end', '1000');

  await pressButton('Save');

  expect(await screen.findByText(/07:00–10:00 Sat–Sun/)).toBeOnTheScreen();
});

test('an overlapping meal time names the other meal beside the field', async () => {
  await openSettings();
  await pressButton(/^Breakfast/);

  await typeInto('End', '1230');

  expect(await screen.findByHintText('Overlaps lunch, 12:00–14:00.')).toHaveAccessibleName('End');
});

test('added closed dates appear in the calendar', async () => {
  await openSettings();
  await pressButton(/^Calendar/);
  await pressButton('Add closed dates');
  await typeInto('Name', 'Study break');
  await pressButton(/^First day/);
  await pressButton(/22 February/);
  await pressButton(/^Last day/);
  await pressButton(/26 February/);

  await pressButton('Save');

  expect(
    await screen.findByRole('button', { name: 'Study break, 22 Feb to 26 Feb 2027' }),
  ).toBeOnTheScreen();
});

test('a confirmed policy is switched on', async () => {
  await openSettings();
  await pressElement('switch', 'Month-end expiry');

  await pressButton('Turn on');

  expect(
    await screen.findByRole('switch', { name: 'Month-end expiry', checked: true }),
  ).toBeOnTheScreen();
});

test('a policy stays off when its confirmation is cancelled', async () => {
  const { campus } = await openSettings();
  await pressElement('switch', 'Voucher replaces lunch');

  await pressButton('Cancel');

  expect(screen.getByRole('switch', { name: 'Voucher replaces lunch' })).not.toBeChecked();
  expect((await readSettings(campus.db)).voucherReplacesLunch).toBe(false);
});

test('a new weekday-only plan without lunch is listed without vouchers', async () => {
  await openSettings();
  await pressButton(/^Dining plans/);
  await pressButton('Add a dining plan');
  await typeInto('Name', ' Commuter ');
  await pressElement('checkbox', 'Lunch');
  await pressElement('switch', 'Weekdays only');

  await pressButton('Save');

  expect(
    await screen.findByRole('button', {
      name: /^Commuter, Breakfast · Dinner\sWeekdays only, no lunch vouchers$/,
    }),
  ).toBeOnTheScreen();
});

test('a duplicate residence name is reported beside the field', async () => {
  await openSettings();
  await pressButton(/^Residences/);
  await pressButton('Add a residence');
  await typeInto('Name', 'aloe court');

  await pressButton('Save');

  expect(
    await screen.findByHintText('That name is already in use. Choose another.'),
  ).toHaveDisplayValue('aloe court');
});

test('deleting a residence in use says what to do first', async () => {
  const { campus } = await openSettings();
  await createRosterRow(campus, { residenceId: 'protea-house' });
  await pressButton(/^Residences/);
  await pressButton('Protea House');
  await pressButton('Delete residence');

  await pressButton('Delete');

  expect(await screen.findByText(/^Students still live in this residence/)).toBeOnTheScreen();
});
