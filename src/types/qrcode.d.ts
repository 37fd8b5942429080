// @types/qrcode would add Node's globals to the app's types.
declare module 'qrcode' {
  export interface BitMatrix {
    size: number;
    /** Returns 1 for a dark module, else 0. */
    get(rowIndex: number, columnIndex: number): number;
  }

  export function create(
    text: string,
    options: {errorCorrectionLevel: 'L' | 'M' | 'Q' | 'H'},
  ): {modules: BitMatrix};
}
