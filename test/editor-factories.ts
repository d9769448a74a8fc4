import type { Item } from '@/api/schema';
import { createDraft, type Draft, type DraftLine } from '@/features/invoice-editor/model/draft';

import { buildBusiness } from './sync/factories';

/** 2 × AED 100, so AED 210.00 with VAT. */
export function buildLine(overrides: Partial<DraftLine> = {}): DraftLine {
  return {
    id: 'line-1',
    itemId: null,
    description: 'Consultation',
    quantity: '2',
    unitPriceFils: 10000,
    discountFils: 0,
    discountPercent: null,
    vatCategory: 'standard',
    ...overrides,
  };
}

export function buildLines(lineCount: number): DraftLine[] {
  return Array.from({ length: lineCount }, (_, index) =>
    buildLine({ id: `line-${index + 1}`, description: `Line ${index + 1}` }),
  );
}

export function buildEditorDraft(overrides: Partial<Draft> = {}): Draft {
  return { ...createDraft('invoice-1', buildBusiness()), lines: [buildLine()], ...overrides };
}

export function buildItem(overrides: Partial<Item> = {}): Item {
  return {
    id: 'item-1',
    changeSeq: 1,
    name: 'Haircut',
    description: null,
    unitPriceFils: 10500,
    vatCategory: 'standard',
    pricesIncludeVat: true,
    ...overrides,
  };
}
