type Comparator<Item> = (left: Item, right: Item) => number;

export function compareValues<Value extends string | number | bigint>(
  left: Value,
  right: Value,
) {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
}

/** The first index of `items` whose item does not sort before `target`. */
export function findLowerBound<Key>(
  items: readonly Key[],
  target: Key,
  compare: Comparator<Key>,
) {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (compare(items[middle] as Key, target) < 0) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

export function insertSorted<Item>(
  items: Item[],
  item: Item,
  compare: Comparator<Item>,
) {
  items.splice(findLowerBound(items, item, compare), 0, item);
}

/** `items` must contain `item`. */
export function removeSorted<Item>(
  items: Item[],
  item: Item,
  compare: Comparator<Item>,
) {
  items.splice(findLowerBound(items, item, compare), 1);
}
