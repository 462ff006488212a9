import { useEffect } from 'react';
import { usualRepeats } from '../../components/repeats/RepeatField';
import type { ServerForm } from '../../hooks/useServerForm';
import { endAfterSwitch, followingEnd, isWholeStart } from './eventForm';
import type { EventForm } from './eventForm';

/** "Every week on Tue" becomes "on Wed" with its day. A custom repeat stays as it was set. */
function followingRepeat({ start, repeat }: EventForm, was: EventForm) {
  if (start === was.start || !isWholeStart(was)) return undefined;
  const place = usualRepeats(was.start, 'event').findIndex(({ rule }) => rule === repeat?.rule);
  return usualRepeats(start, 'event')[place];
}

/** Keeps an event's end and repeat in step with its start, and with the All day switch. */
export function useLinkedTimes({ getValues, setValue, subscribe }: ServerForm<EventForm>) {
  useEffect(() => {
    let was = { ...getValues() };
    const set: typeof setValue = (name, value) => setValue(name, value, { shouldValidate: true });
    return subscribe({
      formState: { values: true },
      callback({ values, name }) {
        if (!isWholeStart(values)) return;
        const before = was;
        was = { ...values };
        if (name === 'allDay' && values.allDay !== before.allDay)
          set('end', endAfterSwitch(values));
        // With no name, the whole form was replaced, as by a draft.
        if (name !== 'start' && name !== 'startTime') return;
        const [moved, repeat] = [followingEnd(values, before), followingRepeat(values, before)];
        if (repeat) set('repeat', repeat);
        if (!moved) return;
        set('end', moved.end);
        set('endTime', moved.endTime);
      },
    });
  }, [getValues, setValue, subscribe]);
}
