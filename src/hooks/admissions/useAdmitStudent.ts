import type { AdmissionAttempt, AdmissionScan } from '@skaftin/domain/admissions';
import type { AdmittedStudent } from '@skaftin/domain/callables/admissions';
import type { Meal } from '@skaftin/domain/campus';
import { parseStudentPayload } from '@skaftin/domain/qrPayload';
import { useServices } from '@/src/contexts/ServicesContext';
import { ConnectionError } from '@/src/services/connectionError';
import { useCampusDateTime } from '../campus/useCampusDateTime';
import { useSavedValue } from '../data/useSavedValue';

const MAX_UNANSWERED_COUNT = 50;

/**
 * Returns a function that requests an admission. An attempt without a response may have committed,
 * so the same student's next scan repeats it, rather than being refused as a second admission.
 *
 * `useCallableMutation` does not fit: it remembers one request, and an entry code keeps changing.
 */
export function useAdmitStudent(residenceId: string, meal: Meal) {
  const { callables, random } = useServices();
  const { date } = useCampusDateTime();
  const [unansweredAttempts = [], saveUnansweredAttempts] = useSavedValue('unansweredAdmissions');

  function sendRequest({ idempotencyKey, scan: { method, text } }: AdmissionAttempt) {
    const fields = { residenceId, meal, idempotencyKey };
    return method === 'qr'
      ? callables.call('admitStudent', { ...fields, qrPayload: text })
      : callables.call('admitStudentByCard', { ...fields, student: { method, text } });
  }

  async function runAttempt(attempt: AdmissionAttempt) {
    const otherAttempts = unansweredAttempts.filter(
      ({ fingerprint }) => fingerprint !== attempt.fingerprint,
    );
    // Saved before it is sent, because the app can close while the request is in flight.
    saveUnansweredAttempts([...otherAttempts, attempt].slice(-MAX_UNANSWERED_COUNT));
    try {
      const student = await sendRequest(attempt);
      saveUnansweredAttempts(otherAttempts);
      return student;
    } catch (error) {
      if (!(error instanceof ConnectionError)) saveUnansweredAttempts(otherAttempts);
      throw error;
    }
  }

  return async function admitStudent(scan: AdmissionScan): Promise<AdmittedStudent> {
    const studentKey = parseStudentPayload(scan.text)?.userId ?? scan.text;
    const fingerprint = [date, residenceId, meal, studentKey].join();
    const unanswered = unansweredAttempts.find((attempt) => attempt.fingerprint === fingerprint);
    if (unanswered) {
      try {
        return await runAttempt(unanswered);
      } catch (error) {
        // The earlier code may have expired meanwhile, so a newer one gets its own attempt.
        if (error instanceof ConnectionError || unanswered.scan.text === scan.text) throw error;
      }
    }
    return runAttempt({ fingerprint, scan, idempotencyKey: random.createUuid() });
  };
}
