/** The cells of one column, by row. */
export interface Cells {
  readonly length: number;
  get(index: number): string;
}

const BLOCK_CELL_COUNT = 1024;

/** Joins cells into blocks, which take about a quarter of the memory of a string for each cell. */
export class PackedCells implements Cells {
  length = 0;
  private readonly blocks: {text: string; ends: Uint32Array}[] = [];
  private pendingCells: string[] = [];

  push(cell: string): void {
    this.length++;
    if (this.pendingCells.push(cell) === BLOCK_CELL_COUNT) {
      let end = 0;
      const ends = new Uint32Array(this.pendingCells.map(({length}) => (end += length)));
      this.blocks.push({text: this.pendingCells.join(''), ends});
      this.pendingCells = [];
    }
  }

  get(index: number): string {
    const block = this.blocks[Math.floor(index / BLOCK_CELL_COUNT)];
    const offset = index % BLOCK_CELL_COUNT;
    return block
      ? block.text.slice(offset === 0 ? 0 : block.ends[offset - 1], block.ends[offset])
      : this.pendingCells[offset];
  }
}

export function selectCells(cells: Cells, indexes: readonly number[]): Cells {
  return {length: indexes.length, get: index => cells.get(indexes[index])};
}

const SAMPLE_CELL_COUNT = 50;

/** Returns, from each of equal stretches of `cells`, the first that `isCandidate`. */
export function sampleCells(cells: Cells, isCandidate: (cell: string) => boolean): string[] {
  const stride = Math.ceil(cells.length / SAMPLE_CELL_COUNT);
  const sample: string[] = [];
  for (let index = 0; index < cells.length; index++) {
    if (isCandidate(cells.get(index))) {
      sample.push(cells.get(index));
      index += stride - 1 - (index % stride);
    }
  }
  return sample;
}
