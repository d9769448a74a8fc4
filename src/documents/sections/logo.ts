import { getInitials } from '@/domain/initials';

import type { Block } from '../layout/box';
import { escapeHtml } from '../layout/escape-html';
import { createRow } from '../layout/row';
import { stackBoxes } from '../layout/stack';
import { type Alignment, createFittedText } from '../layout/text';

export interface LogoStyle {
  /** The side of the initials mark, and the greatest height of an image. */
  size: number;
  radius: number;
  color: string;
  background: string;
  borderColor?: string;
  /** Puts an image on a white plate, so that a dark logo is visible on a dark background. */
  hasPlate?: boolean;
}

export interface Logo {
  sellerName: string;
  dataUri: string | null;
}

const MAX_IMAGE_WIDTH = 260;
const LOCKUP_GAP = 14;
const MARGINS: Record<Alignment, string> = { left: '0', center: '0 auto', right: '0 0 0 auto' };

function createImage(dataUri: string, style: LogoStyle, align: Alignment): Block {
  const plate = style.hasPlate ? ';background:#fff;padding:6px;border-radius:6px' : '';
  return (width) => {
    const limits = `max-width:${Math.min(width, MAX_IMAGE_WIDTH)}px;max-height:${style.size}px`;
    const css = `${limits};margin:${MARGINS[align]}${plate}`;
    const image = `<img class="logo" alt="" src="${escapeHtml(dataUri)}" style="${css}">`;
    return { height: style.size, render: () => `<div>${image}</div>` };
  };
}

function createInitialsMark(sellerName: string, style: LogoStyle, align: Alignment): Block {
  const { size, radius, color, background, borderColor = background } = style;
  const textStyle = { size: Math.round(size * 0.36), color, isBold: true };
  const initials = createFittedText(getInitials(sellerName), textStyle, 'center')(size - 8);
  const css =
    `width:${size}px;height:${size}px;margin:${MARGINS[align]};display:grid;align-items:center;` +
    `background:${background};border:1px solid ${borderColor};border-radius:${radius}px`;
  return () => ({ height: size, render: () => `<div style="${css}">${initials.render()}</div>` });
}

/** The logo image at its own aspect ratio, or the seller's initials. */
export function createLogo(logo: Logo, style: LogoStyle, align: Alignment = 'left'): Block {
  return logo.dataUri
    ? createImage(logo.dataUri, style, align)
    : createInitialsMark(logo.sellerName, style, align);
}

/**
 * The logo beside `text`. An image wider than the initials mark wraps above the text; its aspect
 * ratio is unknown here, so the height assumes that it does.
 */
export function createLogoLockup(logo: Logo, style: LogoStyle, text: Block): Block {
  const mark = createLogo(logo, style);
  if (!logo.dataUri) {
    return createRow([{ block: mark, width: style.size }, { block: text }], { gap: LOCKUP_GAP });
  }
  return (width) => {
    const textWidth = width - style.size - LOCKUP_GAP * 2;
    const textBox = createRow([{ block: text }])(textWidth);
    return stackBoxes([mark(width), textBox], LOCKUP_GAP, 'lockup');
  };
}
