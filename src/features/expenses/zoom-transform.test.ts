import { scaleTransform, translateTransform } from './zoom-transform';

const VIEWPORT = { width: 400, height: 800 };
const IDENTITY = { scale: 1, x: 0, y: 0 };

describe('scaleTransform', () => {
  it('keeps the focal point in place', () => {
    expect(scaleTransform(IDENTITY, 3, { x: 100, y: 500 }, VIEWPORT)).toEqual({
      scale: 3,
      x: 200,
      y: -200,
    });
  });

  it('centres the content at the minimum scale', () => {
    const transform = scaleTransform({ scale: 3, x: 200, y: 200 }, 0.5, { x: 0, y: 0 }, VIEWPORT);

    expect([transform.scale, Math.abs(transform.x), Math.abs(transform.y)]).toEqual([1, 0, 0]);
  });
});

describe('translateTransform', () => {
  it('stops at the edge of the content', () => {
    const transform = translateTransform({ ...IDENTITY, scale: 2 }, { x: 999, y: -50 }, VIEWPORT);

    expect(transform).toEqual({ scale: 2, x: 200, y: -50 });
  });
});
