import { formatCount } from '@domain/money';

export function counted(count: number, noun: string): string {
  return `${formatCount(count, 'en')} ${noun}${count === 1 ? '' : 's'}`;
}

/** On standard error, so that results can be piped. A terminal shows only the latest. */
export function showProgress(text: string): void {
  clearProgress();
  process.stderr.write(process.stderr.isTTY ? text : `${text}\n`);
}

export function clearProgress(): void {
  if (!process.stderr.isTTY) return;
  process.stderr.cursorTo(0);
  process.stderr.clearLine(0);
}

export function report(text: string): void {
  clearProgress();
  console.log(text);
}
