import { SECOND } from '@groupware/core/time';
import { create } from 'zustand';

/** A point on the screen. */
export interface Spot {
  x: number;
  y: number;
}

/** Longer than the gap in a double tap, and shorter than it takes to read something new. */
const GUARD_MS = 500;

/** How far a second tap may stray. It stops short of the middle of a neighbouring control. */
export const GUARD_REACH = 20;

/** By then the finger is no longer waiting over the spot. */
const WATCH_MS = 15 * SECOND;

/** The spot where a tap would be the repeat of the one before, and so must reach nothing. */
export const useGuardedSpot = create<Spot | null>(() => null);

let guardTimer: ReturnType<typeof setTimeout> | undefined;
let lastTap: { controlId: string; spot: Spot; at: number } | undefined;

export const liftGuard = () => useGuardedSpot.setState(null, true);

export function guard(spot: Spot) {
  clearTimeout(guardTimer);
  guardTimer = setTimeout(liftGuard, GUARD_MS);
  useGuardedSpot.setState(spot, true);
}

/** Says whether a tap counts. A repeat does not, and keeps the guard up against the next. */
export function admitTap(controlId: string, spot: Spot, repeatable: boolean) {
  const guarded = useGuardedSpot.getState();
  if (guarded && distance(guarded, spot) <= GUARD_REACH) {
    guard(guarded);
    return false;
  }
  lastTap = { controlId, spot, at: Date.now() };
  if (!repeatable) guard(spot);
  return true;
}

/** For when something else has come under the finger, such as a sheet or another screen. */
export function guardLastTap() {
  if (lastTap && Date.now() - lastTap.at < WATCH_MS) guard(lastTap.spot);
  lastTap = undefined;
}

export function controlLeft(controlId: string) {
  if (lastTap?.controlId === controlId) guardLastTap();
}

const distance = (a: Spot, b: Spot) => Math.max(Math.abs(a.x - b.x), Math.abs(a.y - b.y));
