import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { buildPhoto } from '../../../test/factories';
import {
  pressButton,
  renderApp,
  advanceFrames,
  typeText,
} from '../../../test/renderApp';

const PORTRAIT = Dimensions.get('window');
const LANDSCAPE = { ...PORTRAIT, width: 844, height: 390 };
/** 4000 × 3000 px at a pixel ratio of 3. */
const FULL_LAYOUT_SIZE = { width: 1334, height: 1000 };

function setWindow(window) {
  Dimensions.set({ window, screen: window });
}

async function openPiece(photoCount = 1) {
  const photos = Array.from({ length: photoCount }, () => buildPhoto());
  const { phone } = await renderApp({ pieces: [{ photos }] });
  await pressButton(/5 pesetas/);
  return { phone, photos };
}

const openViewer = () => pressButton('View full screen');
const getToggle = () => screen.getByRole('switch', { name: 'Magnifier 2.5×' });
const toggleMagnifier = () => advanceFrames(() => fireEvent.press(getToggle()));
const getImageUri = testId => screen.getByTestId(testId).props.source.uri;

beforeEach(() => setWindow(PORTRAIT));

describe.each([
  ['the zoom image', 'viewer-full-image'],
  ['the lens image', 'viewer-lens-image'],
])('%s', (_name, testId) => {
  async function openMagnifier() {
    const scenario = await openPiece();
    await openViewer();
    await toggleMagnifier();
    return scenario;
  }

  it('reads the full file', async () => {
    const { phone } = await openMagnifier();

    const path = getImageUri(testId).replace('file://', '');
    expect(phone.files.readFile(path)).toBe('full');
  });

  it('is laid out at its pixel size, which iOS decodes to', async () => {
    await openMagnifier();

    expect(screen.getByTestId(testId)).toHaveStyle(FULL_LAYOUT_SIZE);
  });

  it('turns off the downsampling of Android', async () => {
    await openMagnifier();

    expect(screen.getByTestId(testId)).toHaveProp('resizeMethod', 'none');
  });

  it('keeps its layout size in landscape', async () => {
    await openMagnifier();

    await advanceFrames(() => setWindow(LANDSCAPE));

    expect(screen.getByTestId(testId)).toHaveStyle(FULL_LAYOUT_SIZE);
  });
});

describe('paging', () => {
  it('mounts the full file of the current photo only', async () => {
    const { photos } = await openPiece(3);
    await openViewer();

    await pressButton('Next photo');

    const uris = screen
      .getAllByTestId('viewer-full-image', { includeHiddenElements: true })
      .map(image => image.props.source.uri);
    expect(uris).toEqual([expect.stringContaining(photos[1].id)]);
  });

  it('takes the magnifier to the next photo', async () => {
    const { photos } = await openPiece(2);
    await openViewer();
    await toggleMagnifier();

    await pressButton('Next photo');

    expect(getImageUri('viewer-lens-image')).toContain(photos[1].id);
  });
});

describe('without the full file', () => {
  it('leaves the lens empty during the download', async () => {
    const { phone } = await openPiece();
    phone.holdRequests('GET /photos');
    await openViewer();

    await toggleMagnifier();

    expect(screen.getByText(/Loading full resolution/)).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'Magnified detail' })).toBeBusy();
    expect(screen.queryByTestId('viewer-lens-image')).toBeNull();
  });

  it('shows the cached copy offline, without the magnifier', async () => {
    const { phone } = await openPiece();
    await advanceFrames(() => phone.setOnline(false));

    await openViewer();

    expect(screen.getByTestId('viewer-medium-image')).toBeOnTheScreen();
    expect(screen.getByText(/^Offline: the magnifier/)).toBeOnTheScreen();
    expect(getToggle()).toBeDisabled();
  });

  it('downloads it when the connection returns', async () => {
    const { phone } = await openPiece();
    await advanceFrames(() => phone.setOnline(false));
    await openViewer();

    await advanceFrames(() => phone.setOnline(true));

    expect(screen.getByTestId('viewer-full-image')).toBeOnTheScreen();
  });

  it('retries a failed download', async () => {
    const { phone } = await openPiece();
    const stopFailing = phone.failRequests('GET /photos');
    await openViewer();
    stopFailing();

    await pressButton('Retry');

    expect(screen.getByTestId('viewer-full-image')).toBeOnTheScreen();
  });

  it('reports a file that the platform cannot decode', async () => {
    await openPiece();
    await openViewer();

    await advanceFrames(() =>
      fireEvent(screen.getByTestId('viewer-full-image'), 'error'),
    );

    expect(
      screen.getByText("Couldn't load the original photo."),
    ).toBeOnTheScreen();
  });
});

describe('an unsent photo', () => {
  async function openUnsentPhoto() {
    const { phone } = await renderApp();
    await advanceFrames(() => phone.setOnline(false));
    await pressButton('New piece');
    await pressButton('Gallery');
    await typeText('Denomination', '2 reales');
    await pressButton('Save');
    await pressButton(/2 reales/);
    await openViewer();
    return { phone };
  }

  it('is magnified from its original file offline', async () => {
    await openUnsentPhoto();

    await toggleMagnifier();

    expect(getImageUri('viewer-lens-image')).toContain('/unsent/');
  });

  it('is read from the cache once its upload has moved the file', async () => {
    const { phone } = await openUnsentPhoto();
    await advanceFrames(() => phone.setOnline(true));
    await toggleMagnifier();

    await advanceFrames(() =>
      fireEvent(screen.getByTestId('viewer-lens-image'), 'error'),
    );

    expect(getImageUri('viewer-lens-image')).toMatch(/\/cache\/.*_full/);
  });
});
