import { type Block, type Box, splitBox } from './box';

/** Top, right, bottom and left, in CSS px. */
export type Insets = readonly [number, number, number, number];

export interface FrameStyle {
  padding?: Insets;
  border?: { widths: Insets; color: string };
  background?: string;
  radius?: number;
}

const NO_INSETS: Insets = [0, 0, 0, 0];

export function createInsets(vertical: number, horizontal = vertical): Insets {
  return [vertical, horizontal, vertical, horizontal];
}

function formatInsets(insets: Insets): string {
  return insets.map((inset) => `${inset}px`).join(' ');
}

function renderCss({ padding, border, background, radius }: FrameStyle): string {
  return [
    padding && `padding:${formatInsets(padding)}`,
    border && `border:solid ${border.color};border-width:${formatInsets(border.widths)}`,
    background && `background:${background}`,
    radius && `border-radius:${radius}px`,
  ]
    .filter(Boolean)
    .join(';');
}

export function measureFrame({ padding = NO_INSETS, border }: FrameStyle): {
  width: number;
  height: number;
} {
  const widths = border?.widths ?? NO_INSETS;
  return {
    width: padding[1] + padding[3] + widths[1] + widths[3],
    height: padding[0] + padding[2] + widths[0] + widths[2],
  };
}

function encloseBox(box: Box, style: FrameStyle): Box {
  const frameHeight = measureFrame(style).height;
  return {
    height: box.height + frameHeight,
    render: () => `<div style="${renderCss(style)}">${box.render()}</div>`,
    split(maxHeight) {
      const parts = splitBox(box, maxHeight - frameHeight);
      return parts && [encloseBox(parts[0], style), encloseBox(parts[1], style)];
    },
  };
}

/** Surrounds `block` with padding, a border and a background, repeated after a page break. */
export function createFrame(block: Block, style: FrameStyle): Block {
  return (width) => encloseBox(block(width - measureFrame(style).width), style);
}

/** An indivisible rectangle: a rule when `color` is given, otherwise blank space. */
export function createBar(height: number, color = 'transparent'): Block {
  return () => ({
    height,
    render: () => `<div style="height:${height}px;background:${color}"></div>`,
  });
}
