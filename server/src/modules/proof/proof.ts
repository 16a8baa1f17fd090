import type {Dependencies} from '../../dependencies.ts';
import type {Language} from '../../lib/language.ts';
import {getParcelUrl} from '../../lib/publicUrls.ts';
import type {ParcelState} from '../parcels/parcelRules.ts';
import {getSeller, requireProfile, type ProfiledSeller} from '../sellers/sellerQueries.ts';
import {prepareTypedTexts} from './prepareTypedTexts.ts';
import {loadProofPhotos, type ProofPhoto} from './proofPhotos.ts';
import {proofTexts, type ProofTexts} from './proofTexts.ts';

/** Everything that the PDF shows. */
export interface Proof extends ParcelState {
  seller: ProfiledSeller;
  /** True if a typed text lost characters that the font lacks. */
  hasOmission: boolean;
  photos: ProofPhoto[];
  publicUrl: string;
  language: Language;
  texts: ProofTexts;
}

export async function loadProof(
  dependencies: Dependencies,
  state: ParcelState,
  language: Language,
): Promise<Proof> {
  const {config, database} = dependencies;
  const seller = requireProfile(await getSeller(database, state.parcel.sellerId));
  const printableState = {...state, ...prepareTypedTexts(state, seller)};
  return {
    ...printableState,
    photos: await loadProofPhotos(dependencies, printableState),
    publicUrl: getParcelUrl(config, state.parcel.code),
    language,
    texts: proofTexts[language],
  };
}
