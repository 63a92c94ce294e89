import { createMerchant, createRosterRow, createStudent } from '@/test/fixtures/accounts';
import { createCampusWithAdmin } from '@/test/fixtures/roster';

describe('getPerson', () => {
  test("returns a student's plan, balance and activity, newest first", async () => {
    const { campus, admin } = await createCampusWithAdmin();
    const student = await createStudent(campus, { balanceCents: 1000 });
    campus.advanceClock(1000);
    await campus.call(student, 'requestVoucher');

    expect(
      await campus.call(admin, 'getPerson', { source: 'account', id: student.id }),
    ).toMatchObject({
      summary: { name: 'Lerato Mokoena', status: 'active' },
      diningPlanName: 'Full board',
      residenceName: 'Protea House',
      balanceCents: 5500,
      recentActivity: [{ amountCents: 4500 }, { amountCents: 1000 }],
    });
  });

  test('returns no account or balance for a student who has not registered', async () => {
    const { campus, admin } = await createCampusWithAdmin();
    const { studentNumber: id } = await createRosterRow(campus);

    expect(await campus.call(admin, 'getPerson', { source: 'rosterRow', id })).toMatchObject({
      summary: { status: 'unregistered' },
      account: null,
      balanceCents: null,
    });
  });

  test.each(['account', 'rosterRow'])('refuses an unknown %s', async (source) => {
    const { campus, admin } = await createCampusWithAdmin();

    await expect(campus.call(admin, 'getPerson', { source, id: 'UNKNOWN' })).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});

describe('account status', () => {
  test("a suspension refuses the student's next call", async () => {
    const { campus, admin } = await createCampusWithAdmin();
    const student = await createStudent(campus);

    await campus.call(admin, 'suspendAccount', { userId: student.id });

    await expect(campus.call(student, 'requestVoucher')).rejects.toMatchObject({
      code: 'account_inactive',
    });
  });

  test('an admin cannot suspend their own account', async () => {
    const { campus, admin } = await createCampusWithAdmin();

    await expect(campus.call(admin, 'suspendAccount', { userId: admin.id })).rejects.toMatchObject({
      code: 'cannot_suspend_self',
    });
  });

  test.each(['suspended', 'rejected'])('reinstating activates a %s account', async (status) => {
    const { campus, admin } = await createCampusWithAdmin();
    const merchant = await createMerchant(campus, { status });

    await campus.call(admin, 'reinstateAccount', { userId: merchant.id });

    expect((await campus.db.users.doc(merchant.id).get()).data().status).toBe('active');
  });

  test.each(['suspendAccount', 'reinstateAccount'])(
    '%s refuses a pending account',
    async (name) => {
      const { campus, admin } = await createCampusWithAdmin();
      const merchant = await createMerchant(campus, { status: 'pending' });

      await expect(campus.call(admin, name, { userId: merchant.id })).rejects.toMatchObject({
        code: 'account_status_changed',
      });
    },
  );
});
