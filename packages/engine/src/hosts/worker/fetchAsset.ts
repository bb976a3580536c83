import type { Bytes } from '../../context';

export async function fetchAsset(folderUrl: string, name: string): Promise<Bytes> {
  const response = await fetch(`${folderUrl.replace(/\/$/, '')}/${name}`);
  if (!response.ok) throw new Error(`${name} could not be loaded (HTTP ${response.status})`);
  return new Uint8Array(await response.arrayBuffer());
}
