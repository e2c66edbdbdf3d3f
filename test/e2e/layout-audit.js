// Runs in the page. `findLayoutFaults` returns one message for each fault on the visible screen.

const TOLERANCE = 1.5;
const MIN_TARGET_SIZE = 48;
const CONTROLS =
  '[role=button], [role=radio], [role=switch], [role=tab], [role=slider], button, input, select, textarea';
/** Latin text that Malayalam mode keeps: the other language's name, zone names and hemispheres. */
const ALLOWED_LATIN_TEXT = /English|UTC|[\w -]+( \/ [\w -]+)+|\b[NSEW]\b/g;

function isDisplayed(element) {
  // The navigator keeps inactive screens mounted, at full size and hidden from accessibility.
  for (let node = element; node; node = node.parentElement) {
    if (
      node.ariaHidden === 'true' &&
      node.clientHeight > innerHeight / 3 &&
      node.clientWidth === innerWidth
    ) {
      return false;
    }
  }
  return element.checkVisibility({ opacityProperty: true });
}

function findScroller(element) {
  for (let node = element.parentElement; node; node = node.parentElement) {
    if (['auto', 'scroll'].includes(getComputedStyle(node).overflowY)) return node;
  }
  return null;
}

/** Returns each displayed word with the rectangle of every line that it occupies. */
function listWords(root) {
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  const words = [];
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const element = node.parentElement;
    if (!isDisplayed(element)) continue;

    for (const match of node.data.matchAll(/[^\s/–-]+/g)) {
      const range = document.createRange();
      range.setStart(node, match.index);
      range.setEnd(node, match.index + match[0].length);
      const rectangles = [...range.getClientRects()].filter(({ width }) => width > 0);
      if (rectangles.length > 0) {
        words.push({ text: match[0], element, scroller: findScroller(element), rectangles });
      }
    }
  }
  return words;
}

function isClipped({ element, scroller, rectangles: [word] }) {
  // A line box is taller than its glyphs, so only its middle must be inside vertically.
  const margin = word.height / 4;
  for (let node = element; node && node !== scroller; node = node.parentElement) {
    const box = node.getBoundingClientRect();
    if (box.width === 0 || box.height === 0) continue;
    if (word.left < box.left - TOLERANCE || word.right > box.right + TOLERANCE) return true;
    if (word.top + margin < box.top || word.bottom - margin > box.bottom) return true;
  }
  return word.left < -TOLERANCE || word.right > innerWidth + TOLERANCE;
}

function areOverlapping(first, second) {
  if (first.element === second.element || first.scroller !== second.scroller) return false;
  const [a, b] = [first.rectangles[0], second.rectangles[0]];
  const width = Math.min(a.right, b.right) - Math.max(a.left, b.left);
  const height = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
  return width > TOLERANCE && height > Math.min(a.height, b.height) / 3;
}

function findTextFaults(words) {
  return words.flatMap((word, index) => {
    const overlapped = words.slice(index + 1).find((other) => areOverlapping(word, other));
    const isSplit = new Set(word.rectangles.map(({ top }) => Math.round(top / 8))).size > 1;
    return [
      isSplit && `"${word.text}" is split across lines`,
      isClipped(word) && `"${word.text}" is clipped or overflows its container`,
      overlapped && `"${word.text}" overlaps "${overlapped.text}"`,
    ];
  });
}

function isReachable(control) {
  control.scrollIntoView({ block: 'center' });
  const { left, top, width, height } = control.getBoundingClientRect();
  const reach = Math.min(height / 2 - 4, 20);
  return [-reach, reach].every((offset) =>
    control.contains(document.elementFromPoint(left + width / 2, top + height / 2 + offset)),
  );
}

function findControlFaults(control) {
  const name = control.ariaLabel ?? control.outerHTML.slice(0, 80);
  const { width, height, left, right } = control.getBoundingClientRect();
  const minWidth =
    control.dataset.testid === 'month-cell'
      ? Math.min(MIN_TARGET_SIZE, innerWidth / 7)
      : MIN_TARGET_SIZE;
  const isTooSmall = width < minWidth - TOLERANCE || height < MIN_TARGET_SIZE - TOLERANCE;
  return [
    !control.ariaLabel && `Control ${name} has no label`,
    isTooSmall && `Control "${name}" is only ${width} x ${height}`,
    (left < -TOLERANCE || right > innerWidth + TOLERANCE) &&
      `Control "${name}" overflows horizontally`,
    !control.disabled && !isReachable(control) && `Control "${name}" cannot be scrolled clear`,
  ];
}

function findEnglishText(words, controls) {
  const texts = [
    ...words.map(({ element }) => element.textContent),
    ...controls.map(({ ariaLabel }) => ariaLabel ?? ''),
  ];
  return texts
    .filter((text) => /[a-z]/i.test(text.replace(ALLOWED_LATIN_TEXT, '')))
    .map((text) => `"${text}" is not in Malayalam`);
}

globalThis.findLayoutFaults = (language) => {
  const root = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const words = listWords(root);
  const controls = [...root.querySelectorAll(CONTROLS)].filter(
    (control) => isDisplayed(control) && !control.closest('[aria-hidden=true]'),
  );
  const faults = [
    (words.length === 0 || controls.length === 0) && 'The screen has no text or no control',
    document.documentElement.scrollWidth > innerWidth && 'The page overflows horizontally',
    ...findTextFaults(words),
    ...(language === 'ml' ? findEnglishText(words, controls) : []),
    ...controls.flatMap(findControlFaults),
  ];
  return [...new Set(faults.filter(Boolean))];
};
