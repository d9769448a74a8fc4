import { Buffer } from 'node:buffer';

import { decodeBase64Text } from './base64';

it.each(['', '{"note":"5% + 10%25 %u0627"}', 'Café درهمي', '🧾\n'])('decodes %j', (text) => {
  expect(decodeBase64Text(Buffer.from(text).toString('base64'))).toBe(text);
});
