/** A release counts as if the finger had kept its speed for this long, so that a short flick turns the card. */
const PROJECTION_TIME_SEC = 0.2;
const TURN_WIDTH_RATIO = 0.3;

export interface Swipe {
  translationX: number;
  /** In points per second. */
  velocityX: number;
}

/** Returns the index of the card that a swipe settles on, at most one away from `index`. */
export function getIndexAfterSwipe(
  {translationX, velocityX}: Swipe,
  {index, cardCount, cardWidth}: {index: number; cardCount: number; cardWidth: number},
): number {
  const projectedX = translationX + velocityX * PROJECTION_TIME_SEC;
  const step = Math.abs(projectedX) > cardWidth * TURN_WIDTH_RATIO ? -Math.sign(projectedX) : 0;
  return Math.min(cardCount - 1, Math.max(0, index + step));
}
