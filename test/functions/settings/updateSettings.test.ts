import { MAX_CLOSED_RANGE_COUNT } from '@skaftin/domain/campus';
import { addDays } from '@skaftin/domain/campusTime';
import { readSettings } from '@/functions/src/settings/campusConfiguration';
import { createAdmin } from '@/test/fixtures/accounts';
import { createCampusWithAdmin, getAuditSummaries } from '@/test/fixtures/reports';

const RECESS = { name: 'Autumn recess', startDate: '2027-03-27', endDate: '2027-04-04' };
const BREAKFAST = { meal: 'breakfast', start: '07:00', end: '08:30', weekend: null };

describe('values', () => {
  test.each([
    { voucherValueCents: 100 },
    { voucherValueCents: 50_000 },
    { cutoffTime: '09:30' },
    { isCardAdmissionEnabled: true },
    { voucherReplacesLunch: true },
  ])('stores %j and changes no other setting', async (fields) => {
    const { campus, admin } = await createCampusWithAdmin();
    const oldSettings = await readSettings(campus.db);

    await campus.call(admin, 'updateSettings', fields);

    expect(await readSettings(campus.db)).toEqual({ ...oldSettings, ...fields });
  });

  test.each([
    ['voucherValueCents', { voucherValueCents: 99 }],
    ['voucherValueCents', { voucherValueCents: 50_001 }],
    ['cutoffTime', { cutoffTime: '24:00' }],
    ['cutoffTime', { cutoffTime: '' }],
    ['mealWindow.end', { mealWindow: { ...BREAKFAST, end: '07:00' } }],
    [
      'mealWindow.weekend.end',
      { mealWindow: { ...BREAKFAST, weekend: { start: '09:00', end: '08:00' } } },
    ],
    ['addedClosedRange.endDate', { addedClosedRange: { ...RECESS, endDate: '2027-03-26' } }],
    ['addedClosedRange.startDate', { addedClosedRange: { ...RECESS, startDate: '2027-02-30' } }],
  ])('refuses %s in %j', async (field, fields) => {
    const { campus, admin } = await createCampusWithAdmin();

    const result = campus.call(admin, 'updateSettings', fields);

    await expect(result).rejects.toMatchObject({ code: 'invalid_request', details: { field } });
  });

  test('never changes the timezone', async () => {
    const { campus, admin } = await createCampusWithAdmin();

    await campus.call(admin, 'updateSettings', { timezone: 'Europe/London' });

    expect((await readSettings(campus.db)).timezone).toBe('Africa/Johannesburg');
  });

  test('applies concurrent edits of different settings by two admins', async () => {
    const { campus, admin } = await createCampusWithAdmin();
    const otherAdmin = await createAdmin(campus);

    await Promise.all([
      campus.call(admin, 'updateSettings', { voucherValueCents: 5000 }),
      campus.call(otherAdmin, 'updateSettings', { cutoffTime: '09:30' }),
    ]);

    expect(await readSettings(campus.db)).toMatchObject({
      voucherValueCents: 5000,
      cutoffTime: '09:30',
    });
  });

  test.each([
    ['enabling records the time', null, true, Date.parse('2027-02-16T07:48+02:00')],
    ['enabling again keeps the first time', 1000, true, 1000],
    ['disabling clears the time', 1000, false, null],
  ])('month-end expiry: %s', async (_title, storedTime, isMonthEndExpiryEnabled, expectedTime) => {
    const settings = { monthEndExpiryEnabledAt: storedTime };
    const { campus, admin } = await createCampusWithAdmin({ isClockFrozen: true, settings });

    await campus.call(admin, 'updateSettings', { isMonthEndExpiryEnabled });

    expect((await readSettings(campus.db)).monthEndExpiryEnabledAt).toBe(expectedTime);
  });
});

