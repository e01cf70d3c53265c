export function peersText(count: number): string {
  return count === 1 ? '1 peer' : `${count} peers`;
}
