import { compact } from 'es-toolkit';

/** "5 clips · Squat". Empty parts are omitted. */
export function joinDetails(parts: readonly (string | false | null | undefined)[]): string {
  return compact(parts).join(' · ');
}

/** "Squat, Row". */
export function formatTagNames(tags: readonly { name: string }[]): string {
  return tags.map((tag) => tag.name).join(', ');
}
