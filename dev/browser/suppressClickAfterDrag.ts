const MAX_CLICK_DISTANCE_PX = 10;

/** A mouse drag ends with a click event, which a swipe on a touch screen does not. */
export function suppressClickAfterDrag(): void {
  let downEvent: PointerEvent | null = null;
  document.addEventListener('pointerdown', (event) => (downEvent = event), { capture: true });
  document.addEventListener(
    'click',
    (event) => {
      const isFromKeyboard = event.detail === 0;
      if (isFromKeyboard || !downEvent) return;
      if (Math.hypot(event.x - downEvent.x, event.y - downEvent.y) > MAX_CLICK_DISTANCE_PX)
        event.stopPropagation();
    },
    { capture: true },
  );
}
