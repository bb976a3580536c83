/**
 * Runs in the page, so it may use nothing from outside itself. Lists what is wrong with the controls and text of the
 * topmost dialog, or else of the screen. Text that matches `names` is the user's, and may end in an ellipsis.
 */
export function layoutFaults(names: RegExp) {
  const TARGET = 44;
  const SLACK = 1;
  const ROLES = ['button', 'tab', 'radio', 'switch', 'checkbox', 'slider', 'link', 'menuitem'];
  const CONTROLS = `button, input, textarea, select, a[href], ${ROLES.map((role) => `[role=${role}]`).join()}`;
  const AXES = [
    { from: 'left', to: 'right', overflow: 'overflowX', window: innerWidth },
    { from: 'top', to: 'bottom', overflow: 'overflowY', window: innerHeight },
  ] as const;
  type Box = Record<'left' | 'right' | 'top' | 'bottom', number>;

  const faults = new Set<string>();
  const report = (what: string, fault: string) => faults.add(`"${what.trim().slice(0, 60)}" ${fault}`);
  const root = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;

  /** The navigator leaves earlier screens in the page, hidden from screen readers and covered. */
  function isShown(element: Element) {
    if (!element.checkVisibility({ opacityProperty: true, visibilityProperty: true })) return false;
    const hidden = element.closest('[aria-hidden=true]');
    if (!hidden) return true;
    const { width, height } = hidden.getBoundingClientRect();
    return (width < innerWidth || height < innerHeight / 2) && isShown(hidden.parentElement);
  }

  /** The part of a box that is in view, and whether some of it can never be scrolled into view. */
  function clip(box: Box, parent: Element) {
    const seen = { left: box.left, right: box.right, top: box.top, bottom: box.bottom };
    let cut = false;
    for (const { from, to, overflow, window } of AXES) {
      let scrolls = false;
      const keepWithin = (start: number, end: number) => {
        cut ||= !scrolls && (box[from] < start - SLACK || box[to] > end + SLACK);
        seen[from] = Math.max(seen[from], start);
        seen[to] = Math.min(seen[to], end);
      };
      for (let each = parent; each && each !== root; each = each.parentElement) {
        const rule = getComputedStyle(each)[overflow];
        if (rule === 'visible') continue;
        const edge = each.getBoundingClientRect();
        scrolls ||= (rule === 'auto' || rule === 'scroll') && edge[to] - edge[from] >= TARGET - SLACK;
        keepWithin(edge[from], edge[to]);
      }
      keepWithin(0, window);
    }
    return { seen, cut };
  }

  function rectsOf(node: Node, start = 0, end = node.textContent.length) {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  }

  /** A line's box is taller than its letters. */
  const inkOf = ({ left, right, top, bottom, height }: DOMRect): Box => ({
    left,
    right,
    top: top + height / 5,
    bottom: bottom - height / 5,
  });

  const holds = (outer: Box, inner: Box) =>
    AXES.every(({ from, to }) => inner[from] >= outer[from] - SLACK && inner[to] <= outer[to] + SLACK);

  const overlap = (a: Box, b: Box) =>
    AXES.every(({ from, to }) => Math.min(a[to], b[to]) - Math.max(a[from], b[from]) > SLACK);

  for (const control of [...root.querySelectorAll(CONTROLS)].filter(isShown)) {
    const name = control.getAttribute('aria-label') || control.textContent;
    const box = control.getBoundingClientRect();
    if (!name.trim()) report(control.outerHTML, 'has no name');
    if (Math.min(box.width, box.height) < TARGET - SLACK / 2)
      report(name, `is only ${Math.round(box.width)} by ${Math.round(box.height)}`);
    if (clip(box, control.parentElement).cut) report(name, 'is partly out of reach');
  }

  const marks = [...root.querySelectorAll('svg.lucide')].filter(isShown).map((icon) => ({
    owner: icon as Node,
    text: icon.getAttribute('class'),
    box: clip(icon.getBoundingClientRect(), icon.parentElement).seen,
  }));
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const { parentElement: parent, textContent: text } = node;
    if (!text.trim() || parent.closest('textarea') || !isShown(parent)) continue;
    const isName = names.test(text);
    const control = parent.closest(CONTROLS)?.getBoundingClientRect();
    for (const word of isName ? [] : text.matchAll(/\S+/g))
      for (const ink of rectsOf(node, word.index, word.index + word[0].length).map(inkOf)) {
        if (clip(ink, parent).cut) report(text, 'is cut off');
        else if (control && !holds(control, ink)) report(text, 'spills out of its control');
      }
    for (const word of isName ? [] : text.matchAll(/\p{Script=Latin}+/gu)) {
      const parts = rectsOf(node, word.index, word.index + word[0].length);
      // A word that is nearly as wide as the window has to break somewhere.
      const couldFit = parts.reduce((sum, { width }) => sum + width, 0) < 0.7 * innerWidth;
      if (parts.some(({ top }) => top > parts[0].top + SLACK) && couldFit) report(word[0], 'breaks in mid-word');
    }
    for (const line of rectsOf(node)) {
      const box = clip(inkOf(line), parent).seen;
      const under = marks.find((mark) => mark.owner !== node && overlap(mark.box, box));
      if (under) report(text, `overlaps "${under.text.slice(0, 60)}"`);
      marks.push({ owner: node, text, box });
    }
  }
  return [...faults];
}
