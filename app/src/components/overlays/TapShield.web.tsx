import { useState } from 'react';
import { guard, GUARD_REACH, liftGuard, useGuardedSpot } from '../../stores/tapGuard';
import type { Spot } from '../../stores/tapGuard';

/** Covers the guarded spot, so that a second click also moves no focus and selects no text. */
export function TapShield() {
  const spot = useGuardedSpot();
  return spot && <Shield spot={spot} />;
}

function Shield({ spot }: { spot: Spot }) {
  const [isTouched, setTouched] = useState(false);
  return (
    <div
      data-testid="tap-shield"
      onPointerDown={() => guard(spot)}
      onMouseDown={(event) => event.preventDefault()}
      onWheel={liftGuard}
      onTouchStart={() => setTouched(true)}
      onTouchCancel={() => setTouched(false)}
      onTouchEnd={(event) => {
        if (event.cancelable) event.preventDefault();
        setTouched(false);
      }}
      style={{
        position: 'fixed',
        left: spot.x - GUARD_REACH,
        top: spot.y - GUARD_REACH,
        width: 2 * GUARD_REACH,
        height: 2 * GUARD_REACH,
        // The browser picks what to scroll once the finger moves, and must then find the list.
        pointerEvents: isTouched ? 'none' : 'auto',
      }}
    />
  );
}
