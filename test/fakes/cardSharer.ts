export function createFakeCardSharer() {
  return { shareCard: jest.fn().mockResolvedValue(undefined) };
}
