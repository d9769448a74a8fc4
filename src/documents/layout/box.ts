/** A laid-out rectangle. `height` is never less than the height that a browser renders. */
export interface Box {
  height: number;
  render(): string;
  /**
   * Returns a first part no higher than `maxHeight` and the remainder, or null if no part fits.
   * Called only when `height > maxHeight`. A box without `split` is indivisible.
   */
  split?(maxHeight: number): [Box, Box] | null;
}

/** Content that becomes a box once its width in CSS px is known. */
export type Block = (width: number) => Box;

export type OptionalBlock = Block | null | false;

export const EMPTY_BOX: Box = { height: 0, render: () => '' };

/** Lower than the content area of any page, so an indivisible box always fits on a new page. */
const MAX_INDIVISIBLE_HEIGHT = 420;

export function splitBox(box: Box, maxHeight: number): [Box, Box] | null {
  if (box.height <= maxHeight) return [box, EMPTY_BOX];
  return box.split?.(maxHeight) ?? null;
}

/** Moves `block` to the next page whole, unless it is higher than MAX_INDIVISIBLE_HEIGHT. */
export function keepTogether(block: Block): Block {
  return (width) => {
    const box = block(width);
    return box.height > MAX_INDIVISIBLE_HEIGHT ? box : { height: box.height, render: box.render };
  };
}

/** Cuts `box` into one part per page; `getPageHeight` gives the height available on each. */
export function paginateBox(box: Box, getPageHeight: (pageIndex: number) => number): Box[] {
  const pages: Box[] = [];
  let remainder = box;
  while (remainder.height > 0) {
    const maxHeight = getPageHeight(pages.length);
    const parts = splitBox(remainder, maxHeight);
    if (!parts) {
      throw new Error(
        `No part of a box with height=${remainder.height} fits maxHeight=${maxHeight}`,
      );
    }
    pages.push(parts[0]);
    remainder = parts[1];
  }
  return pages;
}
