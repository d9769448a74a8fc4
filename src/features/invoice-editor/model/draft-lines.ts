// Every function keeps the identity of the lines that it does not change, so their rows skip rendering.
import type { Item } from '@/api/schema';
import { Decimal } from '@/domain/decimal';
import { MAX_INVOICE_LINE_COUNT, MAX_QUANTITY } from '@/domain/input-limits';
import { calculatePercentDiscount, convertItemPrice, type VatMode } from '@/domain/line-totals';

import type { Draft, DraftLine } from './draft';

type Lines = readonly DraftLine[];

/** The first text line of a description is its title, and the rest is detail. */
export function splitDescription(description: string): { title: string; details: string } {
  const [title = '', ...detailLines] = description.split('\n');
  return { title, details: detailLines.join('\n') };
}

export function joinDescription(title: string, details: string | null): string {
  return details ? `${title}\n${details}` : title;
}

export function canAddLine(lines: Lines): boolean {
  return lines.length < MAX_INVOICE_LINE_COUNT;
}

/** The first item picked into an empty invoice sets the price mode. */
export function getItemPriceMode(draft: Draft, item: Item): boolean {
  return draft.lines.length === 0 ? item.pricesIncludeVat : draft.pricesIncludeVat;
}

export function createItemLine(id: string, item: Item, mode: VatMode): DraftLine {
  return {
    id,
    itemId: item.id,
    description: joinDescription(item.name, item.description),
    quantity: '1',
    unitPriceFils: convertItemPrice(item, mode),
    discountFils: 0,
    discountPercent: null,
    vatCategory: item.vatCategory,
  };
}

/**
 * Raises the quantity of the item's line, unless the user renamed that line, or else appends one.
 * Returns null at the line limit.
 */
export function addItem(
  draft: Draft,
  item: Item,
  { lineId, vatRegistered }: { lineId: string; vatRegistered: boolean },
): Draft | null {
  const existingLine = draft.lines.find(
    (line) => line.itemId === item.id && splitDescription(line.description).title === item.name,
  );
  if (existingLine) {
    return { ...draft, lines: saveLine(draft.lines, incrementQuantity(existingLine)) };
  }
  if (!canAddLine(draft.lines)) return null;
  const pricesIncludeVat = getItemPriceMode(draft, item);
  const line = createItemLine(lineId, item, { pricesIncludeVat, vatRegistered });
  return { ...draft, pricesIncludeVat, lines: [...draft.lines, line] };
}

function incrementQuantity(line: DraftLine): DraftLine {
  const quantity = Decimal.min(new Decimal(line.quantity).plus(1), MAX_QUANTITY).toFixed();
  const discountFils =
    line.discountPercent === null
      ? line.discountFils
      : calculatePercentDiscount({ ...line, quantity }, line.discountPercent);
  return { ...line, quantity, discountFils };
}

/** Replaces the line with the same id, or appends `line`. */
export function saveLine(lines: Lines, line: DraftLine): Lines {
  if (!lines.some(({ id }) => id === line.id)) return [...lines, line];
  return lines.map((other) => (other.id === line.id ? line : other));
}

export function removeLine(lines: Lines, lineId: string): Lines {
  return lines.filter(({ id }) => id !== lineId);
}

export function insertLine(lines: Lines, line: DraftLine, index: number): Lines {
  return [...lines.slice(0, index), line, ...lines.slice(index)];
}

export function moveLine(lines: Lines, line: DraftLine, offset: -1 | 1): Lines {
  const index = Math.max(lines.indexOf(line) + offset, 0);
  return insertLine(removeLine(lines, line.id), line, index);
}
