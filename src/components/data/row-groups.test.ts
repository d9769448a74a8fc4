import { flattenGroups, groupByMonth } from './row-groups';

it('groups rows by month, with a title and a total', () => {
  const rows = [
    { date: '2027-01-09', fils: 100 },
    { date: '2027-01-02', fils: 250 },
    { date: '2026-12-31', fils: 40 },
  ];

  const groups = groupByMonth(rows, {
    getDate: (row) => row.date,
    getAmountFils: (row) => row.fils,
    formatMonth: (monthKey) => `Month ${monthKey}`,
  });

  expect(groups).toEqual([
    { title: 'Month 2027-01', totalFils: 350, rows: [rows[0], rows[1]] },
    { title: 'Month 2026-12', totalFils: 40, rows: [rows[2]] },
  ]);
});

it('marks the first and last row of a group', () => {
  expect(flattenGroups([{ rows: ['a', 'b'] }])).toEqual([
    { type: 'row', row: 'a', isFirst: true, isLast: false },
    { type: 'row', row: 'b', isFirst: false, isLast: true },
  ]);
});

it('omits the title of an empty group', () => {
  expect(flattenGroups([{ title: 'January', rows: [] }])).toEqual([]);
});
