import type { Block } from '../layout/box';
import type { DocumentModel } from '../models/document-model';
import type { Logo } from '../sections/logo';
import type { Theme } from '../sections/theme';

/** Distances from the edges of the page, in CSS px. */
export interface PageGeometry {
  /** Horizontal margin of the content. 0 lets the content reach the edges. */
  contentMargin: number;
  firstPageTop: number;
  laterPageTop: number;
  footer: { left: number; right: number; bottom: number };
}

export interface Template {
  theme: Theme;
  geometry: PageGeometry;
  /** The CSS of each rectangle drawn behind the content of every page. */
  decorations: string[];
  createContent(model: DocumentModel, logo: Logo): Block;
}
