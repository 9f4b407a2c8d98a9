declare module 'react-zlib-js/buffer' {
  export { Buffer as default } from 'buffer';
}

declare module 'react-zlib-js' {
  import type { Buffer } from 'buffer';

  const zlib: { gunzipSync(compressedData: Buffer): Buffer };
  export default zlib;
}
