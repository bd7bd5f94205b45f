import { createReadingBuffer } from './readingBuffer';

function fillBuffer(readingCount: number) {
  const buffer = createReadingBuffer<number>();
  for (let value = 1; value <= readingCount; value++) buffer.addReading(value);
  jest.runAllTimers();
  return buffer;
}

beforeEach(() => {
  jest.useFakeTimers();
});

describe('createReadingBuffer', () => {
  it('returns the readings oldest first', () => {
    expect(fillBuffer(3).getSnapshot()).toEqual([1, 2, 3]);
  });

  it('keeps only the latest 120 readings', () => {
    const expectedReadings = Array.from({ length: 120 }, (_, index) => 881 + index);

    expect(fillBuffer(1000).getSnapshot()).toEqual(expectedReadings);
  });

  it('is empty after a clear', () => {
    const buffer = fillBuffer(3);

    buffer.clearReadings();

    expect(buffer.getSnapshot()).toEqual([]);
  });
});
