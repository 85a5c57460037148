import path from 'node:path';
import express from 'express';
import { startHttpServer } from '../../../backend/src/http/server.js';
import { runExpo } from '../../expoCli.js';
import { DEV_DIRECTORY, OUTPUT_DIRECTORY } from '../../paths.js';

const PREVIEW_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'preview');

/** Exports the production build of the browser preview. */
export const buildPreview = () => runExpo(DEV_DIRECTORY, ['export', '--platform', 'web', '--output-dir', PREVIEW_DIRECTORY]);

export const servePreview = async () => {
  const server = await startHttpServer(express().use(express.static(PREVIEW_DIRECTORY)), { host: '127.0.0.1', port: 0 });
  return { url: `http://127.0.0.1:${server.port}`, stop: server.stop };
};
