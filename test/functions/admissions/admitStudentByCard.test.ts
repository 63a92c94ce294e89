import { createRosterRow } from '@/test/fixtures/accounts';
import { admitStudent, createAdmissionParties } from '@/test/fixtures/admissions';

const CARD = { method: 'card', text: '6001234567' };

function createParties(settings = { isCardAdmissionEnabled: true }) {
  const student = { cardCode: CARD.text, studentNumber: 'MKNLER004' };
  return createAdmissionParties({ isClockFrozen: true, settings, student });
}

function admitByCard({ campus, scanner }, student) {
  return campus.call(scanner, 'admitStudentByCard', {
    student,
    meal: 'dinner',
    residenceId: 'protea-house',
  });
}

test.each([CARD, { method: 'studentNumber', text: ' mknler004 ' }])(
  'records an admission by $method',
  async (identifier) => {
    const parties = await createParties();

    await admitByCard(parties, identifier);

    const { docs } = await parties.campus.db.admissions.get();
    expect(docs.map((document) => document.data())).toMatchObject([
      { studentId: parties.student.id, method: identifier.method },
    ]);
  },
);

test('is refused with the default settings', async () => {
  const parties = await createParties({});

  await expect(admitByCard(parties, CARD)).rejects.toMatchObject({
    code: 'card_admission_disabled',
  });
});

test('is refused after an admission by entry code', async () => {
  const parties = await createParties();
  await admitStudent(parties);

  await expect(admitByCard(parties, CARD)).rejects.toMatchObject({
    code: 'already_admitted',
    details: { studentName: 'Lerato Mokoena' },
  });
});

test.each([
  ['unknown_card', { method: 'card', text: '9999999999' }],
  ['unknown_student_number', { method: 'studentNumber', text: 'NOBODY001' }],
  ['student_not_registered', { method: 'card', text: '6007654321' }],
])('returns %s for %j', async (code, identifier) => {
  const parties = await createParties();
  await createRosterRow(parties.campus, { cardCode: '6007654321' });

  await expect(admitByCard(parties, identifier)).rejects.toMatchObject({ code });
});
