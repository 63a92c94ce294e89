import { DEFAULT_SETTINGS } from '@skaftin/domain/campus';
import { getVoucherCardContent } from '@/src/components/vouchers/voucherCardContent';

const PLAN = { meals: ['lunch'], lunchVoucherEligible: true, isWeekdayOnly: false };
const VOUCHER = { status: 'active', valueCents: 4500, spentCents: 0 };
const AT_CUTOFF = { dateTime: { date: '2027-02-16', time: '10:00' } };
const REPLACES_LUNCH = { settings: { ...DEFAULT_SETTINGS, voucherReplacesLunch: true } };

function getContent(overrides) {
  return getVoucherCardContent({
    dateTime: { date: '2027-02-16', time: '09:59' },
    settings: DEFAULT_SETTINGS,
    diningPlan: PLAN,
    voucher: null,
    admissions: [],
    ...overrides,
  });
}

describe.each([
  ['no voucher', null, undefined, 'request'],
  ['an unspent voucher', VOUCHER, 'Active', 'cancel'],
  ['a partly spent voucher', { ...VOUCHER, spentCents: 1 }, 'Active', null],
  ['a fully spent voucher', { ...VOUCHER, spentCents: 4500 }, 'Spent', null],
  ['a cancelled voucher', { ...VOUCHER, status: 'cancelled' }, 'Cancelled', 'request'],
])('with %s', (_case, voucher, expectedBadge, expectedAction) => {
  test(`the badge is ${expectedBadge}`, () => {
    expect(getContent({ voucher }).summary.badge?.label).toBe(expectedBadge);
  });

  test(`the action before the cut-off is ${expectedAction}`, () => {
    expect(getContent({ voucher }).action).toBe(expectedAction);
  });

  test('the action at the cut-off is disabledRequest', () => {
    expect(getContent({ voucher, ...AT_CUTOFF }).action).toBe('disabledRequest');
  });
});

test.each([
  ["You don't have a dining plan. Contact the residence office.", { diningPlan: null }],
  [
    "Your dining plan doesn't include lunch vouchers.",
    { diningPlan: { ...PLAN, lunchVoucherEligible: false } },
  ],
  [
    'Your dining plan covers weekdays only.',
    {
      diningPlan: { ...PLAN, isWeekdayOnly: true },
      dateTime: { date: '2027-02-20', time: '08:00' },
    },
  ],
  [
    "You had lunch in a dining hall, so there's no voucher today.",
    { ...REPLACES_LUNCH, admissions: [{ meal: 'lunch' }] },
  ],
])('offers no action and says "%s"', (note, overrides) => {
  expect(getContent(overrides)).toMatchObject({ note, action: null });
});

test('says before the request that a voucher replaces lunch', () => {
  expect(getContent(REPLACES_LUNCH)).toMatchObject({
    note: "A voucher replaces today's lunch in the dining hall.",
    action: 'request',
  });
});
