/** The one result of a batch of one. */
export function only<Item>([item]: Item[]): Item {
  if (item === undefined) throw new Error('A batch of one gave no result');
  return item;
}
