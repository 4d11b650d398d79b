import { checkLimit } from '../../src/formats/fileError';
import { MAX_BACKUP_MB } from '../../src/formats/limits';
import type {
  ExternalFile,
  FileService,
  GalleryService,
  ShareService,
  TemporaryFile,
} from '../../src/services/files';
import { getScenario } from '../scenario';

const filesByUri = new Map<string, File>();

function registerFile(file: File): ExternalFile {
  const uri = URL.createObjectURL(file);
  filesByUri.set(uri, file);
  return { uri, name: file.name };
}

function createDownloadLink({ uri }: TemporaryFile): HTMLAnchorElement {
  return Object.assign(document.createElement('a'), {
    href: uri,
    download: filesByUri.get(uri)!.name,
    textContent: 'Download',
  });
}

export const files: FileService = {
  pickFile() {
    return new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.onchange = () => resolve(registerFile(input.files![0]));
      input.oncancel = () => resolve(null);
      input.click();
    });
  },
  // Dropping a file on the page stands in for "Open with".
  subscribeToIncomingFiles(listener) {
    document.ondragover = (event) => event.preventDefault();
    document.ondrop = (event) => {
      event.preventDefault();
      [...event.dataTransfer!.files].slice(0, 1).map(registerFile).forEach(listener);
    };
    return () => (document.ondrop = null);
  },
  async openFile({ uri }) {
    const file = filesByUri.get(uri)!;
    return {
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },
  async writeTemporaryFile(fileName, mimeType, chunks) {
    if (getScenario().backup === 'tooLarge' && mimeType === 'application/zip') {
      checkLimit('backupTooLarge', Infinity, MAX_BACKUP_MB);
    }
    const parts = [];
    for await (const chunk of chunks) {
      parts.push(chunk.slice());
    }
    return { uri: registerFile(new File(parts, fileName, { type: mimeType })).uri, mimeType };
  },
  // The files are in memory, so none outlives the page.
  async removeTemporaryFilesBefore() {},
};

export const gallery: GalleryService = {
  async saveImage(file) {
    if (getScenario().photos === 'denied') {
      return 'denied';
    }
    createDownloadLink(file).click();
    return 'saved';
  },
};

export const share: ShareService = {
  async shareFile(file) {
    const sheet = document.createElement('dialog');
    sheet.className = 'share-sheet';
    sheet.ariaLabel = 'Stand-in share sheet';
    sheet.innerHTML = '<h3>Stand-in share sheet</h3><p></p><button>Cancel</button>';
    const link = createDownloadLink(file);
    sheet.querySelector('p')!.textContent = link.download;
    sheet.querySelector('button')!.before(link);
    sheet.onclick = () => sheet.close();
    document.body.appendChild(sheet).showModal();
    await new Promise((resolve) => (sheet.onclose = resolve));
    sheet.remove();
  },
};
