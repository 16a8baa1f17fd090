import {publicEnglish} from './publicEnglish.ts';
import {publicSwahili} from './publicSwahili.ts';

export const publicTexts = {en: publicEnglish, sw: publicSwahili};
