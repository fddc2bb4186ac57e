import { Color, GLSL3, Mesh, PlaneGeometry, RawShaderMaterial } from 'three';

import { IMMERSIVE_BACKGROUND_COLORS } from '@/config/splatViewer';

const VERTEX_SHADER = /* glsl */ `
in vec3 position;
out vec2 ndcPosition;

void main() {
  ndcPosition = position.xy;
  gl_Position = vec4(position, 1.0);
}
`;

const FRAGMENT_SHADER = /* glsl */ `
precision mediump float;

uniform vec3 centerColor;
uniform vec3 edgeColor;
in vec2 ndcPosition;
out vec4 color;

void main() {
  float radius = length(ndcPosition * vec2(0.6, 1.0));
  color = vec4(mix(centerColor, edgeColor, smoothstep(0.0, 1.1, radius)), 1.0);
}
`;

/** A radial gradient over the whole view. It is drawn in GL so that photos include it. */
export function createBackgroundMesh(): Mesh<PlaneGeometry, RawShaderMaterial> {
  const [centerColor, edgeColor] = IMMERSIVE_BACKGROUND_COLORS.map((hexColor) => ({
    value: new Color(hexColor).convertLinearToSRGB(),
  }));
  const material = new RawShaderMaterial({
    glslVersion: GLSL3,
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
    uniforms: { centerColor, edgeColor },
    depthTest: false,
  });
  return new Mesh(new PlaneGeometry(2, 2), material);
}
