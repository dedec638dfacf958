import { execFileSync } from 'node:child_process';

function findChromium(): string {
  return process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium']).toString().trim();
}

export const CHROMIUM_LAUNCH_OPTIONS = {
  executablePath: findChromium(),
  // The Park needs WebGL on machines that have no GPU.
  args: ['--disable-gpu-compositing', '--enable-unsafe-swiftshader', '--disable-quic'],
};
