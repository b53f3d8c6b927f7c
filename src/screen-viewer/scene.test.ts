import { createFrame } from '../../test/screen-viewer/frames';
import { applyFrame, MalformedFrameError } from './scene';

const first = applyFrame(null, createFrame(1, [1, 2]));

test('a frame without layers is a whole picture', () => {
  const scene = applyFrame(first, createFrame(2, [3]));
  expect(scene.layers).toMatchObject([
    { clip: { x: 0, y: 0, width: 1920, height: 1080 }, images: [{ id: 3 }] },
  ]);
});

test('the joined data is split into one JPEG per image', () => {
  const data = new Uint8Array([0xff, 0xd8, 1, 1, 0xff, 0xd8, 2, 2]).buffer;
  const { images } = applyFrame(null, createFrame(1, [1, 2], { data }))
    .layers[0];
  expect(images.map(image => image.jpeg[2])).toEqual([1, 2]);
});

test('a scroll moves an earlier image without new data', () => {
  const layers = [
    { id: 0, imageIds: [1, 2] },
    { id: 1, offsetY: -40, imageIds: [1] },
  ];
  const scrolled = applyFrame(first, createFrame(2, [], { layers })).layers[1];
  expect(scrolled.offset).toEqual({ x: 0, y: -40 });
  expect(scrolled.images[0]).toBe(first.layers[0].images[0]);
});

test('an image that a frame omits is gone for good', () => {
  const second = applyFrame(
    first,
    createFrame(2, [], { layers: [{ id: 0, imageIds: [1] }] }),
  );
  expect(() =>
    applyFrame(
      second,
      createFrame(3, [], { layers: [{ id: 0, imageIds: [2] }] }),
    ),
  ).toThrow('unknown image 2');
});

test.each([
  [
    'truncated data',
    createFrame(2, [3], { data: new Uint8Array([0xff, 0xd8]).buffer }),
  ],
  ['surplus data', createFrame(2, [3], { data: createFrame(2, [3, 4]).data })],
  [
    'data that is not a JPEG',
    createFrame(2, [3], { data: new Uint8Array(4).buffer }),
  ],
  ['no image', createFrame(2, [])],
  [
    'too many images',
    createFrame(
      2,
      Array.from({ length: 49 }, (_, index) => index + 3),
    ),
  ],
  [
    'a repeated layer',
    createFrame(2, [], {
      layers: [
        { id: 0, imageIds: [1] },
        { id: 0, imageIds: [2] },
      ],
    }),
  ],
  [
    'a repeated image',
    createFrame(2, [], { layers: [{ id: 0, imageIds: [1, 1] }] }),
  ],
  [
    'an image too large to decode',
    createFrame(2, [3], {
      images: [
        {
          ...createFrame(2, [3]).images[0],
          pixelWidth: 32768,
          pixelHeight: 32768,
        },
      ],
    }),
  ],
])('a frame with %s is refused', (_name, frame) => {
  expect(() => applyFrame(first, frame)).toThrow(MalformedFrameError);
});
