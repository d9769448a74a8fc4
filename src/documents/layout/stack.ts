import { type Block, type Box, type OptionalBlock, splitBox } from './box';

export function stackBoxes(children: Box[], gap = 0, className = 'stack'): Box {
  const boxes = children.filter((box) => box.height > 0);

  function split(maxHeight: number): [Box, Box] | null {
    let remainingHeight = maxHeight;
    for (const [index, box] of boxes.entries()) {
      if (box.height > remainingHeight) {
        const parts = splitBox(box, remainingHeight);
        if (!parts && index === 0) return null;
        const head = [...boxes.slice(0, index), ...(parts ? [parts[0]] : [])];
        const tail = [parts ? parts[1] : box, ...boxes.slice(index + 1)];
        return [stackBoxes(head, gap, className), stackBoxes(tail, gap, className)];
      }
      remainingHeight -= box.height + gap;
    }
    return null;
  }

  function render(): string {
    const content = boxes.map((box) => box.render()).join('');
    if (boxes.length <= 1) return content;
    return `<div class="${className}" style="gap:${gap}px">${content}</div>`;
  }

  const gapsHeight = gap * Math.max(0, boxes.length - 1);
  return { height: boxes.reduce((sum, box) => sum + box.height, gapsHeight), render, split };
}

/** Arranges `blocks` vertically; null, false and empty blocks take no gap. */
export function createStack(blocks: OptionalBlock[], gap = 0): Block {
  return (width) =>
    stackBoxes(
      blocks.flatMap((block) => (block ? [block(width)] : [])),
      gap,
    );
}

function attachHeader(header: Box, body: Box): Box {
  return {
    ...stackBoxes([header, body]),
    split(maxHeight) {
      const parts = splitBox(body, maxHeight - header.height);
      if (!parts) return null;
      return [stackBoxes([header, parts[0]]), attachHeader(header, parts[1])];
    },
  };
}

/** Prints `header` above `body` on every page that `body` reaches, and never on its own. */
export function createSection(header: Block, body: Block): Block {
  return (width) => attachHeader(header(width), body(width));
}

/** Stacks two blocks. If `second` must start a page, the end of `first` moves there with it. */
export function keepWithPrevious(first: Block, second: Block, gap = 0): Block {
  return (width) => joinBoxes(first(width), second(width), gap);
}

function joinBoxes(first: Box, second: Box, gap: number): Box {
  const stack = stackBoxes([first, second], gap);
  return {
    ...stack,
    split(maxHeight) {
      const canStartSecond = splitBox(second, maxHeight - first.height - gap) !== null;
      const parts = canStartSecond ? null : splitBox(first, Math.min(maxHeight, first.height - 1));
      return parts ? [parts[0], joinBoxes(parts[1], second, gap)] : splitBox(stack, maxHeight);
    },
  };
}
