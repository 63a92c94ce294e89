import { compareCall, type Simulation } from '../simulation';

export function pickCardIdentifier({ random }: Simulation, student) {
  return random.pickItem([
    { method: 'card', text: student.cardCode },
    { method: 'studentNumber', text: student.studentNumber },
  ]);
}

/**
 * Returns the newest QR payload of `student`, usually after refreshing it. Returns `undefined` for
 * a student who was suspended before their first token.
 */
export async function pickQrPayload(simulation: Simulation, student) {
  const { model, random } = simulation;
  const findNewestPayload = () =>
    [...model.qrTokens.keys()].findLast(
      (text) => model.qrTokens.get(text).studentId === student.id,
    );
  if (!findNewestPayload() || random.pickBoolean(75)) {
    await compareCall(simulation, student, 'issueQrToken');
  }
  return findNewestPayload();
}
