import type { en } from '../en';
import auth from './auth.json';
import batch from './batch.json';
import collection from './collection.json';
import common from './common.json';
import editor from './editor.json';
import errors from './errors.json';
import insights from './insights.json';
import photos from './photos.json';
import piece from './piece.json';
import seller from './seller.json';
import settings from './settings.json';
import shareImage from './shareImage.json';
import sharing from './sharing.json';
import shop from './shop.json';
import spreadsheets from './spreadsheets.json';
import sync from './sync.json';
import validation from './validation.json';
import viewer from './viewer.json';

export const es: typeof en = {
  auth,
  batch,
  collection,
  common,
  editor,
  errors,
  insights,
  photos,
  piece,
  seller,
  settings,
  shareImage,
  sharing,
  shop,
  spreadsheets,
  sync,
  validation,
  viewer,
};
