export function SocialEventsHost(): null {
  return null;
}
