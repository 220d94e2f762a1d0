import { fireEvent, screen, within } from '@testing-library/react-native';
import { Image } from 'react-native';
import { buildPhoto } from '../../../test/factories';
import {
  launchApp,
  pressButton,
  selectOption,
  advanceFrames,
  typeText,
} from '../../../test/renderApp';
import { createScenario } from '../../../test/scenario';

const TILE_LABEL = /Spain, 1975/;
const CARD_MENU_ITEM = /^Share as image/;
const WATERMARK_MENU_ITEM = /^Send photo with watermark/;

function createPieceScenario(fields = {}, watermarkText = 'Coll-X') {
  return createScenario({
    user: { watermarkText },
    pieces: [
      { countryCode: 'ES', year: 1975, photos: [buildPhoto()], ...fields },
    ],
  });
}

async function openPiece(fields, watermarkText) {
  const scenario = await createPieceScenario(fields, watermarkText);
  await launchApp(scenario.phone);
  await pressButton(TILE_LABEL);
  return scenario;
}

/** Only the thumbnail of the photo is on the phone. */
async function openPieceOffline() {
  const { phone } = await createPieceScenario();
  await launchApp(phone);
  await advanceFrames(() => phone.setOnline(false));
  await pressButton(TILE_LABEL);
}

async function openPreview(menuItem) {
  await pressButton('Share');
  await pressButton(menuItem);
}

const getPreview = () => screen.getByLabelText('Preview of the image');
const getPhoto = () => within(getPreview()).UNSAFE_getByType(Image);
const loadPhoto = () => advanceFrames(() => fireEvent(getPhoto(), 'load'));

describe('Share as image', () => {
  it('shows the public facts and no price or private field', async () => {
    await openPiece({
      condition: 'xf',
      pricePaid: '38.00',
      sellingPrice: '55.00',
      notes: 'In the safe',
    });

    await openPreview(CARD_MENU_ITEM);

    const texts = within(getPreview())
      .getAllByText(/./)
      .map(text => text.props.children);
    expect(texts).toEqual([
      'exergo',
      'Coin',
      '5 pesetas',
      'Spain · 1975',
      'XF',
      'Condition',
    ]);
  });

  it('names a medal by its title', async () => {
    await openPiece({ type: 'medal', denomination: null, title: 'Regata' });

    await openPreview(CARD_MENU_ITEM);

    expect(within(getPreview()).getByText('Regata')).toBeOnTheScreen();
  });

  it('cannot be shared before the photo is drawn', async () => {
    await openPiece();

    await openPreview(CARD_MENU_ITEM);

    expect(screen.getByRole('button', { name: 'Share image' })).toBeDisabled();
  });

  it('shares a JPEG named after the piece', async () => {
    const { phone } = await openPiece();
    await openPreview(CARD_MENU_ITEM);
    await loadPhoto();

    await pressButton('Share image');

    expect(phone.shareSheet.shareFile).toHaveBeenCalledWith({
      path: await phone.viewCapture.captureView.mock.results[0].value,
      name: 'exergo-5-pesetas-spain-1975.jpg',
      mimeType: 'image/jpeg',
    });
  });

  it('shares a piece without a photo', async () => {
    const { phone } = await openPiece({ photos: [] });
    await openPreview(CARD_MENU_ITEM);

    await pressButton('Share image');

    expect(phone.shareSheet.shareFile).toHaveBeenCalledTimes(1);
  });

  it('waits for the photo that the user chooses instead', async () => {
    const photos = [buildPhoto(), buildPhoto()];
    await openPiece({ photos });
    await openPreview(CARD_MENU_ITEM);
    await loadPhoto();

    await selectOption('Photo 2 of 2');

    expect(getPhoto().props.source.uri).toContain(`${photos[1].id}_full`);
    expect(screen.getByRole('button', { name: 'Share image' })).toBeDisabled();
  });

  it('waits again for a photo that the user returns to', async () => {
    await openPiece({ photos: [buildPhoto(), buildPhoto()] });
    await openPreview(CARD_MENU_ITEM);
    await loadPhoto();

    await selectOption('Photo 2 of 2');
    await selectOption('Photo 1 of 2');

    expect(screen.getByRole('button', { name: 'Share image' })).toBeDisabled();
  });

  it('uses the thumbnail offline, and says so', async () => {
    await openPieceOffline();

    await openPreview(CARD_MENU_ITEM);

    expect(getPhoto().props.source.uri).toContain('/thumbnails/');
    expect(screen.getByText(/uses a smaller copy/)).toBeOnTheScreen();
  });

  it('can be shared without any copy of the photo', async () => {
    const { phone } = await createPieceScenario();
    phone.failRequests('GET /photos');
    await launchApp(phone);
    await pressButton(TILE_LABEL);

    await openPreview(CARD_MENU_ITEM);

    expect(screen.getByText(/share the card without it/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Share image' })).toBeEnabled();
  });

  it('uses the medium copy when the full file cannot be decoded', async () => {
    await openPiece();
    await openPreview(CARD_MENU_ITEM);

    await advanceFrames(() => fireEvent(getPhoto(), 'error'));

    expect(getPhoto().props.source.uri).toContain('_medium');
  });

  it('removes the capture after sharing', async () => {
    const { phone } = await openPiece({ photos: [] });
    await openPreview(CARD_MENU_ITEM);

    await pressButton('Share image');

    const path = await phone.viewCapture.captureView.mock.results[0].value;
    expect(await phone.files.exists(path)).toBe(false);
  });

  it('reports a failed capture', async () => {
    const { phone } = await openPiece({ photos: [] });
    phone.viewCapture.captureView.mockRejectedValue(new Error('No memory'));
    await openPreview(CARD_MENU_ITEM);

    await pressButton('Share image');

    expect(screen.getByText(/Couldn't share the image/)).toBeOnTheScreen();
  });
});

describe('Send photo with watermark', () => {
  it('asks for a missing text and continues with it', async () => {
    const { phone } = await openPiece({}, '');
    await openPreview(WATERMARK_MENU_ITEM);

    await typeText('Watermark text', 'Coll-Y');
    await pressButton('Save');
    await loadPhoto();
    await pressButton('Send photo');

    expect(within(getPreview()).getByText('Coll-Y')).toBeOnTheScreen();
    expect(phone.shareSheet.shareFile).toHaveBeenCalledTimes(1);
  });

  it('cannot be sent without a text', async () => {
    await openPiece({}, '');
    await openPreview(WATERMARK_MENU_ITEM);

    await pressButton('Close');

    expect(screen.queryByRole('button', { name: 'Send photo' })).toBeNull();
    expect(screen.getByText('Add your watermark')).toBeOnTheScreen();
  });

  it('uses the medium copy offline, and says so', async () => {
    const { phone } = await openPiece();
    await advanceFrames(() => phone.setOnline(false));

    await openPreview(WATERMARK_MENU_ITEM);

    expect(getPhoto().props.source.uri).toContain('_medium');
    expect(screen.getByText(/uses a smaller copy/)).toBeOnTheScreen();
  });

  it('needs a connection when only the thumbnail is cached', async () => {
    await openPieceOffline();

    await openPreview(WATERMARK_MENU_ITEM);

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });

  it('says so when another device removes the photo', async () => {
    const { phone, server, user, pieces } = await openPiece();
    await openPreview(WATERMARK_MENU_ITEM);

    server.pieces.replacePhotos(user, pieces[0].id, []);
    await advanceFrames(() => phone.receiveEvent('pieces'));

    expect(screen.getByText('Nothing to share')).toBeOnTheScreen();
  });
});
