/** Returns the first letters of the first and last words of `name`, in upper case. */
export function getInitials(name: string): string {
  const [first = '', ...rest] = name
    .split(/\s+/)
    .flatMap((word) => /[\p{L}\p{N}]/u.exec(word)?.[0] ?? []);
  return (first + (rest.at(-1) ?? '')).toUpperCase();
}
