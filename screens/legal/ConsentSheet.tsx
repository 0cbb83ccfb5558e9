export function ConsentSheet(): null {
  return null;
}
