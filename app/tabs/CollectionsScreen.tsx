export function CollectionsScreen(): null {
  return null;
}
