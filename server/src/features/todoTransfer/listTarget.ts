import type { PersonRef } from '@groupware/core/people';
import { LIST_LIMITS } from '@groupware/core/todos';
import { quoted } from '../../platform/sheets/cells';
import { personFinder } from '../../platform/sheets/names';
import type { Acting, Scope, Work } from '../../platform/work';
import { addToList, findListToAddTo, listIsFull, membersOf, sectionKey } from '../todos';
import type { ListAddition, ReadyChange, StoredList } from '../todos';
import type { ValidRow } from './readFile';

/** A shared list that a file is imported into. It gathers the to-dos, to add them in one write. */
export class ListTarget {
  private readonly additions: ListAddition[] = [];
  private readonly sections: Map<string, string>;
  private open: number;

  private constructor(
    readonly list: StoredList,
    private readonly findMember: (cell: string) => PersonRef[],
  ) {
    this.sections = new Map(list.sections.map(({ name }) => [sectionKey(name), name]));
    this.open = list.open;
  }

  static async open(scope: Acting<Scope>, listId: string) {
    const list = await findListToAddTo(scope, listId);
    return new ListTarget(list, personFinder(await membersOf(scope, listId)));
  }

  /** Adds to the row's `leftOut` whatever of its section and assignee has no place. */
  place(read: ValidRow, { after, entries }: ReadyChange) {
    if (after.status === 'open' && ++this.open > LIST_LIMITS.openTodos) throw listIsFull();
    const [section, assignee] = [this.sectionOf(read), this.assigneeOf(read)];
    this.additions.push({
      change: { after, entries },
      sectionName: section,
      assigneeId: assignee?.id,
    });
    return { section, assignee };
  }

  async add(work: Acting<Work>, exceptIds: string[]) {
    const except = new Set(exceptIds);
    const additions = this.additions.filter(({ change }) => !except.has(change.after.id));
    if (additions.length > 0) await addToList(work, this.list.id, additions);
  }

  private sectionOf({ row, section, leftOut }: ValidRow) {
    if (!section) return undefined;
    const key = sectionKey(section);
    const fits = section.length <= LIST_LIMITS.name && this.sections.size < LIST_LIMITS.sections;
    if (fits && !this.sections.has(key)) this.sections.set(key, section);
    if (!this.sections.has(key)) {
      const limits = `${LIST_LIMITS.sections} sections of up to ${LIST_LIMITS.name} characters`;
      const reason = `Section ${quoted(section)} is left out, since a list has at most ${limits}.`;
      leftOut.push({ row, field: 'Section', reason });
    }
    return this.sections.get(key);
  }

  private assigneeOf({ row, assignee: [first, ...others] = [], leftOut }: ValidRow) {
    if (!first) return undefined;
    const [member, another] =
      [first, ...others].map(this.findMember).find(({ length }) => length > 0) ?? [];
    if (member && !another) return { id: member.id, name: member.name };
    const fault = member ? 'fits several members' : 'is not a member of this list';
    leftOut.push({
      row,
      field: 'Assignee',
      reason: `${quoted(first)} ${fault}, so it is unassigned.`,
    });
  }
}
