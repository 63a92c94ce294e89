import type { Meal } from '@skaftin/domain/campus';

export type ClockTarget = Meal | 'cutoff' | 'nextMinute';

/** The requests of the callables that only the dev functions entry has. Each returns a string. */
export interface DevRequests {
  /** Returns the campus time, formatted for display. */
  devGetClock: null;
  /** Moves forward only, so that stored history never lies in the future. */
  devAdvanceClock: { target: ClockTarget };
  /** Returns the text of a new entry QR code. `null` selects the student who registered last. */
  devIssueQrPayload: { studentId: string | null };
  /** Starts a charge against the calling student. */
  devChargeCaller: null;
  /** Approves a pending charge of the calling merchant, on the student's behalf. */
  devApproveCharge: null;
}
