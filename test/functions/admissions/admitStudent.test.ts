import { randomUUID } from 'node:crypto';
import { Transaction } from 'firebase-admin/firestore';
import { issueQrPayload } from '@/test/fixtures/accounts';
import { admitStudent, createAdmissionParties, RECESS, SATURDAY } from '@/test/fixtures/admissions';
import { getAllDocuments } from '@/test/fixtures/storedData';

const DINNER = { meal: 'dinner', residenceId: 'protea-house' };
const ADMITTED = { fullName: 'Lerato Mokoena' };

function createParties(options = {}) {
  return createAdmissionParties({ isClockFrozen: true, ...options });
}

afterEach(() => jest.restoreAllMocks());

describe('an admission', () => {
  test("returns the student's roster name, own residence and plan", async () => {
    const parties = await createParties();
    await parties.campus.db.users.doc(parties.student.id).update({ displayName: 'Someone Else' });

    const response = await admitStudent(parties, 'dinner', 'aloe-court');

    expect(response).toEqual({
      fullName: 'Lerato Mokoena',
      residenceId: 'protea-house',
      diningPlanName: 'Full board',
    });
  });

  test('records the scanner, the admitting residence and the method', async () => {
    const { campus, scanner, student } = await createParties();

    await admitStudent({ campus, scanner, student }, 'dinner', 'aloe-court');

    const id = `${student.id}_2027-02-16_dinner`;
    expect((await campus.db.admissions.doc(id).get()).data()).toEqual({
      id,
      studentId: student.id,
      scannerId: scanner.id,
      residenceId: 'aloe-court',
      meal: 'dinner',
      date: '2027-02-16',
      method: 'qr',
      createdAt: Date.parse('2027-02-16T16:04:00Z'),
    });
  });

  test('makes one batched read in its transaction', async () => {
    const { campus, scanner, student } = await createParties();
    const qrPayload = await issueQrPayload(campus, student);
    const batchedRead = jest.spyOn(Transaction.prototype, 'getAll');
    const singleRead = jest.spyOn(Transaction.prototype, 'get');

    await campus.call(scanner, 'admitStudent', { ...DINNER, qrPayload });

    expect(batchedRead).toHaveBeenCalledTimes(1);
    expect(singleRead).not.toHaveBeenCalled();
  });

  test('is refused for a student who was suspended after the token was issued', async () => {
    const { campus, scanner, student } = await createParties();
    const qrPayload = await issueQrPayload(campus, student);
    await campus.db.users.doc(student.id).update({ status: 'suspended' });

    await expect(
      campus.call(scanner, 'admitStudent', { ...DINNER, qrPayload }),
    ).rejects.toMatchObject({
      code: 'student_inactive',
      details: { studentName: 'Lerato Mokoena' },
    });
  });

  test('is refused at an unknown residence', async () => {
    const parties = await createParties();

    await expect(admitStudent(parties, 'dinner', 'demolished')).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});

describe('the QR token', () => {
  test('is accepted 1 ms before it is 30 s old', async () => {
    const { campus, scanner, student } = await createParties();
    const qrPayload = await issueQrPayload(campus, student);
    campus.advanceClock(29_999);

    await expect(
      campus.call(scanner, 'admitStudent', { ...DINNER, qrPayload }),
    ).resolves.toMatchObject(ADMITTED);
  });

  test('expires at exactly 30 s, and the refusal names the student', async () => {
    const { campus, scanner, student } = await createParties();
    const qrPayload = await issueQrPayload(campus, student);
    campus.advanceClock(30_000);

    await expect(
      campus.call(scanner, 'admitStudent', { ...DINNER, qrPayload }),
    ).rejects.toMatchObject({
      code: 'expired_code',
      details: { studentName: 'Lerato Mokoena' },
    });
  });

  test('stays valid after the next one is issued', async () => {
    const { campus, scanner, student } = await createParties();
    const qrPayload = await issueQrPayload(campus, student);
    await issueQrPayload(campus, student);

    await expect(
      campus.call(scanner, 'admitStudent', { ...DINNER, qrPayload }),
    ).resolves.toMatchObject(ADMITTED);
  });

  test('reveals no name when its nonce was never issued', async () => {
    const { campus, scanner, student } = await createParties();
    const qrPayload = `skaftin:s:${student.id}:${'0'.repeat(32)}`;

    await expect(campus.call(scanner, 'admitStudent', { ...DINNER, qrPayload })).rejects.toEqual(
      expect.objectContaining({ code: 'unknown_code', details: {} }),
    );
  });
});

describe('the meal window', () => {
  test.each(['17:30:00.000', '19:59:59.999'])('includes %s', async (time) => {
    const parties = await createParties({ time });

    await expect(admitStudent(parties)).resolves.toMatchObject(ADMITTED);
  });

  test.each(['17:29:59.999', '20:00:00.000'])('excludes %s', async (time) => {
    const parties = await createParties({ time });

    await expect(admitStudent(parties)).rejects.toMatchObject({ code: 'outside_meal_time' });
  });

  describe('with a weekend window of 16:00 to 18:00', () => {
    async function createWeekendParties(date, time) {
      const parties = await createParties({ date, time });
      await parties.campus.db.mealWindows
        .doc('dinner')
        .update({ weekend: { start: '16:00', end: '18:00' } });
      return parties;
    }

    test('opens at 16:00 on a Saturday', async () => {
      const parties = await createWeekendParties(SATURDAY, '16:00');

      await expect(admitStudent(parties)).resolves.toMatchObject(ADMITTED);
    });

    test.each([
      ['18:00', 'Saturday', SATURDAY],
      ['16:00', 'Friday', '2027-02-19'],
    ])('is closed at %s on a %s', async (time, _weekday, date) => {
      const parties = await createWeekendParties(date, time);

      await expect(admitStudent(parties)).rejects.toMatchObject({ code: 'outside_meal_time' });
    });
  });
});

describe('a second scan', () => {
  test('is refused at any residence, with the time and residence of the first', async () => {
    const parties = await createParties({ time: '17:42' });
    await admitStudent(parties);
    parties.campus.setTime('18:04');

    await expect(admitStudent(parties, 'dinner', 'aloe-court')).rejects.toMatchObject({
      code: 'already_admitted',
      details: {
        studentName: 'Lerato Mokoena',
        firstAdmission: {
          createdAt: Date.parse('2027-02-16T15:42:00Z'),
          residenceId: 'protea-house',
        },
      },
    });
  });

  test('with the same idempotency key succeeds after the token expired, and writes nothing', async () => {
    const { campus, scanner, student } = await createParties();
    const qrPayload = await issueQrPayload(campus, student);
    const request = { ...DINNER, qrPayload, idempotencyKey: randomUUID() };
    await campus.call(scanner, 'admitStudent', request);
    const documents = await getAllDocuments(campus);
    campus.advanceClock(60_000);

    await expect(campus.call(scanner, 'admitStudent', request)).resolves.toMatchObject(ADMITTED);
    expect(await getAllDocuments(campus)).toEqual(documents);
  });

  test('is a new admission from campus midnight, although the UTC date is the same', async () => {
    const parties = await createParties({ time: '07:48' });
    await parties.campus.db.mealWindows.doc('breakfast').update({ start: '00:00' });
    await admitStudent(parties, 'breakfast');
    parties.campus.setTime('00:00:00.000', '2027-02-17');

    await expect(admitStudent(parties, 'breakfast')).resolves.toMatchObject(ADMITTED);
  });
});

describe('lunch', () => {
  test.each([
    ['a plan without it', 'not_eligible', { student: { diningPlanId: 'breakfast-and-dinner' } }],
    ['a student without a plan', 'not_eligible', { student: { diningPlanId: null } }],
    [
      'a weekday plan on a Saturday',
      'not_eligible',
      { date: SATURDAY, student: { diningPlanId: 'weekday-lunch' } },
    ],
    [
      'the first closed date',
      'campus_closed',
      { date: RECESS.startDate, settings: { closedRanges: [RECESS] } },
    ],
    [
      'the last closed date',
      'campus_closed',
      { date: RECESS.endDate, settings: { closedRanges: [RECESS] } },
    ],
  ])(
    'is refused for %s with %s and the name, and nothing is written',
    async (_case, code, options) => {
      const { campus, scanner, student } = await createParties({ time: '12:30', ...options });
      const qrPayload = await issueQrPayload(campus, student);
      const documents = await getAllDocuments(campus);

      const response = campus.call(scanner, 'admitStudent', {
        ...DINNER,
        meal: 'lunch',
        qrPayload,
      });

      await expect(response).rejects.toMatchObject({
        code,
        details: { studentName: 'Lerato Mokoena' },
      });
      expect(await getAllDocuments(campus)).toEqual(documents);
    },
  );

  test('is refused for an unlinked student, without their self-chosen name', async () => {
    const parties = await createParties({ time: '12:30', student: { isLinked: false } });

    await expect(admitStudent(parties, 'lunch')).rejects.toMatchObject({
      code: 'not_eligible',
      details: { studentName: undefined },
    });
  });

  test('is allowed with a voucher by default', async () => {
    const parties = await createParties({ time: '07:48' });
    await parties.campus.call(parties.student, 'requestVoucher');
    parties.campus.setTime('12:30');

    await expect(admitStudent(parties, 'lunch')).resolves.toMatchObject(ADMITTED);
  });
});

describe('when a voucher replaces lunch', () => {
  async function createVoucherHolder() {
    const parties = await createParties({
      time: '07:48',
      settings: { voucherReplacesLunch: true },
    });
    await parties.campus.call(parties.student, 'requestVoucher');
    return parties;
  }

  test('lunch is refused', async () => {
    const parties = await createVoucherHolder();
    parties.campus.setTime('12:30');

    await expect(admitStudent(parties, 'lunch')).rejects.toMatchObject({
      code: 'voucher_replaces_lunch',
    });
  });

  test('cancelling the voucher restores lunch', async () => {
    const parties = await createVoucherHolder();
    await parties.campus.call(parties.student, 'cancelVoucher');
    parties.campus.setTime('12:30');

    await expect(admitStudent(parties, 'lunch')).resolves.toMatchObject(ADMITTED);
  });

  test('dinner is allowed', async () => {
    const parties = await createVoucherHolder();
    parties.campus.setTime('18:04');

    await expect(admitStudent(parties)).resolves.toMatchObject(ADMITTED);
  });
});
