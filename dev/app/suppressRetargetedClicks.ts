function isOnControl({ target }: Event): boolean {
  return target instanceof Element && target.closest('[tabindex="0"]') !== null;
}

/**
 * A browser sends a tap's click to the element that is under the finger after the touch has ended, which can be a
 * control that the tap itself revealed. A phone sends a press only to the view on which the touch began.
 */
export function suppressRetargetedClicks(): void {
  let didStartOnControl = false;
  document.addEventListener('pointerdown', (event) => (didStartOnControl = isOnControl(event)), true);
  document.addEventListener(
    'click',
    (event) => {
      const isFromPointer = event.detail > 0;
      if (isFromPointer && !didStartOnControl && isOnControl(event)) event.stopPropagation();
    },
    true,
  );
}
