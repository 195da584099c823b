export function SharedPlayerScreen(): null {
  return null;
}
