export type { ExampleProfile } from './example-invoice';
export { TemplateGallery } from './template-gallery';
export { TemplateViewer } from './template-viewer';
export { useTemplateName } from './use-template-name';
