import {randomUUID} from 'node:crypto';
import type {Dependencies} from '../../src/dependencies.ts';
import {storePhoto} from '../../src/modules/media/storePhoto.ts';
import type {NewParcel} from '../../src/modules/parcels/parcelSchemas.ts';
import {registerParcel} from '../../src/modules/parcels/registerParcel.ts';
import {renderProductPicture, type ProductPictureName} from '../productPictures.ts';
import {sampleGoods} from './sampleGoods.ts';

const destinations = [
  {destinationCity: 'Mwanza', office: 'Nyegezi office'},
  {destinationCity: 'Arusha', office: 'Kilombero stand'},
  {destinationCity: 'Dodoma', office: 'Nanenane stand'},
  {destinationCity: 'Mbeya', office: 'Uyole office'},
  {destinationCity: 'Morogoro', office: 'Msamvu stand'},
  {destinationCity: 'Tanga', office: 'Kange stand'},
  {destinationCity: 'Moshi', office: 'Main bus stand'},
  {destinationCity: 'Iringa', office: 'Igumbilo stand'},
  {destinationCity: 'Zanzibar', office: 'Malindi port'},
];
const buyerNames = [
  'Asha',
  'Baraka',
  'Rehema',
  'Juma',
  'Upendo',
  'Hamisi',
  'Zawadi',
  'Elia',
  'Mwajuma',
  'Godfrey',
  'Halima',
];
const carrierPhones = ['+255713333560', '+255688420014', '+255767905331', '+255655210877'];
const buyerPrefixes = ['754', '682', '715', '767', '622'];

const renderedPictures = new Map<ProductPictureName, Promise<Buffer>>();

function getCyclicItem<Item>(items: Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error('items must not be empty.');
  return item;
}

export async function storeSamplePhoto(
  dependencies: Dependencies,
  sellerId: string,
  name: ProductPictureName,
): Promise<string> {
  const image = renderedPictures.get(name) ?? renderProductPicture(name);
  renderedPictures.set(name, image);
  return storePhoto(dependencies, {sellerId, image: await image, source: 'camera'});
}

/** Registers the parcel at `index` of an endless sequence of varied samples. */
export async function registerSampleParcel(
  dependencies: Dependencies,
  sellerId: string,
  index: number,
  overrides: Partial<NewParcel> = {},
) {
  const {picture, ...goods} = getCyclicItem(sampleGoods, index);
  const buyerIndex = index % (2 * buyerNames.length);
  const {parcel} = await registerParcel(dependencies, sellerId, {
    id: randomUUID(),
    ...goods,
    ...getCyclicItem(destinations, buyerIndex),
    photoKeys: [await storeSamplePhoto(dependencies, sellerId, picture)],
    buyerPhone: `+255${getCyclicItem(buyerPrefixes, buyerIndex)}${111_218 + buyerIndex * 37_689}`,
    buyerName: buyerNames[buyerIndex],
    mode: 'carrier',
    carrierPhone: getCyclicItem(carrierPhones, index),
    ...overrides,
  });
  return parcel;
}
