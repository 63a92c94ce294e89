/** The rules have no specified precedence, so a handler may answer with any of `codes`. */
export class ModelRefusal extends Error {
  readonly codes: string[];

  constructor(codes: string[]) {
    super(`refused with ${codes.join(' or ')}`);
    this.codes = codes;
  }
}

/** Throws a `ModelRefusal` with every code whose condition is true. */
export function checkRefusals(conditionByCode: Record<string, boolean>): void {
  const codes = Object.keys(conditionByCode).filter((code) => conditionByCode[code]);
  if (codes.length > 0) throw new ModelRefusal(codes);
}
