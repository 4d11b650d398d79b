const FILE_SCHEME = 'file://';

export function isFileUri(uri: string): boolean {
  return uri.startsWith(FILE_SCHEME);
}

/** Android derives no MIME type from a name with `!'*~`, which `encodeURIComponent` keeps. */
function encodePathSegment(segment: string): string {
  return encodeURIComponent(segment).replace(
    /[!'*~]/g,
    (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}

export function convertPathToUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodePathSegment).join('/');
}

/** The file system library strips the scheme itself, but does not decode the rest. */
export function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.slice(FILE_SCHEME.length));
}

/** Returns null when `uri` ends in an opaque identifier, as many content URIs do. */
export function getFileName(uri: string): string | null {
  try {
    const path = decodeURIComponent(uri.split(/[?#]/)[0]);
    return /[^/:]+\.\w+$/.exec(path)?.[0] ?? null;
  } catch {
    // Another app built the URI, so it can hold a malformed escape.
    return null;
  }
}
