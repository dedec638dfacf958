export function GoalCelebration(): null {
  return null;
}
