const ROW_STEPS: Record<string, number> = {J: 1, K: -1};

const moveAmongRows = (step: number) => {
  const links = [
    ...document.querySelectorAll<HTMLElement>('[data-covers-row]'),
  ];
  const focused = links.findIndex(link => link === document.activeElement);
  links[Math.max(0, focused + step)]?.focus();
};

const controlFor = (key: string) =>
  (
    document.querySelector('dialog[open]') ?? document
  ).querySelector<HTMLElement>(`[aria-keyshortcuts="${CSS.escape(key)}"]`);

const isMeantAsShortcut = ({target, ctrlKey, metaKey, altKey}: KeyboardEvent) =>
  !(ctrlKey || metaKey || altKey) &&
  !(target instanceof Element && target.matches(':read-write'));

/** J and K walk a table's rows. Any other key presses the control that names it in `aria-keyshortcuts`. */
export const runShortcut = (event: KeyboardEvent) => {
  if (!isMeantAsShortcut(event)) {
    return;
  }
  const key = event.key.toUpperCase();
  const step = ROW_STEPS[key];
  const control = controlFor(key);
  if (step) {
    moveAmongRows(step);
  } else if (control && !event.repeat) {
    // Otherwise the letter lands in the field that it opens.
    event.preventDefault();
    control.focus();
    control.click();
  }
};
