/**
 * Runs in the page. Scrolls to each control under `rootSelector`, and lists it as an
 * `unreachable control` if part of it stays off the screen, or as a `covered control` if a tap
 * would hit something else.
 */
export function listControlFaults(rootSelector) {
  const CONTROL_SELECTOR =
    'input, textarea, [role=button], [role=checkbox], [role=radio], [role=slider], [role=tab]';
  const EDGE_INSET_PX = 4;

  // scrollIntoView() would also scroll `overflow: hidden` ancestors, which a finger cannot.
  function findScrollView({ parentElement }) {
    if (!parentElement) return null;
    const canScroll = ['auto', 'scroll'].includes(getComputedStyle(parentElement).overflowY);
    return canScroll ? parentElement : findScrollView(parentElement);
  }

  /** Lists the elements at the offset `[x, y]` within `control`, topmost first. */
  function listElementsAt(control, [x, y]) {
    const scrollView = findScrollView(control);
    const initialScrollTop = scrollView?.scrollTop;
    if (scrollView) {
      const { top, height } = scrollView.getBoundingClientRect();
      scrollView.scrollTop += control.getBoundingClientRect().top + y - (top + height / 2);
    }
    const { left, top } = control.getBoundingClientRect();
    const elements = document.elementsFromPoint(left + x, top + y);
    if (scrollView) scrollView.scrollTop = initialScrollTop;
    return elements;
  }

  function getFaultKind(control) {
    const { width, height } = control.getBoundingClientRect();
    // A disabled control ignores the pointer, which would exclude it from hit testing.
    control.style.setProperty('pointer-events', 'auto', 'important');
    const elementStacks = [
      [width / 2, height / 2],
      [width / 2, EDGE_INSET_PX],
      [width / 2, height - EDGE_INSET_PX],
      [EDGE_INSET_PX, height / 2],
      [width - EDGE_INSET_PX, height / 2],
    ].map(offset => listElementsAt(control, offset));
    control.style.removeProperty('pointer-events');

    if (!elementStacks.every(elements => elements.includes(control))) return 'unreachable control';
    if (!elementStacks.every(([topmost]) => control.contains(topmost))) return 'covered control';
    return null;
  }

  const faults = [];
  const root = document.querySelector(rootSelector);
  for (const control of root.querySelectorAll(CONTROL_SELECTOR)) {
    // Inactive tabs stay rendered behind the active one, and are marked with aria-hidden.
    if (!control.checkVisibility() || control.closest('[aria-hidden=true]')) continue;
    const kind = getFaultKind(control);
    if (kind) faults.push(`${kind}: ${control.ariaLabel ?? control.textContent}`);
  }
  return faults;
}
