import { computeCheckDigit, hasValidCheckDigit } from './gtin.js';

const SSCC_PATTERN = /^\d{18}$/;
const EXTENSION_DIGIT = '0';
const PREFIX_AND_SERIAL_LENGTH = 16;

export function isValidSscc(digits: string): boolean {
  return SSCC_PATTERN.test(digits) && hasValidCheckDigit(digits);
}

/** Creates the 18-digit Serial Shipping Container Code that identifies one package. */
export function createSscc(companyPrefix: string, serialNumber: number): string {
  const serialReference = String(serialNumber).padStart(PREFIX_AND_SERIAL_LENGTH - companyPrefix.length, '0');
  const payload = EXTENSION_DIGIT + companyPrefix + serialReference;
  const sscc = `${payload}${computeCheckDigit(payload)}`;
  if (!SSCC_PATTERN.test(sscc)) {
    throw new RangeError(
      `SSCC parts must fit ${PREFIX_AND_SERIAL_LENGTH} digits: companyPrefix=${companyPrefix} serialNumber=${serialNumber}`,
    );
  }
  return sscc;
}
