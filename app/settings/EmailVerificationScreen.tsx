export function EmailVerificationScreen(): null {
  return null;
}
