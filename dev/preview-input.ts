const DRAG_DISTANCE = 10;

/** Makes a mouse and a keyboard act like a finger and Android's back button. */
export function emulatePhoneInput(pressBack: () => void): void {
  window.addEventListener('keydown', ({ key, shiftKey }) => {
    if (key === 'Backspace' && shiftKey) pressBack();
  });

  // A mouse drag ends in a click, but a swipe does not.
  let startX = 0;
  window.addEventListener('pointerdown', ({ clientX }) => (startX = clientX), { capture: true });
  window.addEventListener(
    'click',
    (event) => {
      const isPointerClick = event.detail > 0;
      if (isPointerClick && Math.abs(event.clientX - startX) > DRAG_DISTANCE) {
        event.stopPropagation();
      }
    },
    { capture: true },
  );
}
