/** Minutes from the start of a day. The end is excluded. */
export interface Stretch {
  from: number;
  to: number;
}

export type InLane<Item> = Item & { lane: number; lanes: number };

/**
 * Puts stretches that overlap side by side. Each gets its `lane`, out of the `lanes` that its group
 * needs. One shorter than `shortest` takes up that much room all the same.
 */
export function inLanes<Item extends Stretch>(items: Item[], shortest: number): InLane<Item>[] {
  const groups: { members: (Item & { lane: number })[]; laneEnds: number[] }[] = [];
  for (const item of [...items].sort((a, b) => a.from - b.from || b.to - a.to)) {
    let group = groups.at(-1);
    if (!group?.laneEnds.some((end) => end > item.from)) {
      groups.push((group = { members: [], laneEnds: [] }));
    }
    const free = group.laneEnds.findIndex((end) => end <= item.from);
    const lane = free === -1 ? group.laneEnds.length : free;
    group.laneEnds[lane] = Math.max(item.to, item.from + shortest);
    group.members.push({ ...item, lane });
  }
  return groups.flatMap(({ members, laneEnds }) =>
    members.map((member) => ({ ...member, lanes: laneEnds.length })),
  );
}
