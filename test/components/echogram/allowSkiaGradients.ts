// CanvasKit is loaded outside Jest's sandbox, where `instanceof` rejects the sandbox's arrays of colours.
const HostFloat32Array = CanvasKit.BLACK.constructor;
const {MakeLinearGradient} = CanvasKit.Shader;

CanvasKit.Shader.MakeLinearGradient = (start, end, colors, ...options) =>
  MakeLinearGradient(
    start,
    end,
    HostFloat32Array.from(colors.flatMap(color => [...color])),
    ...options,
  );
