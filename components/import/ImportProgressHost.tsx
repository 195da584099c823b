export function ImportProgressHost(): null {
  return null;
}
