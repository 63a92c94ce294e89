type PasswordResult = 'accepted' | 'rejected' | 'throttled';

/** Resolves to Firebase Auth's answer for `email` and `password`. Rejects on any other failure. */
export type PasswordVerifier = (email: string, password: string) => Promise<PasswordResult>;

const REQUEST_TIMEOUT_MS = 5000;

// A wrong password, throttling and an invalid API key all have HTTP status 400.
const RESULT_BY_ERROR_CODE: Partial<Record<string, PasswordResult>> = {
  INVALID_LOGIN_CREDENTIALS: 'rejected',
  INVALID_PASSWORD: 'rejected',
  EMAIL_NOT_FOUND: 'rejected',
  USER_DISABLED: 'rejected',
  TOO_MANY_ATTEMPTS_TRY_LATER: 'throttled',
  QUOTA_EXCEEDED: 'throttled',
};

/** The Admin SDK cannot check a password, so this calls the Firebase Auth REST API at `baseUrl`. */
export function createPasswordVerifier(baseUrl: string, apiKey: string): PasswordVerifier {
  return async (email, password) => {
    const response = await fetch(`${baseUrl}/v1/accounts:signInWithPassword?key=${apiKey}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ email, password, returnSecureToken: true }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (response.ok) return 'accepted';

    const body: { error?: { message?: string } } = await response.json().catch(() => ({}));
    // The message has the form `CODE` or `CODE : description`.
    const [errorCode = ''] = (body.error?.message ?? '').split(' : ');
    const result = RESULT_BY_ERROR_CODE[errorCode];
    if (result) return result;
    throw new Error(`signInWithPassword failed with HTTP status ${response.status}: ${errorCode}`);
  };
}
