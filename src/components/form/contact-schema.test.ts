import { translators } from '@/i18n/translator';
import { buildCustomer } from '@test/sync/factories';

import { createContactSchema, getContactFormValues, getContactSearchText } from './contact-schema';

const { t } = translators.en;
const NAME_ONLY_VALUES = getContactFormValues({ name: ' Marina Bakery ' });

describe('createContactSchema', () => {
  it('needs only a name', () => {
    expect(createContactSchema(t).parse(NAME_ONLY_VALUES)).toEqual({
      name: 'Marina Bakery',
      phone: null,
      email: null,
      address: null,
      trn: null,
    });
  });

  it('rejects a blank address when it is required', () => {
    const result = createContactSchema(t, true).safeParse(NAME_ONLY_VALUES);

    expect(result.error?.issues).toMatchObject([{ path: ['address'], message: 'Fill this in.' }]);
  });
});

describe('getContactSearchText', () => {
  it('contains the phone number without separators', () => {
    const contact = buildCustomer({ phone: '050 123 4567' });

    expect(getContactSearchText(contact)).toContain('0501234567');
  });
});
