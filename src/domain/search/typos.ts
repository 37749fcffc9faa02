const LATIN_LETTERS = 'abcdefghijklmnopqrstuvwxyz';
const MIN_PART_LENGTH = 2;

/** Returns every word one deletion, transposition, replacement or insertion away. */
export function listOneEditVariants(word: string): string[] {
  // The word's own letters give other scripts some replacements too.
  const letters = [...new Set(LATIN_LETTERS + word)];
  const variants = new Set<string>();
  for (let index = 0; index <= word.length; index += 1) {
    const head = word.slice(0, index);
    const tail = word.slice(index);
    const rest = tail.slice(1);
    variants.add(head + rest);
    variants.add(head + rest.charAt(0) + tail.charAt(0) + rest.slice(1));
    for (const letter of letters) {
      variants.add(head + letter + rest);
      variants.add(head + letter + tail);
    }
  }
  variants.delete(word);
  return [...variants];
}

/** Returns the pairs of words that `word` would be with its missing space. */
export function listSplits(word: string): [string, string][] {
  const splits: [string, string][] = [];
  for (
    let index = MIN_PART_LENGTH;
    index <= word.length - MIN_PART_LENGTH;
    index += 1
  ) {
    splits.push([word.slice(0, index), word.slice(index)]);
  }
  return splits;
}
