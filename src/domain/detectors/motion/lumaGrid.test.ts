import { addSquare, getRoomLuma, renderPlane } from '@test/helpers/lumaScenes';

import { sampleLumaGrid } from './lumaGrid';

describe('sampleLumaGrid', () => {
  describe.each([
    [640, 480],
    [480, 640],
    [1280, 720],
    [177, 143],
  ])('at %i × %i pixels', (width, height) => {
    it('reads only pixels inside the plane', () => {
      const plane = renderPlane(() => 90, width, height, width + 16);

      const { cells } = sampleLumaGrid(plane, 0);

      expect(new Set(cells)).toEqual(new Set([90]));
    });

    it('stores row 1, column 20 at index 45', () => {
      const scene = addSquare(() => 0, { left: 0.8, top: 0.04, size: 0.04, luma: 200 });

      const { cells } = sampleLumaGrid(renderPlane(scene, width, height), 0);

      expect([...cells.entries()].filter(([, luma]) => luma > 0)).toEqual([[45, 200]]);
    });
  });

  it('returns the same grid with and without row padding', () => {
    const expectedGrid = sampleLumaGrid(renderPlane(getRoomLuma, 176, 144), 0);

    const grid = sampleLumaGrid(renderPlane(getRoomLuma, 176, 144, 192), 0);

    expect(grid).toEqual(expectedGrid);
  });

  it('averages nine pixels for each cell', () => {
    const plane = renderPlane(() => 0, 75, 75);
    plane.bytes[0] = 180;

    const { cells } = sampleLumaGrid(plane, 0);

    expect(cells[0]).toBe(20);
  });

  it('keeps the time of the frame', () => {
    expect(sampleLumaGrid(renderPlane(getRoomLuma), 1234).timeMs).toBe(1234);
  });
});
