const GTIN_PATTERN = /^(\d{8}|\d{12,14})$/;
const UPC_E_PATTERN = /^[01]\d{7}$/;
const NORMALIZED_GTIN_LENGTH = 14;

/** Computes the GS1 modulo-10 check digit of `payload`, the digits that precede it. */
export function computeCheckDigit(payload: string): number {
  const weightedSum = [...payload]
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 3 : 1), 0);
  return (10 - (weightedSum % 10)) % 10;
}

export function hasValidCheckDigit(digits: string): boolean {
  return computeCheckDigit(digits.slice(0, -1)) === Number(digits.slice(-1));
}

/** Pads a GTIN-8, 12, 13 or 14 to 14 digits. Returns null for any other length or a wrong check digit. */
export function normalizeGtin(digits: string): string | null {
  if (!GTIN_PATTERN.test(digits) || !hasValidCheckDigit(digits)) {
    return null;
  }
  return digits.padStart(NORMALIZED_GTIN_LENGTH, '0');
}

/** Converts the 8 digits of a UPC-E symbol to a 14-digit GTIN. Returns null when they are invalid. */
export function normalizeUpcE(digits: string): string | null {
  if (!UPC_E_PATTERN.test(digits)) {
    return null;
  }
  return normalizeGtin(digits.slice(0, 1) + restoreSuppressedZeros(digits.slice(1, 7)) + digits.slice(7));
}

/** The last of the six UPC-E data digits selects where the zeros were suppressed. */
function restoreSuppressedZeros(data: string): string {
  const mode = Number(data.slice(5));
  if (mode <= 2) {
    return `${data.slice(0, 2)}${mode}0000${data.slice(2, 5)}`;
  }
  if (mode <= 4) {
    return `${data.slice(0, mode)}00000${data.slice(mode, 5)}`;
  }
  return `${data.slice(0, 5)}0000${mode}`;
}
