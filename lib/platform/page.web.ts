export function describePage(title: string, language: string): void {
  document.title = `${title} · Liniya`;
  document.documentElement.lang = language;
}
