import { screen } from '@testing-library/react-native';
import { buildPhoto } from '../../../test/factories';
import { openSellerConsole } from '../../../test/openShop';
import {
  advanceFrames,
  getField,
  pressButton,
  selectOption,
  typeText,
} from '../../../test/renderApp';

async function fillNewItem({ photoCount = 0 } = {}) {
  const scenario = await openSellerConsole();
  const { phone } = scenario;
  await pressButton('New item');
  await typeText('Title', 'Duro');
  await typeText('Price', '12,50');
  phone.imagePicker.pickPhotos.mockResolvedValue(
    phone.createPickResult(photoCount),
  );
  await pressButton('Gallery');
  return scenario;
}

async function openItem(fields = {}) {
  const scenario = await openSellerConsole({ items: [fields] });
  await pressButton('Duro');
  return { ...scenario, item: scenario.items[0] };
}

/** Publishes an item with two photos, of which only the first is uploaded. */
async function failSecondUpload() {
  const scenario = await fillNewItem({ photoCount: 2 });
  const stopFailing = scenario.phone.interceptRequests(
    'POST /photos',
    forward =>
      scenario.items[0].photos.length === 0
        ? forward()
        : Promise.reject(new Error('Network Error')),
  );
  await pressButton('Publish');
  stopFailing();
  return scenario;
}

async function replaceFirstPhoto() {
  await pressButton(/^Photo 1 of/);
  await pressButton('Remove photo');
  await pressButton('Gallery');
}

describe('a new item', () => {
  it('is listed after it is published', async () => {
    await fillNewItem();

    await pressButton('Publish');

    expect(screen.getByRole('button', { name: 'Duro' })).toHaveTextContent(
      /€12\.50/,
    );
  });

  it('cannot be published until the picked photos have arrived', async () => {
    const { phone } = await fillNewItem();
    phone.imagePicker.pickPhotos.mockReturnValue(new Promise(() => {}));

    await pressButton('Gallery');

    expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
  });

  it('stores measurements and mintage in the format of the API', async () => {
    const { items } = await fillNewItem();
    await typeText('Weight (g)', '24,5');
    await typeText('Mintage', '3.144.000');

    await pressButton('Publish');

    expect(items).toMatchObject([{ weightGrams: '24.5', mintage: '3144000' }]);
  });

  it.each([
    ['Title', ' ', /Fill in this field/],
    ['Price', '', /Fill in this field/],
    ['Price', '-3', /Enter 0 or more/],
    ['Stock', '100000', /The maximum is 99,999/],
    ['Weight (g)', 'heavy', /Enter a number above 0/],
  ])('rejects %s "%s" with the reason', async (label, text, expected) => {
    const { items } = await fillNewItem();
    await typeText(label, text);

    await pressButton('Publish');

    expect(screen.getByRole('alert')).toHaveTextContent(expected);
    expect(items).toEqual([]);
  });

  it('has a return key that ends at the last field of its category', async () => {
    await fillNewItem();

    await selectOption('Material');

    expect(getField('Reference')).toHaveProp('returnKeyType', 'next');
    expect(getField('Composition')).toHaveProp('returnKeyType', 'done');
  });

  it('ignores a field that its category does not have', async () => {
    const { items } = await fillNewItem();
    await typeText('Weight (g)', 'heavy');
    await selectOption('Publication');

    await pressButton('Publish');

    expect(items).toMatchObject([
      { category: 'publication', weightGrams: null },
    ]);
  });

  it('is not discarded without a confirmation', async () => {
    await fillNewItem();

    await pressButton('Cancel');
    await pressButton('Keep editing');

    expect(getField('Title')).toHaveDisplayValue('Duro');
  });
});

describe('a failed upload', () => {
  it('names the photo', async () => {
    await failSecondUpload();

    expect(screen.getByRole('alert')).toHaveTextContent(
      /Photo 2 wasn't uploaded/,
    );
  });

  it('keeps the incomplete item out of the shop', async () => {
    const { items } = await failSecondUpload();

    expect(items).toMatchObject([{ status: 'archived' }]);
  });

  it('is resumed by the next save, with the edits made since', async () => {
    const { items } = await failSecondUpload();
    await typeText('Stock', '3');

    await pressButton('Publish');

    expect(items).toMatchObject([
      { status: 'active', stock: 3, photos: [{}, {}] },
    ]);
  });

  it('leaves the photo that it was to replace', async () => {
    const photo = buildPhoto();
    const { item, phone } = await openItem({ photos: [photo] });
    await replaceFirstPhoto();
    phone.failRequests('POST /photos');

    await pressButton('Save');

    expect(item.photos).toEqual([photo]);
  });
});

