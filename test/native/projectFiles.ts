import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { PNG } from 'pngjs';

export const REPOSITORY_DIRECTORY = join(__dirname, '../..');

/** Every `path` in this module is relative to the repository. */
export function readText(path) {
  return readFileSync(join(REPOSITORY_DIRECTORY, path), 'utf8');
}

export function hasFile(path) {
  return existsSync(join(REPOSITORY_DIRECTORY, path));
}

export function readPng(path) {
  return PNG.sync.read(readFileSync(join(REPOSITORY_DIRECTORY, path)));
}

/** Lists the files at any depth below `path`, relative to it. */
export function listFiles(path) {
  return readdirSync(join(REPOSITORY_DIRECTORY, path), { recursive: true }).filter((name) =>
    /\.\w+$/.test(name),
  );
}
