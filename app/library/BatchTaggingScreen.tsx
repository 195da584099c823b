export function BatchTaggingScreen(): null {
  return null;
}
