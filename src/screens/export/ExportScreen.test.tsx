import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { decodePng } from '../../../test/decodedImage';
import { chooseOption, openExportScreen, pressButton } from '../../../test/exportScreen';
import { WINDOW_SIZE } from '../../../test/phone';
import { LIGHT_COLORS } from '../../theme/tokens';

/** Inside the legend's bottom padding. */
const LEGEND_POINT = { x: 200, y: 800 };

afterEach(() => jest.restoreAllMocks());

async function shareImage({ share }) {
  const previousCount = share.sharedFiles.length;
  await pressButton('Share');
  await waitFor(() => expect(share.sharedFiles).toHaveLength(previousCount + 1));
  return decodePng(share.sharedFiles.at(-1).bytes);
}

/** Makes Skia refuse a surface for an image above `maxScale`. */
async function limitSurfaceSize({ graphics }, maxScale) {
  const { Surface } = (await graphics.loadGraphics()).skia;
  const makeSurface = Surface.Make.bind(Surface);
  return jest
    .spyOn(Surface, 'Make')
    .mockImplementation((width, height) =>
      width > WINDOW_SIZE.width * maxScale ? null : makeSurface(width, height),
    );
}

describe('options', () => {
  it('shows the size that each resolution gives', async () => {
    await openExportScreen();
    expect(screen.getByText('780 × 1,688 px')).toBeOnTheScreen();

    chooseOption('3×');

    expect(screen.getByText('1,170 × 2,532 px')).toBeOnTheScreen();
  });

  it('leaves the map imagery out of a plain image', async () => {
    const services = await openExportScreen();

    chooseOption('Plain');

    expect((await shareImage(services)).getColor({ x: 5, y: 5 })).toBe(LIGHT_COLORS.background);
  });

  it('exports the legend until it is switched off', async () => {
    const services = await openExportScreen();
    expect((await shareImage(services)).getColor(LEGEND_POINT, 2)).toBe('#FFFFFF');

    fireEvent.press(screen.getByRole('switch', { name: 'Show legend' }));

    expect((await shareImage(services)).getColor(LEGEND_POINT, 2)).not.toBe('#FFFFFF');
  });

  it('updates the preview when an option changes', async () => {
    await openExportScreen();
    const getUri = () => screen.getByTestId('export-preview').props.source.uri;
    const initialUri = getUri();

    fireEvent.press(screen.getByRole('switch', { name: 'Show legend' }));

    await waitFor(() => expect(getUri() === initialUri).toBe(false));
  });

  it('enlarges the preview on a tap', async () => {
    await openExportScreen();

    await pressButton('Enlarge the preview');

    expect(screen.getByLabelText('Image preview')).toBeOnTheScreen();
  });

  it('offers the project as a data file', async () => {
    await openExportScreen();

    fireEvent.press(screen.getByText('Share as a data file'));

    expect(await screen.findByText('GeoJSON')).toBeOnTheScreen();
  });
});

describe('saving and sharing', () => {
  it('shows progress before the blocking render starts', async () => {
    const services = await openExportScreen();
    const makeSurface = await limitSurfaceSize(services, 3);

    fireEvent.press(screen.getByRole('button', { name: 'Save to gallery' }));
    await act(async () => {});

    expect(screen.getByRole('progressbar', { name: 'Creating image…' })).toBeOnTheScreen();
    expect(makeSurface).not.toHaveBeenCalled();
    await screen.findByText('Saved');
  });

  it('saves once on a double tap', async () => {
    const { gallery } = await openExportScreen();
    const saveButton = screen.getByRole('button', { name: 'Save to gallery' });

    act(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(await screen.findByRole('button', { name: 'Saved' })).toBeDisabled();
    expect(gallery.savedImages).toHaveLength(1);
  });

  it('offers to save again after the resolution changes', async () => {
    await openExportScreen();
    await pressButton('Save to gallery');
    await screen.findByText('Saved');

    chooseOption('1×');

    expect(screen.getByRole('button', { name: 'Save to gallery' })).toBeEnabled();
  });

  it('shares a saved image without rendering it again', async () => {
    const services = await openExportScreen();
    await pressButton('Save to gallery');

    await shareImage(services);

    expect(services.files.writeTemporaryFile).toHaveBeenCalledTimes(1);
  });

  it('exports a project whose name is not a valid file name', async () => {
    const services = await openExportScreen({ name: 'a/b: #1? 🌾' });

    await shareImage(services);

    expect(services.share.sharedFiles[0].name).toBe('a b 1 🌾.png');
  });
});

describe('failures', () => {
  it('leads to the system settings when photo access is denied', async () => {
    const { gallery, system } = await openExportScreen();
    gallery.isDenied = true;

    await pressButton('Save to gallery');
    await pressButton('Open settings');

    expect(system.openAppSettings).toHaveBeenCalled();
  });

  it('still shares when photo access is denied', async () => {
    const { gallery, share } = await openExportScreen();
    gallery.isDenied = true;

    await pressButton('Save to gallery');
    await pressButton('Share instead');

    await waitFor(() => expect(share.sharedFiles).toHaveLength(1));
  });

  it('steps down from 3× to 2× to 1× while rendering fails', async () => {
    const services = await openExportScreen();
    await limitSurfaceSize(services, 1);

    chooseOption('3×');
    await pressButton('Save to gallery');
    await pressButton('Try at 2×');
    await pressButton('Try at 1×');

    await screen.findByText('Saved');
    expect(screen.getByRole('radio', { name: '1×' })).toBeChecked();
    expect(decodePng(services.gallery.savedImages[0].bytes)).toMatchObject(WINDOW_SIZE);
  });

  it.each([
    ['The image could not be stored', ({ files }) => files.writeTemporaryFile],
    ['The image was not saved', ({ gallery }) => gallery.saveImage],
  ])('says "%s", and saves on a retry', async (title, getFailingCall) => {
    const services = await openExportScreen();
    getFailingCall(services).mockRejectedValueOnce(new Error('ENOSPC'));

    await pressButton('Save to gallery');
    await screen.findByText(title);
    await pressButton('Try again');

    await screen.findByText('Saved');
    expect(services.gallery.savedImages).toHaveLength(1);
  });

  it('says when the share sheet could not open', async () => {
    const { share } = await openExportScreen();
    share.shareFile.mockRejectedValueOnce(new Error('No activity.'));

    await pressButton('Share');

    expect(await screen.findByText('The image was not shared')).toBeOnTheScreen();
  });

  it('renders a failed preview again on request', async () => {
    const services = await openExportScreen();
    const makeSurface = await limitSurfaceSize(services, 0);
    chooseOption('Plain');
    await screen.findByText('The preview could not be shown.');
    makeSurface.mockRestore();

    await pressButton('Try again');

    expect(await screen.findByTestId('export-preview')).toBeOnTheScreen();
  });
});
