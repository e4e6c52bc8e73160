/** Returns the index of the first of sortedKeys that is not less than key. */
function findLowerBound(sortedKeys: readonly string[], key: string): number {
  let low = 0;
  let high = sortedKeys.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((sortedKeys[middle] ?? '') < key) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** Returns the index of key in sortedKeys, as a list of at most one element. */
export function findEqualKeys(sortedKeys: readonly string[], key: string): number[] {
  const keyIndex = findLowerBound(sortedKeys, key);
  return sortedKeys[keyIndex] === key ? [keyIndex] : [];
}

/** Returns the indexes of the keys that start with prefix. */
export function findKeysByPrefix(sortedKeys: readonly string[], prefix: string): number[] {
  const keyIndexes: number[] = [];
  for (let keyIndex = findLowerBound(sortedKeys, prefix); sortedKeys[keyIndex]?.startsWith(prefix); keyIndex += 1) {
    keyIndexes.push(keyIndex);
  }
  return keyIndexes;
}

/** Returns the characters that follow prefix in any of sortedKeys. */
function listNextCharacters(sortedKeys: readonly string[], prefix: string): string[] {
  const characters: string[] = [];
  let key = sortedKeys[findLowerBound(sortedKeys, `${prefix}\u0000`)];
  while (key?.startsWith(prefix)) {
    const character = key.charAt(prefix.length);
    characters.push(character);
    key = sortedKeys[findLowerBound(sortedKeys, `${prefix}${character}\uffff`)];
  }
  return characters;
}

/** Returns the strings one edit away from key. Tries only the characters that can lead to one of sortedKeys. */
export function listCorrections(sortedKeys: readonly string[], key: string): string[] {
  const corrections = new Set<string>();
  for (let index = 0; index <= key.length; index += 1) {
    const head = key.slice(0, index);
    const tail = key.slice(index + 1);
    const nextCharacters = listNextCharacters(sortedKeys, head);
    corrections.add(head + tail);
    if (nextCharacters.length === 0) {
      break;
    }
    corrections.add(head + tail.charAt(0) + key.charAt(index) + tail.slice(1));
    for (const character of nextCharacters) {
      corrections.add(head + character + tail).add(head + character + key.slice(index));
    }
  }
  corrections.delete(key);
  return [...corrections];
}
