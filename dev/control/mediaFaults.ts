/** How the fake media store misbehaves. */
export interface MediaFaults {
  isFailing: boolean;
  /** Real time, not that of the adjustable clock. */
  delayMs: number;
}

export const NO_MEDIA_FAULTS: MediaFaults = {isFailing: false, delayMs: 0};
