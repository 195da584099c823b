export function CollectionClipPickerScreen(): null {
  return null;
}
