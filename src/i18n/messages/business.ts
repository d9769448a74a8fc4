import { defineMessages } from '../define-messages';

export const business = defineMessages({ tradeName: 'Trade name' }, { tradeName: 'الاسم التجاري' });
