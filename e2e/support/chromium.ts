import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const searchPath: string = process.env.PATH ?? '';
  const candidatePaths = searchPath
    .split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidatePaths.find((candidatePath) => existsSync(candidatePath));
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  return executablePath;
}

export const CHROMIUM_OPTIONS = {
  executablePath: findChromium(),
  // WebGL runs in software. Compositing stays off it, which is several times faster.
  args: ['--use-angle=swiftshader', '--enable-unsafe-swiftshader', '--disable-gpu-compositing', '--disable-quic'],
};

export const PHONE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  contextOptions: { reducedMotion: 'reduce' },
};
