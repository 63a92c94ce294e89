import { applyKeypadKey, getInputAmountCents } from '@skaftin/domain/amountInput';
import { normaliseCardCode } from '@skaftin/domain/cardCode';
import { formatAmount, parseAmountCents } from '@skaftin/domain/money';
import {
  formatMerchantPayload,
  formatStudentPayload,
  parseMerchantPayload,
  parseStudentPayload,
} from '@skaftin/domain/qrPayload';
import fc from 'fast-check';

const anyText = fc.string({ unit: 'binary' });

function assertProperty(arbitrary, assertValue) {
  fc.assert(fc.property(arbitrary, assertValue), { seed: 1, numRuns: 500 });
}

describe('amounts', () => {
  test('a formatted amount parses to the same cents', () => {
    assertProperty(fc.maxSafeNat(), (amountCents) => {
      expect(parseAmountCents(formatAmount(amountCents))).toBe(amountCents);
    });
  });

  test.each(['.', ','])('rands and cents separated by "%s" parse exactly', (separator) => {
    assertProperty(fc.tuple(fc.nat(), fc.nat(99)), ([rands, cents]) => {
      const text = `${rands}${separator}${String(cents).padStart(2, '0')}`;

      expect(parseAmountCents(text)).toBe(rands * 100 + cents);
    });
  });

  test('any text parses to null or to a non-negative safe integer', () => {
    assertProperty(fc.oneof(anyText, fc.stringMatching(/^[R-]?[\d ,.e]{0,24}$/)), (text) => {
      const amountCents = parseAmountCents(text) ?? 0;

      expect(Number.isSafeInteger(amountCents)).toBe(true);
      expect(amountCents).toBeGreaterThanOrEqual(0);
    });
  });

  test.each([
    ['three decimals', /^\d{1,3}[.,]\d{3}$/],
    ['a sign', /^[-+−]R?\d{1,6}$/],
    ['an exponent', /^\d{1,3}e\d$/],
    ['more digits than a safe integer', /^[1-9]\d{16,30}$/],
  ])('text with %s is not an amount', (_description, pattern) => {
    assertProperty(fc.stringMatching(pattern), (text) => {
      expect(parseAmountCents(text)).toBeNull();
    });
  });

  test('any key sequence gives whole cents of at most nine digits', () => {
    const key = fc.constantFrom(...'0123456789.', 'backspace');

    assertProperty(fc.array(key, { maxLength: 30, size: 'max' }), (keys) => {
      const amountCents = getInputAmountCents(keys.reduce(applyKeypadKey, ''));

      expect(String(amountCents)).toMatch(/^\d{1,9}$/);
    });
  });
});

describe('QR payloads', () => {
  const userId = fc.stringMatching(/^[A-Za-z0-9-]{1,64}$/);
  const token = fc.record({ userId, nonce: fc.stringMatching(/^[0-9a-f]{32}$/) });
  const payload = fc.oneof(token.map(formatStudentPayload), userId.map(formatMerchantPayload));

  function parsePayload(text) {
    return { student: parseStudentPayload(text), merchant: parseMerchantPayload(text) };
  }

  test('a student payload parses to its token and to no merchant', () => {
    assertProperty(token, (student) => {
      expect(parsePayload(formatStudentPayload(student))).toEqual({ student, merchant: null });
    });
  });

  test('a merchant payload parses to its id and to no student', () => {
    assertProperty(userId, (merchantId) => {
      const result = parsePayload(formatMerchantPayload(merchantId));

      expect(result).toEqual({ student: null, merchant: { merchantId } });
    });
  });

  test('unrelated text is not a payload', () => {
    assertProperty(fc.oneof(anyText, fc.webUrl(), fc.json()), (text) => {
      expect(parsePayload(text)).toEqual({ student: null, merchant: null });
    });
  });

  test('a separator inserted anywhere invalidates a payload', () => {
    const separators = fc.constantFrom('/', '_', ':', '.', ' ', '\n');

    assertProperty(fc.tuple(payload, separators, fc.nat(110)), ([text, separator, index]) => {
      const result = parsePayload(text.slice(0, index) + separator + text.slice(index));

      expect(result).toEqual({ student: null, merchant: null });
    });
  });
});

describe('card codes', () => {
  const cardCode = fc
    .oneof(
      anyText,
      fc.string({ maxLength: 200, size: 'max' }),
      fc.stringMatching(/^[A-D]{0,2}0{0,3}\d{10,13}[A-D]{0,2}$/),
    )
    .map(normaliseCardCode)
    .filter((code) => code !== null);

  test('a card code has 4 to 128 printable ASCII characters', () => {
    assertProperty(cardCode, (code) => {
      expect(code).toMatch(/^[!-~]{4,128}$/);
    });
  });

  test('normalising a card code again changes nothing', () => {
    assertProperty(cardCode, (code) => {
      expect(normaliseCardCode(code)).toBe(code);
    });
  });

  test('case and whitespace do not change a card code', () => {
    assertProperty(cardCode, (code) => {
      expect(normaliseCardCode(`${[...code.toLowerCase()].join(' ')}\r\n`)).toBe(code);
    });
  });

  test('Codabar start and stop letters do not change a card code', () => {
    assertProperty(fc.stringMatching(/^[A-D][1-9]\d{3,19}[A-D]$/), (text) => {
      expect(normaliseCardCode(text)).toBe(text.slice(1, -1));
    });
  });

  test('the leading zero of an EAN-13 does not change a card code', () => {
    assertProperty(fc.stringMatching(/^\d{12}$/), (digits) => {
      expect(normaliseCardCode(`0${digits}`)).toBe(digits);
    });
  });
});
