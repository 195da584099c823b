/** The accounts that the server's demo seed creates. */
export const TEST_LOGIN_EMAILS = ['sam@example.com', 'alex@example.com'];
export const TEST_LOGIN_PASSWORD = 'liftreel-demo';
