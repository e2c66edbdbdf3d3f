import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sirv from 'sirv';
import { launchChromium } from '@/scripts/chromium';

import type { PreviewOptions } from '../preview-options';
import { runExpo } from '../run-expo';

export type Preview = Awaited<ReturnType<typeof startPreview>>;

/** 11:00 in Kerala on the day of Makaravilakku. */
const DEFAULT_OPTIONS: PreviewOptions = { now: '2027-01-14T05:30:00Z', zone: 'Asia/Kolkata' };

/** Makes a production build of the browser preview, serves it on loopback and launches Chromium. */
export async function startPreview() {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'naalvazhi-preview-'));
  runExpo(['export', '--platform', 'web', '--output-dir', outputDirectory, 'dev']);

  const server = createServer(sirv(outputDirectory, { single: true, maxAge: 3600 }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const browser = await launchChromium();

  return {
    browser,
    origin,
    buildUrl(path: string, options: PreviewOptions): string {
      const url = new URL(path, origin);
      for (const [name, value] of Object.entries({ ...DEFAULT_OPTIONS, ...options })) {
        url.searchParams.set(name, String(value));
      }
      return url.href;
    },
    async close() {
      await browser.close();
      server.close();
      rmSync(outputDirectory, { recursive: true });
    },
  };
}
