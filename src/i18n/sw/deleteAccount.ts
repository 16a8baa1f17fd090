import type {deleteAccount as english} from '../en/deleteAccount';

export const deleteAccount: typeof english = {
  warningTitle: 'Hatua hii hairudishwi',
  warning: 'Kwanza pakua orodha ya mizigo yako na tuma ushahidi unaoweza kuuhitaji.',
  goes: 'Vitakavyofutwa',
  stays: 'Vitakavyobaki',
  items: {
    profile: {
      title: 'Wasifu wako',
      subtitle: 'Jina, namba ya simu, ukurasa wa umma, beji na vitambulisho',
    },
    parcels: {
      title: 'Mizigo ambayo haijakabidhiwa',
      subtitle: 'Na iliyo njiani haitaweza kuthibitishwa tena',
    },
    details: {
      title: 'Picha, maelezo na namba zote',
      subtitle: 'Pia namba ulizohifadhi, taarifa na funguo za API',
    },
    plan: {title: 'Mpango wako', subtitle: 'Siku zilizobaki hazirudishiwi pesa'},
    records: {
      title: 'Rekodi ya kila makabidhiano',
      subtitle: 'Namba ya mzigo, unakokwenda, thamani, hali na muda, bila jina lako',
    },
    disputes: {
      title: 'Ushahidi wa mgogoro ulio wazi',
      subtitle: 'Picha zake na namba za walioripoti, hadi ufungwe',
    },
    payments: {title: 'Kiasi na tarehe za malipo', subtitle: 'Bila namba ya mlipaji'},
    reservations: {
      title: 'Namba na jina la mtumiaji, vikiwa vimefichwa',
      subtitle: 'Ili mtu asichukue jina lako na mizigo ya bure isianze upya',
    },
  },
  offline: 'Kufuta akaunti kunahitaji mtandao.',
  sendCode: 'Nitumie namba',
  codeTitle: 'Thibitisha kwa namba',
  finalWarning: 'Picha, maelezo na ukurasa wako wa umma vitafutwa kabisa.',
  confirm: 'Futa akaunti yangu',
  keep: 'Baki na akaunti',
  deleted: 'Akaunti yako imefutwa.',
};
