import { createRosterRow, createScanner, createStudent } from '@/test/fixtures/accounts';
import { createCampusWithAdmin, getRosterRow, getStudentProfile } from '@/test/fixtures/roster';

const NEW_STUDENT = {
  isNew: true,
  studentNumber: 'NDLSIP020',
  fullName: 'Sipho Ndlovu',
  email: 'sipho@roster.example',
  residenceId: 'aloe-court',
  diningPlanId: 'weekday-lunch',
  cardCode: '5001001278',
};

describe('saveStudent', () => {
  test('links the verified account that has the email', async () => {
    const { campus, admin } = await createCampusWithAdmin();
    const student = await createStudent(campus, { isLinked: false });

    await campus.call(admin, 'saveStudent', { ...NEW_STUDENT, email: student.email });

    expect(await getStudentProfile(campus, student)).toMatchObject({
      studentNumber: 'NDLSIP020',
      diningPlanId: 'weekday-lunch',
    });
  });

  test("updates a linked student's profile and keeps their card", async () => {
    const { campus, admin } = await createCampusWithAdmin();
    const student = await createStudent(campus, { studentNumber: 'NDLSIP020', cardCode: '4000' });

    await campus.call(admin, 'saveStudent', {
      ...NEW_STUDENT,
      isNew: false,
      diningPlanId: null,
      cardCode: null,
    });

    expect(await getStudentProfile(campus, student)).toMatchObject({
      fullName: 'Sipho Ndlovu',
      diningPlanId: null,
      cardCode: '4000',
    });
  });

  test.each([
    ['student_number_taken', { studentNumber: 'OTHER001' }],
    ['roster_email_taken', { email: 'other@roster.example' }],
    ['card_taken', { cardCode: '4000' }],
    ['unknown_residence', { residenceId: 'oak-hall' }],
    ['unknown_dining_plan', { diningPlanId: 'gold' }],
    ['not_found', { isNew: false }],
    ['invalid_request', { cardCode: '5001 0012' }],
  ])('answers %s to %j', async (code, fields) => {
    const { campus, admin } = await createCampusWithAdmin();
    await createRosterRow(campus, {
      studentNumber: 'OTHER001',
      email: 'other@roster.example',
      cardCode: '4000',
    });

    await expect(
      campus.call(admin, 'saveStudent', { ...NEW_STUDENT, ...fields }),
    ).rejects.toMatchObject({ code });
  });
});

describe('replaceCard', () => {
  async function createCardFixture() {
    const { campus, admin } = await createCampusWithAdmin();
    const scanner = await createScanner(campus);
    const { studentNumber } = await createStudent(campus, { cardCode: '4000' });
    return {
      campus,
      replaceCard: (cardCode, isRevokedCardAllowed = false) =>
        campus.call(admin, 'replaceCard', { studentNumber, cardCode, isRevokedCardAllowed }),
      scanCard: (text) =>
        campus.call(scanner, 'previewCardVoucher', { student: { method: 'card', text } }),
    };
  }

  test('makes the new card identify the student', async () => {
    const { replaceCard, scanCard } = await createCardFixture();

    await replaceCard('5000');

    expect((await scanCard('5000')).fullName).toBe('Lerato Mokoena');
  });

  test.each(['5000', null])('revokes the old card when cardCode is %s', async (cardCode) => {
    const { replaceCard, scanCard } = await createCardFixture();

    await replaceCard(cardCode);

    await expect(scanCard('4000')).rejects.toMatchObject({ code: 'revoked_card' });
  });

  test("refuses another student's card", async () => {
    const { campus, replaceCard } = await createCardFixture();
    await createRosterRow(campus, { cardCode: '5000' });

    await expect(replaceCard('5000', true)).rejects.toMatchObject({ code: 'card_taken' });
  });

  test('refuses a revoked card', async () => {
    const { replaceCard } = await createCardFixture();
    await replaceCard(null);

    await expect(replaceCard('4000')).rejects.toMatchObject({ code: 'card_blocked' });
  });

  test('reissues a revoked card when the admin allows it', async () => {
    const { replaceCard, scanCard } = await createCardFixture();
    await replaceCard(null);

    await replaceCard('4000', true);

    expect((await scanCard('4000')).fullName).toBe('Lerato Mokoena');
  });
});

describe('linkAccount', () => {
  test('links an account whose email differs from the row', async () => {
    const { campus, admin } = await createCampusWithAdmin();
    const student = await createStudent(campus, { isLinked: false });
    const { studentNumber } = await createRosterRow(campus);

    await campus.call(admin, 'linkAccount', { studentNumber, userId: student.id });

    expect((await getRosterRow(campus, studentNumber)).userId).toBe(student.id);
    expect((await getStudentProfile(campus, student)).diningPlanId).toBe('full-board');
  });

  test.each([
    ['a linked account', { isLinked: true }, {}, 'already_linked'],
    ['a linked row', {}, { userId: 'other' }, 'already_linked'],
    ['an unverified account', { emailVerified: false }, {}, 'account_not_linkable'],
    ['a row that was freed today', {}, { unlinkedDate: '2027-02-16' }, 'linkable_tomorrow'],
  ])('refuses %s', async (_, accountOptions, rowFields, code) => {
    const { campus, admin } = await createCampusWithAdmin();
    const { id: userId } = await createStudent(campus, { isLinked: false, ...accountOptions });
    const { studentNumber } = await createRosterRow(campus, rowFields);

    await expect(
      campus.call(admin, 'linkAccount', { studentNumber, userId }),
    ).rejects.toMatchObject({ code });
  });

  test("refuses a scanner's account", async () => {
    const { campus, admin } = await createCampusWithAdmin();
    const { id: userId } = await createScanner(campus);
    const { studentNumber } = await createRosterRow(campus);

    await expect(
      campus.call(admin, 'linkAccount', { studentNumber, userId }),
    ).rejects.toMatchObject({ code: 'account_not_linkable' });
  });
});
