// Worker entry. LiteRT.js loads through importScripts, which module workers
// lack, so this is a classic worker and must have no static import. LiteRT.js
// fetches its .wasm file relative to this URL, so the file stays in the root.
self.onmessage = ({ ports: [port] }: MessageEvent) => {
  import('./detectorHost').then(
    ({ exposeDetectorHost }) => exposeDetectorHost(port),
    reportError
  );
};
