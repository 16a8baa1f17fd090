import type {Dependencies} from '../../dependencies.ts';
import type {Language} from '../../lib/language.ts';
import {getParcelUrl} from '../../lib/publicUrls.ts';
import type {ParcelState} from '../parcels/parcelRules.ts';
import {getSeller, requireProfile, type ProfiledSeller} from '../sellers/sellerQueries.ts';
import {loadProofPhotos, type ProofPhoto} from './proofPhotos.ts';
import {proofTexts, type ProofTexts} from './proofTexts.ts';

/** Everything that the PDF shows. */
export interface Proof extends ParcelState {
  seller: ProfiledSeller;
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
  return {
    ...state,
    seller: requireProfile(await getSeller(database, state.parcel.sellerId)),
    photos: await loadProofPhotos(dependencies, state),
    publicUrl: getParcelUrl(config, state.parcel.code),
    language,
    texts: proofTexts[language],
  };
}
