export function AuthStatusHost(): null {
  return null;
}
