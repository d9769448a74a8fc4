import { TEMPLATES } from '@/documents';
import { useTranslation } from '@/i18n';

/** Returns a function that gives a template's name in the app's language. */
export function useTemplateName(): (templateId: number) => string {
  const { language } = useTranslation();
  return (templateId) => TEMPLATES.find(({ id }) => id === templateId)?.name[language] ?? '';
}
