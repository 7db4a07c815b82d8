import { readFile } from 'node:fs/promises';

/** Reads a field of /proc/PID/FILE. Resolves to 0 once the process has exited, and outside Linux. */
export async function readProcessMemoryMiB(processId, fileName, fieldName) {
  const text = await readFile(`/proc/${processId}/${fileName}`, 'utf8').catch(() => '');
  const [, kibibytes = 0] = new RegExp(`^${fieldName}:\\s+(\\d+) kB`, 'm').exec(text) ?? [];
  return Number(kibibytes) / 1024;
}
