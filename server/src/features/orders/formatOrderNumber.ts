export function formatOrderNumber(sequenceNumber: number): string {
  return `TC-${sequenceNumber}`;
}
