/**
 * Runs `openSystemUi` on the frame after `closeSheet`. On iOS, a `Modal` that unmounts while it
 * presents a picker or a share sheet stays on screen, empty, and blocks every touch.
 */
export function runAfterSheetCloses(closeSheet: () => void, openSystemUi: () => void): void {
  closeSheet();
  requestAnimationFrame(() => openSystemUi());
}
