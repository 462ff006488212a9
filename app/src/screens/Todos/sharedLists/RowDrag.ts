import type { Todo } from '@groupware/core/todos';
import type { FlashListRef } from '@shopify/flash-list';
import { selectionAsync } from 'expo-haptics';
import { createRef } from 'react';
import { Animated } from 'react-native';
import { createStore } from 'zustand';
import { isElsewhere, lastGapIn } from './rows';
import type { ListRow } from './rows';

/** Within this distance of its top or its foot, the list scrolls: the nearer, the faster. */
const EDGE = 56;
const MAX_SCROLL_PER_FRAME = 18;

interface Lifted {
  todo: Todo;
  height: number;
}

/**
 * Drags a card through a list that recycles its rows. The rows stay put: a copy of the card follows
 * the finger and a line marks the gap, so a drag renders no row and costs the same in any list.
 */
export class RowDrag {
  readonly store = createStore<{ lifted: Lifted | null }>(() => ({ lifted: null }));
  readonly listRef = createRef<FlashListRef<ListRow>>();
  /** From the top of the list's window. */
  readonly cardTop = new Animated.Value(0);
  readonly lineTop = new Animated.Value(0);

  private rows: ListRow[] = [];
  private onMove?: (index: number, gap: number) => void;
  private touchedAt = 0;
  private startTop = 0;
  private travel = 0;
  private gap = 0;
  private frame = 0;
  private hasJustDropped = false;

  /** Rows come and go during a drag too, as pages load and colleagues work. */
  show(rows: ListRow[], onMove: (index: number, gap: number) => void) {
    this.rows = rows;
    this.onMove = onMove;
  }

  /** A browser ends a drag with a click on the handle, which is no wish to open its menu. */
  get isBusy() {
    return this.hasJustDropped || this.store.getState().lifted !== null;
  }

  /** Gives the move of one row up or down, if there is anywhere to go. */
  stepOf(id: string, way: 'up' | 'down') {
    const gapFrom = (index: number) => (way === 'up' ? index - 1 : index + 2);
    const canStep = isElsewhere(this.rows, this.indexOf(id), gapFrom(this.indexOf(id)));
    return canStep ? () => this.move(id, gapFrom(this.indexOf(id))) : undefined;
  }

  /** A finger's place is measured on the screen, since its row moves as the list scrolls. */
  touch(screenY: number) {
    if (!this.isBusy) this.touchedAt = screenY;
  }

  lift(todo: Todo) {
    const index = this.indexOf(todo.id);
    const layout = this.list?.getLayout(index);
    if (!layout || this.isBusy) return;
    [this.startTop, this.travel, this.gap] = [layout.y - this.scrolled(), 0, index];
    this.store.setState({ lifted: { todo, height: layout.height } });
    void selectionAsync();
    this.everyFrame();
  }

  follow(screenY: number) {
    this.travel = screenY - this.touchedAt;
    this.aim();
  }

  /** A drag that the system has interrupted moves nothing. */
  end(isDropped: boolean) {
    const { lifted } = this.store.getState();
    if (!lifted) return;
    cancelAnimationFrame(this.frame);
    this.store.setState({ lifted: null });
    this.hasJustDropped = true;
    setTimeout(() => (this.hasJustDropped = false));
    if (isDropped) this.move(lifted.todo.id, this.gap);
  }

  private get list() {
    return this.listRef.current;
  }

  private move(id: string, gap: number) {
    const index = this.indexOf(id);
    if (index >= 0 && isElsewhere(this.rows, index, gap)) this.onMove?.(index, gap);
  }

  private indexOf(id: string) {
    return this.rows.findIndex((row) => row.id === id);
  }

  /** How far the top of the window is below the top of the first row. */
  private scrolled() {
    return this.list ? this.list.getAbsoluteLastScrollOffset() - this.list.getFirstItemOffset() : 0;
  }

  private readonly everyFrame = () => {
    this.scrollAtEdges();
    this.aim();
    this.frame = requestAnimationFrame(this.everyFrame);
  };

  private scrollAtEdges() {
    const { list, travel } = this;
    const { lifted } = this.store.getState();
    if (!list || !lifted || travel === 0) return;
    const top = this.startTop + travel;
    const room = travel < 0 ? top : list.getWindowSize().height - top - lifted.height;
    if (room >= EDGE) return;
    const step = Math.sign(travel) * Math.min(1, 1 - room / EDGE) * MAX_SCROLL_PER_FRAME;
    const offset = Math.max(0, list.getAbsoluteLastScrollOffset() + step);
    list.scrollToOffset({ offset, animated: false, skipFirstItemOffset: true });
  }

  /** Finds the gap nearest to the middle of the card, starting from the last one. */
  private aim() {
    const { lifted } = this.store.getState();
    if (!lifted) return;
    const top = this.startTop + this.travel;
    const middle = top + lifted.height / 2 + this.scrolled();
    const last = lastGapIn(this.rows);
    const middleOf = (row: number) => (this.topOf(row) + this.topOf(row + 1)) / 2;
    let gap = Math.min(this.gap, last);
    while (gap > 0 && middleOf(gap - 1) > middle) gap--;
    while (gap < last && middleOf(gap) < middle) gap++;
    this.gap = gap;
    this.cardTop.setValue(top);
    this.lineTop.setValue(this.topOf(gap) - this.scrolled());
  }

  private topOf(gap: number) {
    const above = gap > 0 ? this.list?.getLayout(gap - 1) : undefined;
    return above ? above.y + above.height : 0;
  }
}
