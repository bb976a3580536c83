// The build maps this name to the `wasm` folder of @hevcjs/core, which the package ships but does not export.
declare module 'hevcjs-wasm/hevc-decode.js' {
  export default function createModule(options: object): Promise<unknown>;
}

declare module 'hevcjs-wasm/hevc-decode.wasm' {
  const bytes: Uint8Array<ArrayBuffer>;
  export default bytes;
}
