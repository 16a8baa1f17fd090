import type {proof as english} from '../en/proof';

export const proof: typeof english = {
  documentTitle: 'Ushahidi wa makabidhiano (PDF)',
  eventCount_one: 'Tukio {{count}}',
  eventCount_other: 'Matukio {{count}}',
  explanation:
    'Kwa mnunuzi, ofisi ya basi au polisi. Una picha na maelezo yako. Sehemu ya namba za simu imefichwa.',
  language: 'Lugha ya PDF',
  share: 'Tuma PDF',
  preparing: 'Inaandaa PDF…',
  offline: 'Ushahidi hutengenezwa kutoka rekodi ya sasa, hivyo unahitaji mtandao.',
  shareFailed: 'PDF haikutumwa. Jaribu tena.',
};
