import type * as ExpoFileSystem from 'expo-file-system';
import type { ExpoWebGLRenderingContext, GLView } from 'expo-gl';

import type { GlSnapshotWriter } from '@/types/fileExport';

import { runDiskWrite } from './diskFullErrors';

const JPEG_QUALITY = 0.92;

interface FrameCopy {
  framebuffer: WebGLFramebuffer;
  renderbuffer: WebGLRenderbuffer;
}

/**
 * Without a `framebuffer` option expo-gl reads the view's own buffer, whose contents are undefined
 * once a frame has been presented. A copy also survives frames drawn while the snapshot is pending.
 */
function copyFrame(gl: ExpoWebGLRenderingContext): FrameCopy {
  const { drawingBufferWidth: width, drawingBufferHeight: height } = gl;
  const renderbuffer = gl.createRenderbuffer();
  gl.bindRenderbuffer(gl.RENDERBUFFER, renderbuffer);
  gl.renderbufferStorage(gl.RENDERBUFFER, gl.RGBA8, width, height);

  const framebuffer = gl.createFramebuffer();
  gl.bindFramebuffer(gl.READ_FRAMEBUFFER, null);
  gl.bindFramebuffer(gl.DRAW_FRAMEBUFFER, framebuffer);
  gl.framebufferRenderbuffer(
    gl.DRAW_FRAMEBUFFER,
    gl.COLOR_ATTACHMENT0,
    gl.RENDERBUFFER,
    renderbuffer,
  );
  gl.blitFramebuffer(0, 0, width, height, 0, 0, width, height, gl.COLOR_BUFFER_BIT, gl.NEAREST);
  gl.bindFramebuffer(gl.FRAMEBUFFER, null);
  // takeSnapshotAsync does not execute the calls that are still queued on the JavaScript thread.
  gl.flushEXP();
  return { framebuffer, renderbuffer };
}

export function createNativeGlSnapshotWriter(
  glView: Pick<typeof GLView, 'takeSnapshotAsync'>,
  { File }: Pick<typeof ExpoFileSystem, 'File'>,
): GlSnapshotWriter {
  return {
    async writeSnapshot(gl, format, outputUri) {
      const { framebuffer, renderbuffer } = copyFrame(gl);
      try {
        await runDiskWrite(async () => {
          const options = { framebuffer, format, compress: JPEG_QUALITY };
          const { localUri } = await glView.takeSnapshotAsync(gl, options);
          await new File(localUri).move(new File(outputUri));
        });
      } finally {
        gl.deleteFramebuffer(framebuffer);
        gl.deleteRenderbuffer(renderbuffer);
      }
    },
  };
}
