import { collectBytes } from '../../../test/mapFiles';
import { buildMarker } from '../../../test/seed';
import { writeBackup } from './writeBackup';

jest.mock('../limits', () => ({ ...jest.requireActual('../limits'), MAX_BACKUP_MB: 0.01 }));

test('a backup that restore would refuse for its size is not written', async () => {
  const markers = Array.from({ length: 2_000 }, () => buildMarker());
  const readContent = async () => ({ shapes: [], markers, draft: null });
  const chunks = writeBackup({ folders: [], projects: [{}], readContent });
  await expect(collectBytes(chunks)).rejects.toMatchObject({ code: 'backupTooLarge' });
});
