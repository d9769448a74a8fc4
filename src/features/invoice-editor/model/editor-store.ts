import type { Draft, DraftLine } from './draft';
import { getLineFormValues, type LineFormValues } from './line-form';

/** The line in the open line sheet. It joins the draft only when the user saves it. */
export interface LineEdit {
  lineId: string;
  values: LineFormValues;
}

/** What survives the app being killed. */
export interface UnsavedWork {
  draft: Draft;
  lineEdit: LineEdit | null;
}

export interface EditorState extends UnsavedWork {
  isModified: boolean;
  isRestored: boolean;
  /** `submitting`: an issue awaits its outcome. `closed`: the work was saved or discarded. */
  phase: 'editing' | 'submitting' | 'closed';
}

/**
 * The editor's state lives outside React, so that each component subscribes to the value that it
 * shows and a change renders only those components.
 */
export class EditorStore {
  private readonly listeners = new Set<() => void>();
  private state: EditorState;

  constructor(
    private readonly initialDraft: Draft,
    restoredWork: UnsavedWork | null,
  ) {
    const isRestored = restoredWork !== null;
    const work = restoredWork ?? { draft: initialDraft, lineEdit: null };
    this.state = { ...work, isModified: isRestored, isRestored, phase: 'editing' };
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  getState(): EditorState {
    return this.state;
  }

  getDraft(): Draft {
    return this.state.draft;
  }

  updateState(changes: Partial<EditorState>): void {
    this.state = { ...this.state, ...changes };
    this.listeners.forEach((listener) => listener());
  }

  updateDraft(changes: Partial<Draft>): void {
    this.updateState({ draft: { ...this.state.draft, ...changes }, isModified: true });
  }

  /** Opens the line sheet on `line`, or on a blank form when `line` is null. */
  editLine(lineId: string, line: DraftLine | null): void {
    const values = getLineFormValues(line, this.state.draft.pricesIncludeVat);
    this.updateState({ lineEdit: { lineId, values } });
  }

  discardRestoredWork(): void {
    const draft = this.initialDraft;
    this.updateState({ draft, lineEdit: null, isModified: false, isRestored: false });
  }
}
