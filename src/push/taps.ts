import {launchingTaps, reportTaps, type TrayEntry} from './tray';

const heard = new Set<string>();
let waiting: TrayEntry | null = null;
let opener: ((entry: TrayEntry) => void) | null = null;

const openWaiting = () => {
  if (opener && waiting) {
    opener(waiting);
    waiting = null;
  }
};

const hear = (entry: TrayEntry) => {
  const tap = `${entry.id} ${entry.seq}`;
  if (!heard.has(tap)) {
    heard.add(tap);
    waiting = entry;
    openWaiting();
  }
};

export const listenForTaps = () => reportTaps(hear);

/** Hands each tap over once. One that came before any screen existed waits for this call. */
export const onTap = (open: (entry: TrayEntry) => void) => {
  opener = open;
  openWaiting();
  launchingTaps().then(entries => entries.forEach(hear));
  return () => {
    opener = null;
  };
};
