/** Resolves to whether Firebase Auth accepts `password` for `email`. */
export type PasswordVerifier = (email: string, password: string) => Promise<boolean>;

const REQUEST_TIMEOUT_MS = 5000;

/** The Admin SDK cannot check a password, so this calls the Firebase Auth REST API at `baseUrl`. */
export function createPasswordVerifier(baseUrl: string, apiKey: string): PasswordVerifier {
  return async (email, password) => {
    const response = await fetch(`${baseUrl}/v1/accounts:signInWithPassword?key=${apiKey}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ email, password, returnSecureToken: true }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (response.ok) return true;
    if (response.status === 400) return false;
    throw new Error(`signInWithPassword responded with HTTP status ${response.status}`);
  };
}
