import {installValue} from '../device/storage';
import {launchingTaps, reportTaps, type TrayEntry} from './tray';

const heard = new Set<string>();
let waiting: TrayEntry | null = null;
let opener: ((entry: TrayEntry) => void) | null = null;

const keyOf = ({id, seq}: TrayEntry) => `${id} ${seq}`;

const openWaiting = () => {
  if (opener && waiting) {
    opener(waiting);
    waiting = null;
  }
};

const hear = (entry: TrayEntry) => {
  const tap = keyOf(entry);
  if (!heard.has(tap)) {
    heard.add(tap);
    waiting = entry;
    openWaiting();
  }
};

// Android keeps the tap in the task's intent, and reports it again when it restores a killed app.
const lastLaunchingTap = installValue<string>('lastLaunchingTap');

const hearLaunchingTap = async () => {
  const [entry] = await launchingTaps();
  if (entry && keyOf(entry) !== (await lastLaunchingTap.read())) {
    hear(entry);
    await lastLaunchingTap.write(keyOf(entry));
  }
};

export const listenForTaps = () => reportTaps(hear);

/** Hands each tap over once. One that came before any screen existed waits for this call. */
export const onTap = (open: (entry: TrayEntry) => void) => {
  opener = open;
  openWaiting();
  hearLaunchingTap();
  return () => {
    opener = null;
  };
};
