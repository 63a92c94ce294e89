import { createEmail, createLogin, createRosterRow } from '../../fixtures/accounts';
import { createCampus } from '../../fixtures/campus';
import {
  getStudentProfile,
  getUser,
  MERCHANT_DETAILS,
  registerLogin,
  SCANNER_DETAILS,
  STUDENT_DETAILS,
} from '../../fixtures/registration';
import { getAllDocuments, getBalanceCents } from '../../fixtures/storedData';

let campus;
beforeEach(async () => {
  campus = await createCampus({ isClockFrozen: true });
});

describe('registerAccount', () => {
  test.each([
    { details: STUDENT_DETAILS, status: 'active', balanceCents: 0 },
    { details: MERCHANT_DETAILS, status: 'pending', balanceCents: 0 },
    { details: SCANNER_DETAILS, status: 'pending', balanceCents: undefined },
  ])(
    'a $details.role starts unverified and $status with balance $balanceCents',
    async ({ details, status, balanceCents }) => {
      const login = await createLogin(campus, { emailVerified: false });

      await campus.call(login, 'registerAccount', details);

      expect(await getUser(campus, login)).toMatchObject({
        email: login.email,
        role: details.role,
        status,
        emailVerified: false,
        displayName: details.fullName,
        studentNumber: details.studentNumber,
        shopName: details.shopName,
      });
      expect(await getBalanceCents(campus, login)).toBe(balanceCents);
    },
  );

  test.each([
    ['the admin role', { ...SCANNER_DETAILS, role: 'admin' }, 'role'],
    ['a malformed student number', { ...STUDENT_DETAILS, studentNumber: 'A/1' }, 'studentNumber'],
    ['an empty student number', { ...STUDENT_DETAILS, studentNumber: '' }, 'studentNumber'],
    ['a merchant without a shop', { ...MERCHANT_DETAILS, shopName: null }, 'shopName'],
    [
      'a scanner with a number',
      { ...SCANNER_DETAILS, studentNumber: 'MKNLER004' },
      'studentNumber',
    ],
    ['a student with a shop', { ...STUDENT_DETAILS, shopName: 'Kota Corner' }, 'shopName'],
  ])('refuses %s', async (_title, details, field) => {
    const login = await createLogin(campus);

    await expect(campus.call(login, 'registerAccount', details)).rejects.toMatchObject({
      code: 'invalid_request',
      details: { field },
    });
  });

  test('ignores a status that the caller supplies', async () => {
    const login = await createLogin(campus);

    await campus.call(login, 'registerAccount', { ...MERCHANT_DETAILS, status: 'active' });

    expect(await getUser(campus, login)).toMatchObject({ status: 'pending' });
  });

  test('a second call with another role changes nothing', async () => {
    const login = await registerLogin(campus, MERCHANT_DETAILS);
    const documentsBefore = await getAllDocuments(campus);

    await campus.call(login, 'registerAccount', STUDENT_DETAILS);

    expect(await getAllDocuments(campus)).toEqual(documentsBefore);
  });
});

describe('confirmRegistration', () => {
  test('refuses a caller whose email is unverified', async () => {
    const login = await createLogin(campus, { emailVerified: false });
    await campus.call(login, 'registerAccount', STUDENT_DETAILS);

    await expect(campus.call(login, 'confirmRegistration')).rejects.toMatchObject({
      code: 'email_unverified',
    });
  });

  test('marks a merchant verified and leaves them pending', async () => {
    const login = await registerLogin(campus, MERCHANT_DETAILS);

    await campus.call(login, 'confirmRegistration');

    expect(await getUser(campus, login)).toMatchObject({ emailVerified: true, status: 'pending' });
  });

  test("links a student by email and replaces a mistyped number with the roster's", async () => {
    const login = await registerLogin(campus, { ...STUDENT_DETAILS, studentNumber: 'MKNLER040' });
    await createRosterRow(campus, { email: login.email, studentNumber: 'MKNLER004' });

    await campus.call(login, 'confirmRegistration');

    expect(await getStudentProfile(campus, login)).toMatchObject({ diningPlanId: 'full-board' });
    expect(await getUser(campus, login)).toMatchObject({ studentNumber: 'MKNLER004' });
  });

  test.each([
    ['a student who only typed its number', STUDENT_DETAILS, { email: 'other@campus.example' }],
    ['a merchant with its email', MERCHANT_DETAILS, {}],
    ['a second account', STUDENT_DETAILS, { userId: 'first-account' }],
  ])('does not link a roster row to %s', async (_title, details, rowFields) => {
    const login = await registerLogin(campus, details);
    await createRosterRow(campus, { email: login.email, studentNumber: 'MKNLER004', ...rowFields });

    await campus.call(login, 'confirmRegistration');

    expect(await getStudentProfile(campus, login)).toBeUndefined();
  });

  test('trusts only the verified address when the login changed its email', async () => {
    const login = await registerLogin(campus);
    await createRosterRow(campus, { email: login.email });
    const verifiedEmail = createEmail();

    await campus.call(
      { identity: { ...login.identity, email: verifiedEmail } },
      'confirmRegistration',
    );

    expect(await getUser(campus, login)).toMatchObject({ email: verifiedEmail });
    expect(await getStudentProfile(campus, login)).toBeUndefined();
  });
});
