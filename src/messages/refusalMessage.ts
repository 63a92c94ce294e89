import type { RefusalCode, RefusalDetails } from '@skaftin/domain/refusals';

type RefusalMessage = string | ((details: RefusalDetails) => string);

/** The text that a user reads for each of `Code`. */
export type RefusalMessages<Code extends RefusalCode> = Record<Code, RefusalMessage>;
