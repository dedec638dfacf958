// expo-gl's native context throws for these, and logs a warning for most `pixelStorei` parameters.
const UNSUPPORTED_METHOD_PATTERN =
  /Sync|^compressedTex|^pixelStorei$|^renderbufferStorageMultisample$|^get(BufferSubData|Uniform|VertexAttrib(Offset)?|(Tex|Renderbuffer|FramebufferAttachment|ActiveUniformBlock)Parameter)$/;

/** A context that draws nothing, on which the real renderer can run. A constant is its own name. */
export function createFakeGl(overrides = {}) {
  const buffers = new Set();
  const parameters = {
    VERSION: 'OpenGL ES 3.0',
    VIEWPORT: [0, 0, 390, 657],
    SCISSOR_BOX: [0, 0, 390, 657],
  };
  const members = {
    buffers,
    /** Every method of a destroyed native context returns undefined. */
    isDestroyed: false,
    drawingBufferWidth: 390,
    drawingBufferHeight: 657,
    endFrameEXP: jest.fn(),
    getParameter: (name) => parameters[name] ?? 16,
    getExtension: () => null,
    getShaderPrecisionFormat: () => ({ precision: 23 }),
    getProgramParameter: (_program, name) => (name === 'LINK_STATUS' ? true : 0),
    getProgramInfoLog: () => '',
    getShaderInfoLog: () => '',
    createBuffer: () => {
      const buffer = {};
      buffers.add(buffer);
      return buffer;
    },
    deleteBuffer: (buffer) => buffers.delete(buffer),
    ...overrides,
  };
  return new Proxy(members, {
    get(_target, name: string) {
      if (UNSUPPORTED_METHOD_PATTERN.test(name))
        throw new Error(`expo-gl does not support ${name}`);
      const member = members[name] ?? (/^[A-Z]/.test(name) ? name : () => ({}));
      return members.isDestroyed && typeof member === 'function' ? () => undefined : member;
    },
  });
}
