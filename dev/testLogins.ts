export const TEST_PASSWORD = 'tallycrate-dev';

/** The accounts that the development server seeds. */
export const TEST_LOGINS = [
  { email: 'admin@example.com', description: 'All three roles in a premium business with a year of history' },
  { email: 'approver@example.com', description: 'Approver and buyer in that business' },
  { email: 'buyer@example.com', description: 'Buyer in that business, with a limit of 500.00' },
  { email: 'solo@example.com', description: 'Sole admin of an empty business on the standard plan' },
  { email: 'nobusiness@example.com', description: 'A user without a business' },
] as const;
