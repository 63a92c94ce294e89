import { createRosterRow } from '@/test/fixtures/accounts';
import { createCampusWithAdmin, deleteCampusLists } from '@/test/fixtures/reports';
import { fillField, openApp, pressControl, waitForText } from '../support/app';
import { capture } from '../support/capture';
import { delayRequests, setOnline } from '../support/network';
import { test } from '../support/test';

const LONG_NAME = 'Charlotte Maxeke Postgraduate Residences';
const CLOSED_RANGES = [
  { name: 'Summer recess', startDate: '2026-12-05', endDate: '2027-01-24' },
  { name: 'Human Rights Day', startDate: '2027-03-22', endDate: '2027-03-22' },
  {
    name: 'Autumn recess and Easter public holidays',
    startDate: '2027-03-26',
    endDate: '2027-04-04',
  },
];

test('vouchers, meal times and policies', async ({ page }) => {
  const { campus, admin } = await createCampusWithAdmin({
    settings: { isCardAdmissionEnabled: true },
  });
  await campus.db.mealWindows
    .doc('breakfast')
    .update({ weekend: { start: '08:00', end: '09:30' } });
  await openApp(page, campus, admin);
  await pressControl(page, 'Settings');
  await waitForText(page, '2 residences');
  await capture(page, 'admin-settings-default');

  await pressControl(page, 'Voucher value');
  await waitForText(page, 'Current value');
  await capture(page, 'admin-voucher-value-empty');
  for (const key of '550') await pressControl(page, key);
  await capture(page, 'admin-voucher-value-invalid');
  await pressControl(page, 'Delete');
  await pressControl(page, 'Continue');
  await waitForText(page, 'Old value');
  await capture(page, 'admin-voucher-value-confirm');
  await pressControl(page, 'Change to');

  await pressControl(page, 'Breakfast');
  await waitForText(page, 'Breakfast times');
  await capture(page, 'admin-meal-times-default');
  await fillField(page, 'Weekend end', '1230');
  await pressControl(page, 'Save');
  await waitForText(page, 'Overlaps weekend lunch');
  await capture(page, 'admin-meal-times-overlap');
  await pressControl(page, 'Back');
  await waitForText(page, 'Discard your changes?');
  await capture(page, 'admin-meal-times-discard');
  await pressControl(page, 'Discard');

  await page.getByText('Campus time zone').scrollIntoViewIfNeeded();
  await capture(page, 'admin-settings-policies');
  await pressControl(page, 'Month-end expiry');
  await waitForText(page, 'Turn on');
  await capture(page, 'admin-settings-confirm-policy');
  await pressControl(page, 'Cancel');

  await pressControl(page, 'Cut-off');
  await fillField(page, 'Cut-off time', '0930');
  await capture(page, 'admin-cutoff-default');
  await setOnline(page, false);
  await pressControl(page, 'Save');
  await waitForText(page, 'No connection, try again');
  await capture(page, 'admin-cutoff-offline');
});

test('calendar, dining plans and residences', async ({ page }) => {
  const { campus, admin } = await createCampusWithAdmin({
    settings: { closedRanges: CLOSED_RANGES },
  });
  await campus.call(admin, 'saveResidence', { id: null, name: LONG_NAME });
  await createRosterRow(campus);
  await openApp(page, campus, admin);
  await pressControl(page, 'Settings');

  await pressControl(page, 'Calendar');
  await waitForText(page, 'Summer recess');
  await capture(page, 'admin-calendar-default');
  await pressControl(page, 'Autumn recess');
  await waitForText(page, 'First day');
  await capture(page, 'admin-closed-dates-edit');
  await pressControl(page, 'Last day');
  await waitForText(page, 'April 2027');
  await capture(page, 'admin-closed-dates-picker');
  await pressControl(page, /\b6 April/);
  const releaseSave = await delayRequests(page, 'updateSettings');
  await pressControl(page, 'Save');
  await capture(page, 'admin-closed-dates-saving');
  releaseSave();
  await waitForText(page, '26 Mar to 6 Apr 2027');
  await pressControl(page, 'Back');

  await pressControl(page, 'Dining plans');
  await waitForText(page, 'Weekday lunch');
  await capture(page, 'admin-dining-plans-default');
  await pressControl(page, 'Full board');
  await waitForText(page, 'Edit dining plan');
  await capture(page, 'admin-dining-plan-edit');
  await pressControl(page, 'Delete dining plan');
  await pressControl(page, /^Delete$/);
  await waitForText(page, 'Students are still on this dining plan');
  await capture(page, 'admin-dining-plan-in-use');
  await pressControl(page, 'Cancel');
  await pressControl(page, 'Back');
  await pressControl(page, 'Back');

  await pressControl(page, 'Residences');
  await waitForText(page, LONG_NAME);
  await capture(page, 'admin-residences-default');
  await pressControl(page, 'Add a residence');
  await fillField(page, 'Name', 'aloe court');
  await pressControl(page, 'Save');
  await waitForText(page, 'That name is already in use');
  await capture(page, 'admin-residence-duplicate');
});

test('a new university', async ({ page }) => {
  const { campus, admin } = await createCampusWithAdmin();
  await deleteCampusLists(campus);
  await openApp(page, campus, admin);
  await pressControl(page, 'Add residences');
  await waitForText(page, 'No residences yet');
  await capture(page, 'admin-residences-empty');
  await campus.call(admin, 'saveResidence', { id: null, name: 'Protea House' });
  await pressControl(page, 'Back');
  await waitForText(page, /^Done$/);
  await capture(page, 'admin-home-setup');

  await pressControl(page, 'Add dining plans');
  await waitForText(page, 'No dining plans yet');
  await capture(page, 'admin-dining-plans-empty');
  await pressControl(page, 'Back');
  await pressControl(page, 'Settings');
  await pressControl(page, 'Calendar');
  await waitForText(page, /^No closed dates$/);
  await capture(page, 'admin-calendar-empty');
});
