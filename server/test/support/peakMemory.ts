import { readFileSync } from 'node:fs';

const SAMPLE_MS = 20;

/** Empty for a process that has just ended. Linux only. */
function procFile(pid, name) {
  try {
    return readFileSync(`/proc/${pid}/${name}`, 'utf8');
  } catch {
    return '';
  }
}

function residentMb(pid) {
  const own = Number(/VmRSS:\s+(\d+)/.exec(procFile(pid, 'status'))?.[1] ?? 0) / 1024;
  const children = procFile(pid, `task/${pid}/children`).split(' ').filter(Boolean);
  return children.reduce((total, child) => total + residentMb(child), own);
}

/** Samples a process and its children until it ends. Gives a function for their peak, in MB. */
export function watchPeakMemory(child) {
  let peak = 0;
  const sample = () => (peak = Math.max(peak, residentMb(child.pid)));
  const timer = setInterval(sample, SAMPLE_MS).unref();
  child.once('exit', () => clearInterval(timer));
  return sample;
}
