import type { ImportProblem } from '@nahar/shared/price-lists/types';

/** The first occurrence of a problem, with every row that has it. */
export interface ProblemGroup extends ImportProblem {
  rows: number[];
}

/** Merges problems that differ only in their row, so a missing column is reported once. */
export function groupProblems(problems: ImportProblem[]): ProblemGroup[] {
  const groups = new Map<string, ProblemGroup>();
  for (const problem of problems) {
    const key = JSON.stringify([problem.column, problem.code, problem.limit, problem.value]);
    const group = groups.get(key) ?? { ...problem, rows: [] };
    group.rows.push(problem.row);
    groups.set(key, group);
  }
  return [...groups.values()];
}

/** Joins the consecutive numbers of ascending `rows`: [2, 3, 4, 9] gives "2–4" and "9". */
export function formatRowRanges(rows: number[]): string[] {
  const starts = rows.filter((row, index) => rows[index - 1] !== row - 1);
  const ends = rows.filter((row, index) => rows[index + 1] !== row + 1);
  return starts.map((start, index) => (start === ends[index] ? `${start}` : `${start}–${ends[index]}`));
}
