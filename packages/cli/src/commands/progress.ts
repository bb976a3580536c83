export type Progress = { show(fraction: number): void; clear(): void };

/** Progress on stderr: one line that is redrawn on a terminal, and a line for each quarter in a log. */
export function startProgress(label: string): Progress {
  const { stderr } = process;
  const step = stderr.isTTY ? 1 : 25;
  let shown: number | undefined;

  function clear(): void {
    if (!stderr.isTTY) return;
    stderr.cursorTo(0);
    stderr.clearLine(0);
  }

  function show(fraction: number): void {
    const percent = Math.floor((fraction * 100) / step) * step;
    if (percent === shown) return;
    shown = percent;
    clear();
    stderr.write(`${label} ${percent}%${stderr.isTTY ? '' : '\n'}`);
  }

  return { show, clear };
}
