import { buildGabay } from '../../dev/stack/gabay';
import { buildPreview } from '../../dev/stack/previewBuild';

export default async function buildServerAndPreview(): Promise<void> {
  buildGabay();
  await buildPreview();
}
