import { sortByRecentUse } from './recent-records';

it('lists the most recently invoiced records first, then the unused ones by name', () => {
  const items = ['Wax', 'Colour', 'Haircut', 'Nails'].map((name) => ({ id: name, name }));
  const invoices = [
    { createdAt: '2027-01-09', itemIds: ['Nails'] },
    { createdAt: '2027-01-02', itemIds: ['Haircut', 'Nails'] },
  ];

  const sortedItems = sortByRecentUse(items, invoices, ({ itemIds }) => itemIds);

  expect(sortedItems.map(({ name }) => name)).toEqual(['Nails', 'Haircut', 'Colour', 'Wax']);
});
