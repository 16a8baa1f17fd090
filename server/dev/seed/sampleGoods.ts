import type {GoodsPictureName} from '../productPictures.ts';

export interface SampleGoods {
  picture: GoodsPictureName;
  description: string;
  declaredValueTzs: number;
}

export const sampleGoods: SampleGoods[] = [
  {picture: 'shoes', description: 'Running shoes, 2 pairs', declaredValueTzs: 145_000},
  {picture: 'dress', description: 'Kitenge dresses, 4', declaredValueTzs: 180_000},
  {picture: 'headphones', description: 'Wireless headphones', declaredValueTzs: 95_000},
  {picture: 'handbag', description: 'Leather handbag', declaredValueTzs: 85_000},
  {picture: 'fabric', description: 'Wax print fabric, 12 yards', declaredValueTzs: 72_000},
  {picture: 'watch', description: 'Wristwatch in gift box', declaredValueTzs: 120_000},
  {picture: 'cosmetics', description: 'Shea butter skincare set', declaredValueTzs: 58_000},
  {picture: 'phone', description: 'Smartphone, 128 GB', declaredValueTzs: 430_000},
  {picture: 'basket', description: 'Woven Iringa baskets, 3', declaredValueTzs: 66_000},
  {picture: 'honey', description: 'Tabora honey, 6 jars', declaredValueTzs: 90_000},
  {picture: 'speaker', description: 'Bluetooth speaker', declaredValueTzs: 110_000},
  {picture: 'coffee', description: 'Roasted coffee, 5 kg', declaredValueTzs: 125_000},
  {picture: 'books', description: 'Form 2 textbooks, 8', declaredValueTzs: 104_000},
  {picture: 'laptop', description: 'Refurbished laptop', declaredValueTzs: 780_000},
];
