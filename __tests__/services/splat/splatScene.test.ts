import { createGaussian, createGaussianSequence } from '../../support/splatFiles';
import { createSplatScene } from '../../support/splatSources';

const DISTANT_GAUSSIAN = createGaussian({ position: [1e6, 0, 0] });

test('bounds the 1st to 99th percentile, interpolating between ranks', async () => {
  const { bounds } = await createSplatScene(createGaussianSequence(51));

  expect(bounds).toEqual({ min: [0.5, 0, 0], max: [49.5, 0, 0] });
});

test('excludes a distant outlier from the bounds', async () => {
  const { bounds } = await createSplatScene([...createGaussianSequence(200), DISTANT_GAUSSIAN]);

  expect(bounds.max[0]).toBe(198);
});

test('uses the bounds as the subject when there is no backdrop', async () => {
  const { bounds, subjectBounds } = await createSplatScene(createGaussianSequence(200));

  expect(subjectBounds).toEqual(bounds);
});

test('excludes a backdrop of 5% of the splats from the subject', async () => {
  const backdrop = Array(10).fill(DISTANT_GAUSSIAN);

  const { subjectBounds } = await createSplatScene([...createGaussianSequence(190), ...backdrop]);

  expect(subjectBounds.max[0]).toBeGreaterThan(189);
  expect(subjectBounds.max[0]).toBeLessThan(400);
});

test('samples a source above maxCount evenly', async () => {
  const { positions } = await createSplatScene(createGaussianSequence(10), 4);

  expect([...positions[0]]).toEqual([0, 3, 6, 9]);
});
