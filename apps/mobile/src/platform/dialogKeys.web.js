import { useCallback } from 'react';

const TAB_STOPS = 'input, textarea, [tabindex="0"]';

function keepTabInside(event) {
  const panel = event.currentTarget;
  const stops = [...panel.querySelectorAll(TAB_STOPS)];
  const [edges, next] = event.shiftKey
    ? [[panel, stops[0]], stops.at(-1)]
    : [[stops.at(-1)], stops[0]];

  if (edges.includes(document.activeElement)) {
    event.preventDefault();
    next?.focus();
  }
}

/** Props that give a dialog's panel the keyboard: it takes focus, keeps it, and closes on Escape. */
export function useDialogKeys(onEscape) {
  const ref = useCallback((panel) => {
    if (panel && !panel.contains(document.activeElement)) panel.focus();
  }, []);

  return {
    ref,
    tabIndex: -1,
    onKeyDown: (event) => event.key === 'Tab' && keepTabInside(event),
    // A text field swallows `keydown`, but not `keyup`.
    onKeyUp: (event) => event.key === 'Escape' && onEscape?.(),
  };
}
