import type { Department } from '@groupware/core/people';
import { fold } from '@groupware/core/text';
import type { Acting, Work } from '../../platform/work';
import { createDepartment } from '../people';

const SEPARATOR = /\s*(?:->|[/\\>›»→])\s*/;
const MAX_DEPTH = 10;
const MAX_NAME_LENGTH = 100;

interface Node {
  /** Absent until it is created. */
  id?: string;
  name: string;
  parent?: Node;
}

const keyOf = (path: string) => fold(path).replace(/\.(?= \/ |$)/g, '');

const pathOf = ({ name, parent }: Node): string => (parent ? `${pathOf(parent)} / ${name}` : name);

/** A workspace's departments by path, with those that a sheet adds. */
export class DepartmentTree {
  private readonly byId: Map<string | null | undefined, Node>;
  private readonly byPath = new Map<string, Node>();
  private readonly storedByName = new Map<string, Node[]>();

  constructor(stored: Department[]) {
    this.byId = new Map(stored.map(({ id, name }) => [id, { id, name }]));
    for (const { id, parentId } of stored) {
      Object.assign(this.byId.get(id) ?? {}, { parent: this.byId.get(parentId) });
    }
    for (const node of this.byId.values()) {
      this.byPath.set(keyOf(pathOf(node)), node);
      const name = keyOf(node.name);
      this.storedByName.set(name, [...(this.storedByName.get(name) ?? []), node]);
    }
  }

  pathById(id: string | null | undefined) {
    const node = this.byId.get(id);
    return node && pathOf(node);
  }

  idByPath(path: string | undefined) {
    return this.byPath.get(keyOf(path ?? ''))?.id;
  }

  get newPaths() {
    return [...this.byPath.values()].filter(({ id }) => !id).map(pathOf);
  }

  /** The whole path of what a cell names, which is planned if it is new; or why there is none. */
  resolve(cell: string): { path: string } | { fault: string } {
    // A department may have a slash in its own name.
    const whole = this.byPath.get(keyOf(cell));
    if (whole) return { path: pathOf(whole) };
    const names = this.storedByName.has(keyOf(cell))
      ? [cell]
      : cell.split(SEPARATOR).filter(Boolean);
    if (names.length > MAX_DEPTH || names.some(({ length }) => length > MAX_NAME_LENGTH)) {
      return {
        fault: `has over ${MAX_DEPTH} levels, or a name of over ${MAX_NAME_LENGTH} characters`,
      };
    }
    const [first = cell, ...below] = names;
    // A path may begin below the top, where only one department has that name.
    const namesakes = this.byPath.has(keyOf(first))
      ? []
      : (this.storedByName.get(keyOf(first)) ?? []);
    if (namesakes.length > 1) return { fault: `could be ${namesakes.map(pathOf).join(' or ')}` };
    const top = namesakes[0] ?? this.child(undefined, first);
    return { path: pathOf(below.reduce((parent, name) => this.child(parent, name), top)) };
  }

  /** Parents come first, since each was planned before its children. */
  async createNew(work: Acting<Work>) {
    for (const node of this.byPath.values()) {
      node.id ??= (
        await createDepartment(work, { name: node.name, parentId: node.parent?.id ?? null })
      ).id;
    }
  }

  private child(parent: Node | undefined, name: string) {
    const key = keyOf(pathOf({ name, parent }));
    const node = this.byPath.get(key) ?? { name, parent };
    this.byPath.set(key, node);
    return node;
  }
}
