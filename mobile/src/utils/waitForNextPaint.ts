export function waitForNextPaint(): Promise<void> {
  // An animation frame callback runs before the paint, and a timer that it sets runs after.
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}
