const { mkdir, writeFile } = require('node:fs/promises');
const { join } = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

const PATHS = `<?xml version="1.0" encoding="utf-8"?>
<paths>
  <files-path name="projects" path="media/projects/" />
</paths>
`;

/**
 * On Android, react-native-share can only hand over files in the cache, and copying a batch there would double its size.
 * An app's resource replaces a library's of the same name. Only the files of a share are ever granted.
 */
module.exports = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(folder, { recursive: true });
      await writeFile(join(folder, 'share_download_paths.xml'), PATHS);
      return mod;
    },
  ]);
