import type { ExpoWebGLRenderingContext } from 'expo-gl';
// The package root would install a fake global `document`.
import Renderer from 'expo-three/build/Renderer';
import { mat4 } from 'gl-matrix';
import { type BufferGeometry, Camera, type Material, type Mesh, Scene, Vector2 } from 'three';

import { countRows, getWordView, SPLATS_PER_TEXTURE_ROW } from '@/services/splat/splatRows';
import type { FrameRenderer } from '@/services/splat/viewer/renderLoop';
import type { SplatScene, SplatView } from '@/types/splat';

import { createBackgroundMesh } from './backgroundMesh';
import { createSplatMesh, type SplatMesh } from './splatMesh';

/** Owns the GPU resources of one scene in one GL context. Throws without OpenGL ES 3.0. */
export class SplatRenderer implements FrameRenderer {
  readonly gl: ExpoWebGLRenderingContext;
  private readonly renderer: Renderer;
  private readonly rowTexture: WebGLTexture;
  private readonly splatMesh: SplatMesh;
  private readonly meshes: Mesh<BufferGeometry, Material>[];
  private readonly rootNode = new Scene();
  /** three requires one, but the shaders take their matrix as a uniform. */
  private readonly camera = new Camera();

  constructor(gl: ExpoWebGLRenderingContext, scene: SplatScene, hasBackground: boolean) {
    this.gl = gl;
    this.renderer = new Renderer({ gl });
    this.renderer.setClearColor(0x000000, 0);
    this.renderer.debug.onShaderError = (_, program) => {
      throw new Error(`Splat program failed to link: ${gl.getProgramInfoLog(program)}`);
    };
    this.rowTexture = this.uploadRows(scene.rows);
    const viewportSize = new Vector2(gl.drawingBufferWidth, gl.drawingBufferHeight);
    this.splatMesh = createSplatMesh(scene, this.rowTexture, viewportSize);
    this.meshes = hasBackground ? [createBackgroundMesh(), this.splatMesh] : [this.splatMesh];
    for (const mesh of this.meshes) {
      mesh.frustumCulled = false;
      this.rootNode.add(mesh);
    }
  }

  setOrder(order: Uint32Array): void {
    const { geometry } = this.splatMesh;
    geometry.attributes.splatIndex.array.set(order);
    geometry.attributes.splatIndex.needsUpdate = true;
    geometry.instanceCount = order.length;
  }

  /** Draws without presenting, so that the pixels can still be read. */
  drawFrame(view: SplatView | null): void {
    this.splatMesh.visible = view !== null;
    if (view) {
      const { clipMatrix, isCropped } = this.splatMesh.material.uniforms;
      mat4.multiply(clipMatrix.value.elements, view.projectionMatrix, view.modelViewMatrix);
      isCropped.value = view.isCropped ? 1 : 0;
    }
    this.renderer.render(this.rootNode, this.camera);
  }

  presentFrame(view: SplatView | null): void {
    const { gl } = this;
    // expo-gl queues frames without limit. getError waits for the queue, which bounds the latency.
    if (gl.getError() === gl.OUT_OF_MEMORY) throw new Error('GL reported OUT_OF_MEMORY');
    this.drawFrame(view);
    gl.endFrameEXP();
  }

  releaseResources(): void {
    for (const { geometry, material } of this.meshes) {
      geometry.dispose();
      material.dispose();
    }
    this.gl.deleteTexture(this.rowTexture);
    this.renderer.dispose();
  }

  /** three's DataTexture would set pixelStorei parameters that expo-gl lacks. */
  private uploadRows(rows: Uint8Array): WebGLTexture {
    const { gl } = this;
    const texture = gl.createTexture();
    const width = 2 * SPLATS_PER_TEXTURE_ROW;
    const height = countRows(rows) / SPLATS_PER_TEXTURE_ROW;
    this.renderer.state.bindTexture(gl.TEXTURE_2D, texture);
    gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_MIN_FILTER, gl.NEAREST);
    gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_MAG_FILTER, gl.NEAREST);
    gl.texImage2D(
      gl.TEXTURE_2D,
      0,
      gl.RGBA32UI,
      width,
      height,
      0,
      gl.RGBA_INTEGER,
      gl.UNSIGNED_INT,
      getWordView(rows),
    );
    return texture;
  }
}
