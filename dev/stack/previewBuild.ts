import path from 'node:path';

// A development build loads fast and keeps React's warnings.
const VITE_CONFIG = {
  configFile: path.resolve(__dirname, '../vite.config.mts'),
  mode: 'development',
};

export async function buildPreview(): Promise<void> {
  process.env.NODE_ENV = 'development';
  const { build } = await import('vite');
  await build({ ...VITE_CONFIG, logLevel: 'error' });
}

/** Serves the output of `buildPreview` on a free port. */
export async function servePreview(apiBaseUrl?: string) {
  const { preview } = await import('vite');
  const server = await preview({
    ...VITE_CONFIG,
    logLevel: 'silent',
    preview: { port: 0 },
    server: { proxy: { '/api/': { target: apiBaseUrl } } },
  });
  return { url: server.resolvedUrls!.local[0]!, close: () => server.close() };
}
