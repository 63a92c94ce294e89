import type { CallableName, CallableResponse } from '@skaftin/domain/callables';
import type { EpochMs } from '@skaftin/domain/campusTime';
import type { Dependencies } from '../dependencies';

/** The claims of the caller's verified ID token. */
export interface Identity {
  userId: string;
  email: string | null;
  isEmailVerified: boolean;
  /** When the caller last entered their password. */
  authenticatedAt: EpochMs;
}

/** A callable without its transport. `identity` is `null` when the caller is signed out. */
export type Handler<Name extends CallableName> = (
  dependencies: Dependencies,
  identity: Identity | null,
  data: unknown,
) => Promise<CallableResponse<Name>>;
