export function FriendDetailScreen(): null {
  return null;
}
