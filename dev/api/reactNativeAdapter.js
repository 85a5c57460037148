import axios from 'axios';

const sendRequest = axios.getAdapter(axios.defaults.adapter);

const gzipText = (text) => {
  const compressedStream = new Blob([text]).stream().pipeThrough(new CompressionStream('gzip'));
  return new Response(compressedStream).arrayBuffer();
};

/** An axios adapter for browsers and Node. Like React Native's networking, it gzips a string body that has `Content-Encoding: gzip`. */
export const sendAsReactNative = async (config) => {
  const shouldCompress = config.headers.get('Content-Encoding') === 'gzip';
  const data = shouldCompress ? await gzipText(config.data) : config.data;
  return sendRequest({ ...config, data });
};
