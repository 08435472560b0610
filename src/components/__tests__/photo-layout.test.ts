import { calculatePhotoLayout } from '../photo-layout';

const PHOTO = { width: 1600, height: 1200 };
const BANNER = { width: 400, height: 100 };

function createRegion(y0, y1) {
  return { x0: 0.25, y0, x1: 0.5, y1 };
}

test('a crop is centred on the region', () => {
  const layout = calculatePhotoLayout(BANNER, PHOTO, createRegion(0.625, 0.875), 'cover');

  expect(layout).toEqual({
    image: { left: 0, top: -175, width: 400, height: 300 },
    region: { left: 100, top: 12.5, width: 100, height: 75 },
  });
});

test.each([
  ['top', createRegion(0, 0.125), 0],
  ['bottom', createRegion(0.875, 1), -200],
])('a region at the %s edge leaves no gap in the frame', (_edge, region, expectedTop) => {
  expect(calculatePhotoLayout(BANNER, PHOTO, region, 'cover').image.top).toBe(expectedTop);
});

test('a narrow frame shifts the crop horizontally', () => {
  const layout = calculatePhotoLayout(
    { width: 100, height: 300 },
    PHOTO,
    createRegion(0, 1),
    'cover',
  );

  expect(layout.image.left).toBe(-100);
});

test('a region that exceeds the frame is clipped to it', () => {
  const { region } = calculatePhotoLayout(BANNER, PHOTO, createRegion(0, 1), 'cover');

  expect(region).toMatchObject({ top: 0, height: 100 });
});

test('a contained photo is centred, and its region moves with it', () => {
  const frame = { width: 400, height: 700 };

  const { region } = calculatePhotoLayout(frame, PHOTO, createRegion(0.5, 1), 'contain');

  expect(region).toEqual({ left: 100, top: 350, width: 100, height: 150 });
});
