/** The parts of assets/images/mark.svg, in its 96 by 96 view box. */
export const MARK_PATHS = {
  handle: 'M35 27v-5a8 8 0 0 1 8-8h10a8 8 0 0 1 8 8v5',
  body: 'M11 47h74v20a18 18 0 0 1-18 18H29a18 18 0 0 1-18-18z',
  lid: 'M20 25h56a13 13 0 0 1 13 13v3a3 3 0 0 1-3 3H10a3 3 0 0 1-3-3v-3a13 13 0 0 1 13-13z',
  eyes: 'M32 58v3M64 58v3',
  mouth: 'M40 70a10 10 0 0 0 16 0',
} as const;
