import path from 'node:path';

const configFile = path.resolve(__dirname, '../vite.config.mts');

/** A development build keeps React's warnings. */
export async function buildPreview(
  mode: 'development' | 'production' = 'development',
): Promise<void> {
  process.env.NODE_ENV = mode;
  const { build } = await import('vite');
  await build({ configFile, mode, logLevel: 'error' });
}

/** Serves the output of `buildPreview` on a free port. */
export async function servePreview(apiBaseUrl?: string) {
  const { preview } = await import('vite');
  const server = await preview({
    configFile,
    logLevel: 'silent',
    preview: { port: 0 },
    server: { proxy: { '/api/': { target: apiBaseUrl } } },
  });
  return { url: server.resolvedUrls!.local[0]!, close: () => server.close() };
}
