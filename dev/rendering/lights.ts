import { DirectionalLight, Group, HemisphereLight } from 'three';

/** Half the side of the square that receives shadows, in meters. */
const SHADOW_EXTENT = 3.6;

export function createLights(): Group {
  const overheadLight = new DirectionalLight('#fffaf2', 1.35);
  overheadLight.position.set(-1.5, 6, 0.6);
  overheadLight.castShadow = true;
  overheadLight.shadow.mapSize.setScalar(1024);
  Object.assign(overheadLight.shadow, {
    radius: 5,
    normalBias: 0.03,
    bias: -0.001,
    intensity: 0.85,
  });
  Object.assign(overheadLight.shadow.camera, {
    left: -SHADOW_EXTENT,
    right: SHADOW_EXTENT,
    top: SHADOW_EXTENT,
    bottom: -SHADOW_EXTENT,
    far: 10,
  });

  const frontLight = new DirectionalLight('#ffffff', 1.5);
  frontLight.position.set(2.5, 1.5, 4);
  const ambientLight = new HemisphereLight('#ffffff', '#c4b29e', 1.5);
  return new Group().add(overheadLight, frontLight, ambientLight);
}
