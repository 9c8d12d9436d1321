/**
 * Runs in the page. Lists each text under `rootSelector` that has a word outside an ancestor: as
 * `clipped text` if that ancestor hides its overflow, and otherwise as `overflowing text`.
 */
export function listTextFaults(rootSelector) {
  const TOLERANCE_PX = 1.5;

  // A range over the whole node would include the spaces that hang past the end of each line.
  function listWordRects(textNode) {
    return [...textNode.data.matchAll(/\S+/g)].flatMap(({ 0: word, index }) => {
      const range = new Range();
      range.setStart(textNode, index);
      range.setEnd(textNode, index + word.length);
      return [...range.getClientRects()];
    });
  }

  function getFaultKind(textNode) {
    const wordRects = listWordRects(textNode);
    let isInFlow = true;
    let canScroll = false;

    for (let element = textNode.parentElement; element; element = element.parentElement) {
      const style = getComputedStyle(element);
      if (style.display === 'contents') continue;
      canScroll ||= ['auto', 'scroll'].includes(style.overflowY);
      const box = element.getBoundingClientRect();
      const isOutside = wordRects.some(rect => {
        const horizontalExcess = Math.max(box.left - rect.left, rect.right - box.right);
        const verticalExcess = Math.max(box.top - rect.top, rect.bottom - box.bottom);
        return horizontalExcess > TOLERANCE_PX || (verticalExcess > TOLERANCE_PX && !canScroll);
      });
      if (isOutside && style.overflowX !== 'visible') return 'clipped text';
      if (isOutside && isInFlow) return 'overflowing text';
      // An absolutely positioned element, such as a badge, may extend past its parent.
      if (style.position === 'absolute') isInFlow = false;
    }
    return null;
  }

  const faults = [];
  const root = document.querySelector(rootSelector);
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const textNode = walker.currentNode;
    const kind = textNode.parentElement.checkVisibility() && getFaultKind(textNode);
    if (kind) faults.push(`${kind}: ${textNode.data}`);
  }
  return faults;
}
