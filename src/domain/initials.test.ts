import { getInitials } from './initials';

it.each([
  ['Palm Grove Trading LLC', 'PG'],
  ['  oasis  ', 'O'],
  ['Salt & Sand', 'SS'],
  ['"Élan" (studio)', 'ÉS'],
  ['7 Dunes', '7D'],
  ['🌸 Rose Salon', 'RS'],
  ['مؤسسة النور للتجارة', 'م'],
  ['النور', 'ن'],
  ['Noor النور', 'N'],
  ['🌸', '#'],
  ['', '#'],
])('abbreviates %j to %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