describe('meal windows', () => {
  test('stores a window that ends exactly when the next meal starts', async () => {
    const { campus, admin } = await createCampusWithAdmin();
    const mealWindow = { ...BREAKFAST, end: '12:00', weekend: { start: '09:00', end: '12:00' } };

    await campus.call(admin, 'updateSettings', { mealWindow });

    expect((await campus.db.mealWindows.doc('breakfast').get()).data()).toEqual(mealWindow);
  });

  test.each([
    ['weekday times overlap lunch', { end: '12:01', weekend: { start: '08:00', end: '09:00' } }],
    ['weekend times overlap weekend lunch', { weekend: { start: '09:00', end: '11:01' } }],
    ['everyday times overlap only weekend lunch', { end: '11:30' }],
    ['times enclose lunch', { end: '15:00' }],
  ])('refuses a window whose %s', async (_title, fields) => {
    const { campus, admin } = await createCampusWithAdmin();
    await campus.db.mealWindows.doc('lunch').update({ weekend: { start: '11:00', end: '13:00' } });

    const result = campus.call(admin, 'updateSettings', {
      mealWindow: { ...BREAKFAST, ...fields },
    });

    await expect(result).rejects.toMatchObject({ code: 'meal_windows_overlap' });
  });
});

describe('closed ranges', () => {
  const HOLIDAY = { name: 'Human Rights Day', startDate: '2027-03-22', endDate: '2027-03-22' };
  const LONGER_RECESS = { ...RECESS, endDate: '2027-04-11' };

  test.each([
    ['adds a range in date order', { addedClosedRange: HOLIDAY }, [HOLIDAY, RECESS]],
    ['removes a range', { removedClosedRange: RECESS }, []],
    [
      'replaces a range',
      { removedClosedRange: RECESS, addedClosedRange: LONGER_RECESS },
      [LONGER_RECESS],
    ],
  ])('%s', async (_title, fields, expectedRanges) => {
    const { campus, admin } = await createCampusWithAdmin({ settings: { closedRanges: [RECESS] } });

    await campus.call(admin, 'updateSettings', fields);

    expect((await readSettings(campus.db)).closedRanges).toEqual(expectedRanges);
  });

  test('refuses a range that shares a date with a stored one', async () => {
    const { campus, admin } = await createCampusWithAdmin({ settings: { closedRanges: [RECESS] } });

    const result = campus.call(admin, 'updateSettings', {
      addedClosedRange: { ...HOLIDAY, endDate: '2027-03-27' },
    });

    await expect(result).rejects.toMatchObject({ code: 'closed_ranges_overlap' });
  });

  test('refuses a range past the count limit', async () => {
    const closedRanges = Array.from({ length: MAX_CLOSED_RANGE_COUNT }, (_, index) => {
      const date = addDays('2026-01-01', index);
      return { name: 'Holiday', startDate: date, endDate: date };
    });
    const { campus, admin } = await createCampusWithAdmin({ settings: { closedRanges } });

    const result = campus.call(admin, 'updateSettings', { addedClosedRange: RECESS });

    await expect(result).rejects.toMatchObject({ code: 'too_many_closed_ranges' });
  });
});

describe('audit log', () => {
  test.each([
    ['Changed the voucher value from R45.00 to R50.00', { voucherValueCents: 5000 }],
    ['Changed the cut-off from 10:00 to 09:30', { cutoffTime: '09:30' }],
    ['Changed “Month-end expiry” from off to on', { isMonthEndExpiryEnabled: true }],
    [
      'Changed breakfast times from 07:00–08:30 to 07:00–09:00',
      { mealWindow: { ...BREAKFAST, end: '09:00' } },
    ],
    ['Added closed dates: Autumn recess (27 Mar 2027 to 4 Apr 2027)', { addedClosedRange: RECESS }],
  ])('records: %s', async (expectedSummary, fields) => {
    const { campus, admin } = await createCampusWithAdmin();

    await campus.call(admin, 'updateSettings', fields);

    expect(await getAuditSummaries(campus)).toEqual([expectedSummary]);
  });

  test('records nothing for an unchanged value', async () => {
    const { campus, admin } = await createCampusWithAdmin();

    await campus.call(admin, 'updateSettings', { voucherValueCents: 4500, mealWindow: BREAKFAST });

    expect(await getAuditSummaries(campus)).toEqual([]);
  });
});
