/**
 * Returns the indexes of the best scores. A null score cannot win. Nothing is best unless at least two
 * scores differ.
 */
export function findBestIndexes(scores: (number | null)[], better: 'higher' | 'lower'): number[] {
  const knownScores = scores.filter((score) => score !== null);
  if (new Set(knownScores).size < 2) return [];
  const bestScore = better === 'higher' ? Math.max(...knownScores) : Math.min(...knownScores);
  return scores.flatMap((score, index) => (score === bestScore ? [index] : []));
}
