import { groupBy } from '@/domain/collections';

export type NamedId = readonly [id: string, name: string];

/** Appends 1, 2, … to each name that occurs more than once. It skips a number that would repeat another entry's name. */
export function numberRepeatedNames(entries: readonly NamedId[]): NamedId[] {
  const groups = groupBy(entries, ([, name]) => name);
  return [...groups.values()].flatMap((group) => {
    if (group.length === 1) return group;
    let number = 0;
    return group.map(([id, name]): NamedId => {
      do number += 1;
      while (groups.has(`${name} ${number}`));
      return [id, `${name} ${number}`];
    });
  });
}
