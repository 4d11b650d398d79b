/** The entry point that screens load with `import()` on first use. */

export { restoreBackup } from './backup/restoreBackup';
export { writeBackup } from './backup/writeBackup';
export { parseMapFile } from './parseMapFile';
export { writeMapFile } from './writeMapFile';
