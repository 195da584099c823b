export function CollectionDetailScreen(): null {
  return null;
}
