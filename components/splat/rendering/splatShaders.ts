import { SPLATS_PER_TEXTURE_ROW } from '@/services/splat/splatRows';

/**
 * Draws one quad an instance. It reads the splat's row, projects the Gaussian's axes with the
 * Jacobian of the perspective division, and spans the quad along the eigenvectors of the result.
 */
export const SPLAT_VERTEX_SHADER = /* glsl */ `
precision highp float;
precision highp int;
precision highp usampler2D;

const int SPLATS_PER_TEXTURE_ROW = ${SPLATS_PER_TEXTURE_ROW};
// The low-pass filter that scenes are trained with, in square pixels.
const float DILATION_VARIANCE = 0.3;
// The linear approximation diverges for centers this far outside the view.
const float FRUSTUM_MARGIN = 1.3;
const float MAX_SIGMA_PIXELS = 512.0;
const vec4 CLIPPED_POSITION = vec4(0.0, 0.0, 2.0, 1.0);

uniform usampler2D rowTexture;
uniform bool hasLogarithmicScales;
uniform mat4 clipMatrix;
uniform vec2 viewportSize;
// The center and radius in file coordinates.
uniform vec4 cropSphere;
uniform bool isCropped;

in vec3 position;
in uint splatIndex;

flat out vec4 splatColor;
out vec2 sigmaOffset;

vec4 unpackBytes(uint word) {
  return vec4((uvec4(word) >> uvec4(0u, 8u, 16u, 24u)) & 255u);
}

// A zero quaternion gives the identity.
mat3 decodeRotation(uint word) {
  vec4 wxyz = unpackBytes(word) - 128.0;
  wxyz *= sqrt(2.0 / max(dot(wxyz, wxyz), 1.0));
  float w = wxyz[0], x = wxyz[1], y = wxyz[2], z = wxyz[3];
  return mat3(
    1.0 - y * y - z * z, x * y + w * z, x * z - w * y,
    x * y - w * z, 1.0 - x * x - z * z, y * z + w * x,
    x * z + w * y, y * z - w * x, 1.0 - x * x - y * y
  );
}

vec3 decodeScale(uvec3 words) {
  vec3 values = uintBitsToFloat(words);
  return hasLogarithmicScales ? exp(clamp(values, -40.0, 20.0)) : values;
}

// Returns the variance along X, the covariance and the variance along Y, in square pixels.
vec3 projectCovariance(vec4 clipCenter, mat3 rotation, vec3 scale) {
  vec2 ndcCenter = clipCenter.xy / clipCenter.w;
  vec3 covariance = vec3(DILATION_VARIANCE, 0.0, DILATION_VARIANCE);
  for (int axis = 0; axis < 3; axis++) {
    vec4 clipAxis = clipMatrix * vec4(rotation[axis] * scale[axis], 0.0);
    vec2 pixelAxis = (clipAxis.xy - ndcCenter * clipAxis.w) / clipCenter.w * viewportSize / 2.0;
    covariance += pixelAxis.xxy * pixelAxis.xyy;
  }
  return covariance;
}

// The columns are the ellipse's axes in pixels, each one standard deviation long.
mat2 getEllipseAxes(vec3 covariance) {
  float meanVariance = (covariance.x + covariance.z) / 2.0;
  vec2 anisotropy = vec2((covariance.x - covariance.z) / 2.0, covariance.y);
  float spread = length(anisotropy);
  vec2 eigenvalues = max(meanVariance + vec2(spread, -spread), DILATION_VARIANCE);
  vec2 sigmas = min(sqrt(eigenvalues), MAX_SIGMA_PIXELS);
  float angle = spread > 0.0 ? atan(anisotropy.y, anisotropy.x) / 2.0 : 0.0;
  vec2 majorAxis = vec2(cos(angle), sin(angle));
  return mat2(majorAxis * sigmas[0], vec2(-majorAxis.y, majorAxis.x) * sigmas[1]);
}

void main() {
  int index = int(splatIndex);
  ivec2 texel = ivec2(index % SPLATS_PER_TEXTURE_ROW * 2, index / SPLATS_PER_TEXTURE_ROW);
  uvec4 firstWords = texelFetch(rowTexture, texel, 0);
  uvec4 lastWords = texelFetch(rowTexture, texel + ivec2(1, 0), 0);

  vec3 center = uintBitsToFloat(firstWords.xyz);
  vec4 clipCenter = clipMatrix * vec4(center, 1.0);
  vec4 colorBytes = unpackBytes(lastWords.z);
  bool isHidden = colorBytes.a <= 1.0
    || clipCenter.z < -clipCenter.w
    || max(abs(clipCenter.x), abs(clipCenter.y)) > FRUSTUM_MARGIN * clipCenter.w
    || (isCropped && distance(center, cropSphere.xyz) > cropSphere.w);
  if (isHidden) {
    gl_Position = CLIPPED_POSITION;
    return;
  }

  vec3 scale = decodeScale(uvec3(firstWords.w, lastWords.xy));
  mat2 axes = getEllipseAxes(projectCovariance(clipCenter, decodeRotation(lastWords.w), scale));
  splatColor = colorBytes / 255.0;
  // The quad ends where the opacity falls to 1/255, so faint splats cover fewer pixels.
  sigmaOffset = position.xy * min(sqrt(2.0 * log(colorBytes.a)), 3.0);
  gl_Position = vec4(clipCenter.xy / clipCenter.w + axes * sigmaOffset * 2.0 / viewportSize, 0.0, 1.0);
}
`;

export const SPLAT_FRAGMENT_SHADER = /* glsl */ `
precision mediump float;

flat in vec4 splatColor;
in vec2 sigmaOffset;
out vec4 premultipliedColor;

void main() {
  float alpha = splatColor.a * exp(-0.5 * dot(sigmaOffset, sigmaOffset));
  premultipliedColor = vec4(splatColor.rgb * alpha, alpha);
}
`;
