export type Random = () => number;

/** Returns a deterministic generator of values in [0, 1) for `seedText`. */
export function createRandom(seedText: string): Random {
  const modulus = 2147483647;
  let state = 1;
  for (const character of seedText) {
    state = (state * 131 + character.charCodeAt(0)) % modulus;
  }
  return () => {
    state = (state * 48271) % modulus;
    return state / modulus;
  };
}
