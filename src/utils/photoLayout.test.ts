import { buildPhoto } from '../../test/factories';
import { getPhotoLayout } from './photoLayout';

const CROPPED_PHOTO = buildPhoto({
  crop: { shape: 'disc', x: 500, y: 1000, width: 1000, height: 1000 },
});

it('offsets the medium rendition so that the crop fills the mask', () => {
  expect(getPhotoLayout(CROPPED_PHOTO, 'medium', 1).image).toEqual({
    left: '-50%',
    top: '-100%',
    width: '400%',
    height: '300%',
  });
});

it('does not crop a thumbnail twice', () => {
  expect(getPhotoLayout(CROPPED_PHOTO, 'thumb', 1).image).toEqual({
    left: '0%',
    top: '0%',
    width: '100%',
    height: '100%',
  });
});

it('fits the whole photo when no piece was located', () => {
  expect(getPhotoLayout(buildPhoto(), 'thumb', 1).mask).toEqual({
    width: '100%',
    height: '75%',
  });
});
