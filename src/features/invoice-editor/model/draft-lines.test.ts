import { buildEditorDraft, buildItem, buildLine, buildLines } from '@test/editor-factories';

import { addItem, moveLine } from './draft-lines';

const ITEM_FIELDS = { itemId: 'item-1', description: 'Haircut' };
const OPTIONS = { lineId: 'new-line', vatRegistered: true };

describe('addItem', () => {
  it('takes the price mode of the first item', () => {
    const draft = addItem(buildEditorDraft({ lines: [] }), buildItem(), OPTIONS);

    expect(draft).toMatchObject({ pricesIncludeVat: true, lines: [{ unitPriceFils: 10500 }] });
  });

  it('converts a later item to the price mode of the invoice', () => {
    const draft = addItem(buildEditorDraft(), buildItem(), OPTIONS);

    expect(draft).toMatchObject({ pricesIncludeVat: false, lines: [{}, { unitPriceFils: 10000 }] });
  });

  it('raises the quantity of an item that is already on the invoice', () => {
    const lines = [buildLine({ ...ITEM_FIELDS, quantity: '1.1' })];

    const draft = addItem(buildEditorDraft({ lines }), buildItem(), OPTIONS);

    expect(draft?.lines).toMatchObject([{ quantity: '2.1' }]);
  });

  it('recalculates a percent discount for the raised quantity', () => {
    const lines = [buildLine({ ...ITEM_FIELDS, discountFils: 2000, discountPercent: '10' })];

    const draft = addItem(buildEditorDraft({ lines }), buildItem(), OPTIONS);

    expect(draft?.lines).toMatchObject([{ discountFils: 3000 }]);
  });

  it('appends a line when the user renamed the line of the item', () => {
    const lines = [buildLine({ ...ITEM_FIELDS, description: 'Haircut, child' })];

    expect(addItem(buildEditorDraft({ lines }), buildItem(), OPTIONS)?.lines).toHaveLength(2);
  });

  it('accepts line 300', () => {
    const draft = addItem(buildEditorDraft({ lines: buildLines(299) }), buildItem(), OPTIONS);

    expect(draft?.lines).toHaveLength(300);
  });

  it('refuses line 301', () => {
    expect(addItem(buildEditorDraft({ lines: buildLines(300) }), buildItem(), OPTIONS)).toBeNull();
  });
});

describe('moveLine', () => {
  it.each([
    [-1, ['line-2', 'line-1', 'line-3']],
    [1, ['line-1', 'line-3', 'line-2']],
  ] as const)('moves a line by offset=%i', (offset, expectedIds) => {
    const lines = buildLines(3);

    expect(moveLine(lines, lines[1]!, offset).map(({ id }) => id)).toEqual(expectedIds);
  });
});
