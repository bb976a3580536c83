export type Progress = { show(fraction: number, label?: string): void; clear(): void };

const BAR_CELLS = 24;

const bar = (fraction: number): string => '█'.repeat(Math.floor(fraction * BAR_CELLS)).padEnd(BAR_CELLS, '░');

/** Progress on stderr: a bar that is redrawn on a terminal, and a line for each quarter in a log. */
export function startProgress(firstLabel: string): Progress {
  const { stderr } = process;
  let shown: string | number | undefined;

  function clear(): void {
    if (!stderr.isTTY) return;
    stderr.cursorTo(0);
    stderr.clearLine(0);
    shown = undefined;
  }

  function show(fraction: number, label = firstLabel): void {
    const step = stderr.isTTY ? 1 : 25;
    const percent = Math.floor((fraction * 100) / step) * step;
    const line = stderr.isTTY ? `${label} ${bar(fraction)} ${percent}%` : `${label} ${percent}%\n`;
    const state = stderr.isTTY ? line : percent;
    if (state === shown) return;
    clear();
    shown = state;
    stderr.write(line);
  }

  return { show, clear };
}
