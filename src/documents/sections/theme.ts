import type { FrameStyle, Insets } from '../layout/frame';
import type { TextStyle } from '../layout/text';

export interface Typography {
  body: TextStyle;
  /** Names of parties. */
  name: TextStyle;
  /** Captions. Case and letter spacing apply to the English half only. */
  label: TextStyle;
}

export interface TableTheme {
  header: FrameStyle;
  headerLabel: TextStyle;
  row: FrameStyle;
  /** Replaces `row` on every second row. */
  alternateRow?: FrameStyle;
  totalRow: FrameStyle;
  cellPadding: Insets;
  columnGap?: number;
  dividerColor?: string;
}

export interface TotalsTheme {
  width: number;
  gap?: number;
  panel?: FrameStyle;
  row: FrameStyle;
  grandRow: FrameStyle;
  grandText: TextStyle;
}

/** The styles that the shared sections take from a template. */
export interface Theme extends Typography {
  /** Vertical distance between sections, in CSS px. */
  sectionGap: number;
  ruleColor: string;
  table: TableTheme;
  totals: TotalsTheme;
  detailRow: FrameStyle;
  figure: { panel: FrameStyle; amount: TextStyle };
}
