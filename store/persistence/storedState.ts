/** A slice as it is stored: its members, and redux-persist's version marker. */
export type StoredState = Record<string, unknown> & {
  _persist: { version: number; rehydrated: boolean };
};

function getJsonType(value: unknown): string {
  if (value === null) {
    return 'null';
  }
  return Array.isArray(value) ? 'array' : typeof value;
}

/** Returns undefined when `text` is not JSON or has no version marker. */
export function parseStoredState(text: string): StoredState | undefined {
  try {
    const value = JSON.parse(text);
    return Number.isInteger(value?._persist?.version) ? value : undefined;
  } catch {
    return undefined;
  }
}

/** Checks that each stored member has the JSON type of its initial value. A null initial value admits any type. */
export function matchesShape(
  state: StoredState,
  initialState: object,
): boolean {
  return Object.entries(initialState).every(([name, initialValue]) => {
    const type = getJsonType(state[name]);
    return (
      type === 'undefined' ||
      type === getJsonType(initialValue) ||
      initialValue === null
    );
  });
}
