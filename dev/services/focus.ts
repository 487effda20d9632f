let visited: HTMLElement[] = [];

document.addEventListener('focusin', ({ target }) => {
  if (target instanceof HTMLElement) {
    visited = [
      target,
      ...visited.filter(other => other !== target && other.isConnected),
    ];
  }
});

// The web renderer lets Space press buttons only.
document.addEventListener(
  'keydown',
  event => {
    const { key, target } = event;
    if (
      key === ' ' &&
      target instanceof HTMLElement &&
      target.ariaChecked !== null
    ) {
      event.preventDefault();
      target.click();
    }
  },
  true,
);

/** Back to where focus last was in a pane or sheet, or else to its start. */
export function moveFocusInto(view: unknown): void {
  if (view instanceof HTMLElement) {
    // A modal starts on its first button, where a stray Enter could discard something.
    const isNew = !view.hasAttribute('tabindex');
    const last = visited.find(
      element =>
        view.contains(element) && !(isNew && element.matches('button')),
    );
    view.tabIndex = -1;
    (last ?? view).focus({ preventScroll: true });
  }
}
