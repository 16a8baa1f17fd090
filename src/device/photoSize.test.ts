import {fitPhotoSize} from './photoSize';

test.each([
  ['a landscape photo', [4000, 3000], [1280, 960]],
  ['a portrait photo', [2252, 4000], [721, 1280]],
  ['a photo under the limit', [640, 480], [640, 480]],
  ['a one-pixel strip', [10000, 1], [1280, 1]],
])('fits %s', (_name, [width, height], [expectedWidth, expectedHeight]) => {
  expect(fitPhotoSize({width, height})).toEqual({width: expectedWidth, height: expectedHeight});
});
