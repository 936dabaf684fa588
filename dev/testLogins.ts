/**
 * Addresses for trying sign-in. They have no fixed code: the SMTP sink, or the fake API, prints
 * each random code in the terminal. Any other address works the same way.
 */
export const TEST_LOGINS = ['pilot@trawers.test', 'second-pilot@trawers.test'];

export function printSignInCode(email: string, code: string): void {
  console.log(`Sign-in code for ${email}: ${code}`);
}
