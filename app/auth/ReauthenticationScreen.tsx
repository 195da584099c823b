export function ReauthenticationScreen(): null {
  return null;
}
