export function TagSelector(_props: { selectedTagIds: string[]; onChange: (tagIds: string[]) => void }): null {
  return null;
}
