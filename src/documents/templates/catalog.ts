import type { Label } from '../labels';
import { boutiqueTemplate } from './boutique';
import { classicTemplate } from './classic';
import { minimalTemplate } from './minimal';
import { modernTemplate } from './modern';
import { studioTemplate } from './studio';
import type { Template } from './template';
import { tradeTemplate } from './trade';

export interface TemplateSummary {
  id: number;
  name: Label;
}

const CATALOG = [
  { id: 1, name: { en: 'Classic', ar: 'كلاسيكي' }, template: classicTemplate },
  { id: 2, name: { en: 'Modern', ar: 'عصري' }, template: modernTemplate },
  { id: 3, name: { en: 'Minimal', ar: 'بسيط' }, template: minimalTemplate },
  { id: 4, name: { en: 'Boutique', ar: 'بوتيك' }, template: boutiqueTemplate },
  { id: 5, name: { en: 'Trade', ar: 'تجاري' }, template: tradeTemplate },
  { id: 6, name: { en: 'Studio', ar: 'استوديو' }, template: studioTemplate },
];

export const TEMPLATES: readonly TemplateSummary[] = CATALOG.map(({ id, name }) => ({ id, name }));

export function getTemplate(templateId: number): Template {
  const entry = CATALOG.find(({ id }) => id === templateId);
  if (!entry)
    throw new RangeError(`templateId=${templateId} is not between 1 and ${CATALOG.length}`);
  return entry.template;
}