describe('an existing item', () => {
  it('keeps a field that another device changed during the edit', async () => {
    const { item } = await openItem();
    await typeText('Price', '15');
    item.description = 'Toned';

    await pressButton('Save');

    expect(item).toMatchObject({ price: '15.00', description: 'Toned' });
  });

  it('stores an edit that is reverted after a lost response', async () => {
    const { item, phone } = await openItem({ price: '10.00' });
    const stopDropping = phone.dropResponses('PATCH /shop/items');
    await typeText('Price', '15');
    await pressButton('Save');
    stopDropping();

    await typeText('Price', '10');
    await pressButton('Save');

    expect(item.price).toBe('10.00');
  });

  it('has one of its eight photos replaced', async () => {
    const photos = Array.from({ length: 8 }, () => buildPhoto());
    const { item } = await openItem({ photos: [...photos] });
    await replaceFirstPhoto();

    await pressButton('Save');

    expect(item.photos).toEqual([...photos.slice(1), expect.anything()]);
  });

  it('keeps the new order of its photos', async () => {
    const [obverse, reverse] = [buildPhoto(), buildPhoto()];
    const { item } = await openItem({ photos: [obverse, reverse] });
    await pressButton('Photo 2 of 2');
    await pressButton('Make it the main photo');

    await pressButton('Save');

    expect(item.photos).toEqual([reverse, obverse]);
  });
});

describe('stock that an order reserves during an edit', () => {
  it('is kept when the order arrives during the save', async () => {
    const { item, phone } = await openItem({ stock: 1 });
    await typeText('Stock', '2');
    phone.interceptRequests('PATCH /shop/items', forward => {
      item.stock = 0;
      return forward();
    });

    await pressButton('Save');

    expect(item.stock).toBe(0);
  });

  it('stays reserved when another field is saved', async () => {
    const { item, phone } = await openItem({ stock: 1 });
    await typeText('Price', '15');
    item.stock = 0;
    await advanceFrames(() => phone.receiveEvent('shop_items'));

    await pressButton('Save');

    expect(item).toMatchObject({ price: '15.00', stock: 0 });
  });

  it('is reported instead of overwritten', async () => {
    const { item } = await openItem({ stock: 1 });
    await typeText('Stock', '2');
    item.stock = 0;

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/just changed to 0/);
    expect(item.stock).toBe(0);
  });

  it('stores the value that the seller saves after the report', async () => {
    const { item } = await openItem({ stock: 1 });
    await typeText('Stock', '2');
    item.stock = 0;
    await pressButton('Save');

    await typeText('Stock', '1');
    await pressButton('Save');

    expect(item.stock).toBe(1);
  });

  it('stays reserved when a publication is retried after a lost response', async () => {
    const { items, phone } = await fillNewItem();
    const stopDropping = phone.dropResponses('PATCH /shop/items');
    await pressButton('Publish');
    stopDropping();
    items[0].stock = 0;

    await pressButton('Publish');

    expect(items).toMatchObject([{ stock: 0 }]);
  });
});

describe('the item list', () => {
  it('archives an item', async () => {
    await openSellerConsole({ items: [{}] });

    await pressButton('Actions for Duro');
    await pressButton('Archive');

    expect(screen.getByText('Nothing on sale yet')).toBeOnTheScreen();
  });

  it('restores an archived item', async () => {
    const { items } = await openSellerConsole({
      items: [{ status: 'archived' }],
    });
    await selectOption('Archived');

    await pressButton('Actions for Duro');
    await pressButton('Restore');

    expect(items[0].status).toBe('active');
  });

  it('reports a failure to archive', async () => {
    const { phone } = await openSellerConsole({ items: [{}] });
    phone.failRequests('PATCH /shop/items');

    await pressButton('Actions for Duro');
    await pressButton('Archive');

    expect(screen.getByText(/The server had a problem/)).toBeOnTheScreen();
  });
});
