import { readQuery } from '@/functions/src/database/readDocuments';
import { createAdmin, createMerchant, createScanner } from '../../fixtures/accounts';
import { createCampus } from '../../fixtures/campus';
import { getUser } from '../../fixtures/registration';

let campus;
let admin;
beforeEach(async () => {
  campus = await createCampus({ isClockFrozen: true });
  admin = await createAdmin(campus);
});

describe('listPendingAccounts', () => {
  test('lists only verified pending accounts, oldest first', async () => {
    const merchant = await createMerchant(campus, { status: 'pending' });
    campus.advanceClock(1);
    const scanner = await createScanner(campus, { status: 'pending' });
    await createScanner(campus, { status: 'pending', emailVerified: false });
    await createScanner(campus, { status: 'rejected' });

    expect(await campus.call(admin, 'listPendingAccounts')).toEqual({
      totalCount: 2,
      accounts: [
        {
          id: merchant.id,
          email: merchant.email,
          role: 'merchant',
          registeredName: 'Thabo Nkosi',
          shopName: 'Kota Corner',
        },
        {
          id: scanner.id,
          email: scanner.email,
          role: 'scanner',
          registeredName: 'Sibongile Dlamini',
          shopName: null,
        },
      ],
    });
  });

  test('returns at most 50 accounts, and counts all of them', async () => {
    await Promise.all(
      Array.from({ length: 51 }, () => createScanner(campus, { status: 'pending' })),
    );

    const { accounts, totalCount } = await campus.call(admin, 'listPendingAccounts');

    expect(accounts).toHaveLength(50);
    expect(totalCount).toBe(51);
  });
});

describe.each([
  ['activateAccount', 'active', 'Activated a merchant account'],
  ['rejectAccount', 'rejected', 'Rejected a merchant account'],
])('%s', (name, status, summary) => {
  test(`sets the status to ${status} with an audit event`, async () => {
    const merchant = await createMerchant(campus, { status: 'pending' });

    await campus.call(admin, name, { userId: merchant.id });

    expect(await getUser(campus, merchant)).toMatchObject({ status });
    expect(await readQuery(campus.db.auditEvents)).toMatchObject([
      { adminId: admin.id, userId: merchant.id, summary },
    ]);
  });

  test.each([
    { status: 'pending', emailVerified: false },
    { status: 'active' },
    { status: 'rejected' },
    { status: 'suspended' },
  ])('refuses an account with %j', async (options) => {
    const merchant = await createMerchant(campus, options);

    await expect(campus.call(admin, name, { userId: merchant.id })).rejects.toMatchObject({
      code: 'account_not_pending',
    });
  });
});
