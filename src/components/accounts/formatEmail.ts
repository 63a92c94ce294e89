/** Inserts zero-width spaces, so that a long `email` wraps at its `@` or a dot before it. */
export function formatEmail(email: string): string {
  return email.replace(/@|\.(?=.*@)/g, '\u200B$&');
}
