export function ExerciseTagsScreen(): null {
  return null;
}
