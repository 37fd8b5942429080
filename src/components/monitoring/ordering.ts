import type {DotStatus} from 'src/components/common';

const PROBLEM_RANKS: Partial<Record<DotStatus, number>> = {fault: 3, warning: 2, offline: 1};

interface Listed {
  status: DotStatus;
  name: string;
  /** Orders the items of one status. */
  typeRank?: number;
}

/** Pads numbers, so that "Turbine 2" sorts before "Turbine 10" without a collator, which is slow on Hermes. */
function toSortKey(name: string): string {
  return name.toLowerCase().replace(/\d+/g, digits => digits.padStart(12, '0'));
}

/** Orders by status, type and name, never by power, so that rows stay put as readings arrive. */
export function compareProblemsFirst(a: Listed, b: Listed): number {
  const rankDifference = (PROBLEM_RANKS[b.status] ?? 0) - (PROBLEM_RANKS[a.status] ?? 0);
  const [keyA, keyB] = [toSortKey(a.name), toSortKey(b.name)];
  return rankDifference || (a.typeRank ?? 0) - (b.typeRank ?? 0) || Number(keyA > keyB) - Number(keyA < keyB);
}
