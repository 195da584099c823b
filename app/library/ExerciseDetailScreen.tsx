export function ExerciseDetailScreen(): null {
  return null;
}
