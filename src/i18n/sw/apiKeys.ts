import type {apiKeys as english} from '../en/apiKeys';

export const apiKeys: typeof english = {
  title: 'Funguo za API',
  upgrade: {
    title: 'Ni sehemu ya mpango wa Biashara',
    message: 'Kwa ufunguo, tovuti yako inaweza kuonyesha mizigo iliyopokelewa na beji zako.',
    paused: 'Funguo hizi hazifanyi kazi bila mpango wa Biashara. Zitafanya kazi tena ukiulipia.',
    action: 'Angalia mipango',
  },
  empty: {
    title: 'Bado huna funguo',
    message: 'Tengeneza ufunguo umpe anayetengeneza tovuti yako, ili sifa zako zionekane huko.',
  },
  list: 'Funguo zako',
  suffix: 'Unaishia na {{suffix}}',
  lastUsed: 'Mara ya mwisho: {{time}}',
  neverUsed: 'Haujatumika',
  limitReached: 'Umefikia idadi ya juu ya funguo. Batilisha mmoja ili utengeneze mwingine.',
  usage: {
    title: 'Kwa mtengenezaji wa tovuti',
    limit:
      'Ufunguo unaruhusu maombi {{requests}} kwa dakika. Uweke kwenye seva, si kwenye ukurasa.',
  },
  create: {
    action: 'Tengeneza ufunguo',
    name: 'Jina la ufunguo',
    placeholder: 'Mfano: Tovuti yangu',
    hint: 'Ni wewe tu unayeliona. Linatofautisha funguo zako.',
    nameRequired: 'Upe ufunguo jina.',
    submit: 'Tengeneza',
  },
  created: {
    title: 'Ufunguo wako mpya',
    warning: 'Unaonyeshwa mara hii tu. Utume au unakili sasa.',
    unsaved: 'Hifadhi ufunguo kwanza, kisha gusa “Nimeuhifadhi”.',
    share: 'Tuma ufunguo',
    done: 'Nimeuhifadhi',
  },
  revoke: {
    label: 'Batilisha {{name}}',
    title: 'Batilisha ufunguo huu?',
    message: 'Tovuti inayotumia “{{name}}” itaacha kupata sifa zako mara moja. Huwezi kuurudisha.',
    confirm: 'Batilisha ufunguo',
    done: 'Ufunguo umebatilishwa',
  },
};
