/** Accounts that the server's demo seed creates. */
export const TEST_LOGINS = [
  { email: 'sam@example.com', description: 'Months of training, a crew' },
  { email: 'alex@example.com', description: 'No crew yet' },
];
export const TEST_LOGIN_PASSWORD = 'liftreel-demo';
