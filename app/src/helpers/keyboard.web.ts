import type * as native from './keyboard';

/** Browsers do not say, but a mouse or a trackpad comes with one. */
export const hasHardwareKeyboard = () => matchMedia('(any-pointer: fine)').matches;

/** Safari has already ended the composition by then, and marks the key only by this code. */
const INPUT_METHOD_KEY = 229;

const isComposing = (key: KeyboardEvent) => key.isComposing || key.keyCode === INPUT_METHOD_KEY;

export const sendOnEnter: typeof native.sendOnEnter = (send) => (event) => {
  const key = event.nativeEvent as KeyboardEvent;
  if (key.key !== 'Enter' || key.shiftKey || isComposing(key) || !hasHardwareKeyboard()) return;
  event.preventDefault();
  send();
};

export const leaveEscapeToInputMethod: typeof native.leaveEscapeToInputMethod = () => {
  const listening = new AbortController();
  const options = { capture: true, signal: listening.signal };
  let wasComposing = false;
  addEventListener('keydown', (key) => (wasComposing = isComposing(key)), options);
  // A modal closes when Escape comes up, by which time the composition is over.
  addEventListener(
    'keyup',
    (key) => wasComposing && key.key === 'Escape' && key.stopPropagation(),
    options,
  );
  return () => listening.abort();
};

/** A real input knows Space by itself. */
const CHOICES = ':is([role="checkbox"], [role="radio"], [role="switch"], [role="tab"]):not(input)';

export const pressWithSpace: typeof native.pressWithSpace = () => {
  function press(key: KeyboardEvent) {
    const { target } = key;
    if (key.key !== ' ' || !(target instanceof HTMLElement) || !target.matches(CHOICES)) return;
    key.preventDefault();
    if (!key.repeat) target.click();
  }
  addEventListener('keydown', press);
  return () => removeEventListener('keydown', press);
};

export const rememberFocus: typeof native.rememberFocus = () => {
  const holder = document.activeElement;
  return () => {
    if (holder instanceof HTMLElement && document.activeElement === document.body)
      holder.focus({ preventScroll: true });
  };
};
