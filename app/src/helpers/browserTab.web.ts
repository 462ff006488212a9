let shown = { title: document.title, count: 0 };

const text = () => (shown.count > 0 ? `(${shown.count}) ${shown.title}` : shown.title);

export function showCountInTab(count: number) {
  shown = { ...shown, count };
  document.title = text();
}

export function tabTitle(title: string) {
  shown = { ...shown, title };
  return text();
}
