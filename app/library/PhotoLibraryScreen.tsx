export function PhotoLibraryScreen(): null {
  return null;
}
