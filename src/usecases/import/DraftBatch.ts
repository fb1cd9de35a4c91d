import { createStore } from 'zustand/vanilla';
import {
  findBatchDuplicates,
  type DuplicateKind,
} from '../../domain/import/batchDuplicates';
import { listNameKeys } from '../../domain/people/duplicates';
import type { Draft, DraftFields, ImportSource } from './drafts';

export interface BatchState {
  sources: readonly ImportSource[];
  /** Indexed by `id - 1`. An edit replaces only the edited draft. */
  drafts: readonly Draft[];
  keptDrafts: readonly Draft[];
  duplicates: ReadonlyMap<number, DuplicateKind>;
}

export function selectDraft(state: BatchState, id: number): Draft {
  const draft = state.drafts[id - 1];
  if (!draft) {
    throw new Error(`No draft has id ${id}.`);
  }
  return draft;
}

/** The unsaved people of one import. Rows subscribe to `store` one by one. */
export class DraftBatch {
  readonly store = createStore<BatchState>(() => ({
    sources: [],
    drafts: [],
    keptDrafts: [],
    duplicates: new Map(),
  }));

  constructor(private readonly isNameSaved: (name: string) => boolean) {}

  getState(): BatchState {
    return this.store.getState();
  }

  addSource(
    content: Omit<ImportSource, 'number'>,
    rows: readonly DraftFields[] = [],
  ): void {
    const { sources } = this.getState();
    const number = sources.length + 1;
    this.store.setState({ sources: [...sources, { ...content, number }] });
    this.addDrafts(rows.map(row => ({ ...row, sourceNumber: number })));
  }

  /** Call it only while there is no draft, since drafts refer to their source. */
  clearSources(): void {
    this.store.setState({ sources: [] });
  }

  /** Returns the ID of the new draft. */
  addDraft(fields: Partial<DraftFields> = {}): number {
    this.addDrafts([{ name: '', note: '', ...fields }]);
    return this.getState().drafts.length;
  }

  editDraft(id: number, fields: Partial<DraftFields>): void {
    const nameMatch =
      fields.name === undefined ? undefined : this.matchName(fields.name);
    this.updateDrafts([id], { ...fields, ...nameMatch });
  }

  setKept(ids: readonly number[], isKept: boolean): void {
    this.updateDrafts(ids, { isKept });
  }

  swapPhotos(first: Draft, second: Draft): void {
    this.editDraft(first.id, { photo: second.photo });
    this.editDraft(second.id, { photo: first.photo });
  }

  showIssues(ids: readonly number[]): void {
    this.updateDrafts(ids, { areIssuesShown: true });
  }

  private matchName(name: string) {
    return {
      nameKeys: listNameKeys(name),
      hasSavedNamesake: this.isNameSaved(name),
    };
  }

  private addDrafts(rows: readonly DraftFields[]): void {
    const { drafts } = this.getState();
    const addedDrafts = rows.map((row, index) => ({
      ...row,
      ...this.matchName(row.name),
      id: drafts.length + index + 1,
      isKept: true,
      areIssuesShown: false,
    }));
    this.setDrafts([...drafts, ...addedDrafts]);
  }

  private updateDrafts(ids: readonly number[], changes: Partial<Draft>): void {
    const state = this.getState();
    const drafts = [...state.drafts];
    ids.forEach(id => {
      drafts[id - 1] = { ...selectDraft(state, id), ...changes };
    });
    this.setDrafts(drafts);
  }

  private setDrafts(drafts: readonly Draft[]): void {
    const keptDrafts = drafts.filter(draft => draft.isKept);
    const duplicates = findBatchDuplicates(keptDrafts);
    this.store.setState({ drafts, keptDrafts, duplicates });
  }
}
