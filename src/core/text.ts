/** Counts as the server does: a character outside the BMP is one, not two. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}
