import { isConfirmationWord } from './confirmation-word';

it.each(['DELETE', 'delete ', 'حذف', 'حَذف'])('accepts "%s"', (text) => {
  expect(isConfirmationWord(text)).toBe(true);
});

it.each(['', 'DELET', 'do not delete'])('rejects "%s"', (text) => {
  expect(isConfirmationWord(text)).toBe(false);
});
