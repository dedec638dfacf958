// Expo runs headless, so that it downloads nothing at start, and then prints no QR code itself.
import { networkInterfaces } from 'node:os';
import { toString as renderQrCode } from 'qrcode';

const EXPO_PORT = 8081;

async function main(): Promise<void> {
  const urls = Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => `exp://${address}:${EXPO_PORT}`);
  const [firstUrl] = urls;
  if (!firstUrl) return;
  console.log(await renderQrCode(firstUrl, { type: 'terminal', small: true }));
  console.log(`  Expo Go       ${urls.join(' or ')}`);
}

void main();
