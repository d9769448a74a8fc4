import { toWhatsAppDigits } from './phone';

it.each([
  '050 123 4567',
  '50-123-4567',
  '(050) 123.4567',
  '00971501234567',
  '+971501234567',
  '971501234567',
  '+971 050 123 4567',
  '+971 (0)50 123 4567',
  '٠٥٠ ١٢٣ ٤٥٦٧',
  '\u202a+971\u00a050\u2011123\u20114567\u202c',
])('converts the UAE mobile number %j', (phone) => {
  expect(toWhatsAppDigits(phone)).toBe('971501234567');
});

it('converts a UAE landline number', () => {
  expect(toWhatsAppDigits('04 000 0000')).toBe('97140000000');
});

it.each(['+44 7700 900123', '0044 (0)7700 900123', '447700900123'])(
  'keeps the country code of %j',
  (phone) => {
    expect(toWhatsAppDigits(phone)).toBe('447700900123');
  },
);

it.each(['', 'none', '050 123', '+971 50 123 456', '07700 900123', '050 123 4567 / 04 000 0000'])(
  'returns null for %j',
  (phone) => {
    expect(toWhatsAppDigits(phone)).toBeNull();
  },
);
