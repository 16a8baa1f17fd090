import type {privacyEnglish} from './privacyEnglish.ts';
import {retention} from './retention.ts';

export const privacySwahili: typeof privacyEnglish = {
  title: 'Sera ya faragha',
  introduction:
    'Kabidhi huhifadhi kinachohitajika kuthibitisha nani alishika mzigo. Ukurasa huu unaeleza ni nini, nani anaweza kukiona, na kwa muda gani.',
  formatOperator: name => `Kabidhi inaendeshwa na ${name}, anayewajibika kwa taarifa zako.`,
  contact: 'Maswali au maombi kuhusu taarifa zako:',
  sections: {
    public: {
      title: 'Kinachoonekana kwa kila mtu',
      items: [
        'Kwa namba ya mzigo: mji unakokwenda, hatua na hali yake, aina na muda wa kila tukio, na jina la mtumiaji na beji za muuzaji.',
        'Kwenye ukurasa wa muuzaji, na kupitia API yetu ya sifa: jina la mtumiaji, mji, beji, idadi ya mizigo na wanunuzi, na tarehe aliyojiunga.',
        'Picha huwa wazi pale tu mkaguzi anapoitoa wakati wa mgogoro, na hadi mgogoro huo ufungwe. Namba za simu, maelezo na thamani havionyeshwi.',
      ],
    },
    sellers: {
      title: 'Kama wewe ni muuzaji',
      items: [
        'Hadi utakapofuta akaunti, tunahifadhi namba yako ya simu, jina, jina la mtumiaji, mji, taarifa zako, namba na majina unayoweka, na kila mzigo pamoja na maelezo, thamani, picha na historia yake.',
        `Tunaondoa taarifa za mahali na kamera kwenye kila picha. Picha uliyopakia bila kuitumia hufutwa baada ya siku ${retention.unattachedUploadDays}.`,
        'Kwa malipo ya mpango tunahifadhi kiasi, tarehe, kumbukumbu na namba iliyolipa. Hatuoni kamwe namba yako ya siri ya pesa.',
        `Namba za kuingia huhifadhiwa zikiwa zimefichwa, na hufutwa saa ${retention.signInCodeHours} baada ya jaribio lako la mwisho. Usipotumia programu kwa siku ${retention.idleSessionDays}, utahitaji kuingia upya.`,
        'Programu haisomi majina yaliyo kwenye simu yako wala mahali ulipo. Ukitoka, mizigo, rasimu na picha zake hufutwa kwenye simu yako.',
      ],
    },
    recipients: {
      title: 'Kama wewe ni mnunuzi au msafirishaji',
      items: [
        'Muuzaji hutupa namba yako ya simu, na wakati mwingine jina lako, ili tukutumie SMS kuhusu mzigo wake. Tunavihifadhi hadi muuzaji afute akaunti yake. Namba za uthibitisho huhifadhiwa zikiwa zimefichwa.',
        'Ukiripoti tatizo, ujumbe wako huwa sehemu ya historia ya mzigo. Muuzaji na wakaguzi wetu wanaweza kuusoma. Namba yako hubaki na mgogoro hadi ufungwe, ili tukutumie uamuzi.',
        `Ombi la kusitisha na namba yake ya jibu hufutwa siku ${retention.cancelRequestDays} baada ya muda wake kuisha. Jibu lako hubaki kwenye historia.`,
        `SMS inayokuja kwako hufutwa ikishatumwa, au baada ya saa ${retention.queuedSmsHours} ikishindikana. Kumbukumbu iliyofichwa ya kila SMS yako hubaki kwa siku ${retention.smsReceiptDays}, ili ihesabiwe mara moja tu.`,
      ],
    },
    verification: {
      title: 'Ukihakiki utambulisho wako',
      items: [
        'Uhakiki ni wa hiari, na tunaomba ridhaa yako kwanza.',
        `Picha yako na picha ya leseni hufutwa siku ${retention.verificationImageDays} baada ya ukaguzi, au mapema ukituma upya.`,
        'Namba yako ya NIDA huhifadhiwa ikiwa imesimbwa hadi utume upya au ufute akaunti. Wakaguzi huiona tu wakati ombi lako linasubiri.',
      ],
    },
    access: {
      title: 'Wengine wanaoona taarifa zako',
      items: [
        'Wakaguzi wa Kabidhi wanaweza kufungua mizigo, picha na nyaraka za utambulisho. Kila wanapoangalia, hurekodiwa kwenye kumbukumbu ya kudumu isiyo na namba za simu, maelezo wala majina ya wauzaji, wanunuzi au wasafirishaji.',
        'Muuzaji anaweza kutuma ushahidi wa mzigo wenye picha, maelezo na namba zilizofichwa kiasi, na kupakua mizigo yake ikiwa na namba kamili.',
        'Mtoa huduma wetu wa SMS hupokea kila ujumbe na namba yake. Mtoa huduma wa malipo hupokea namba inayolipa na kiasi.',
        'Programu ikikwama, Firebase Crashlytics, huduma ya Google, hupokea sehemu ya programu iliyokwama, aina ya simu na kitambulisho cha usakinishaji. Hatuambatishi majina, namba wala taarifa za mizigo.',
        'Kurasa hizi za umma hazitumii vidakuzi wala vifuatiliaji.',
      ],
    },
    deletion: {
      title: 'Muuzaji akifuta akaunti yake',
      items: [
        'Namba yake ya simu, jina, namba alizohifadhi, taarifa, nyaraka za utambulisho, maelezo na picha hufutwa, pamoja na namba za wanunuzi na wasafirishaji wake. Mizigo isiyokabidhiwa hufutwa.',
        'Mizigo mingine hubaki na namba yake, mji, thamani, hatua, na aina na muda wa matukio, hivyo kurasa zake za umma bado hufunguka.',
        'Mgogoro ulio wazi hubaki na picha zake na namba za walioripoti tatizo hadi ufungwe.',
        'Kiasi, tarehe na kumbukumbu za malipo hubaki, bila namba iliyolipa.',
        'Namba ya simu na kila jina la mtumiaji hubaki vikiwa vimefichwa, ili mizigo ya bure isianze upya na mtu mwingine asichukue jina hilo.',
      ],
    },
    backups: {
      title: 'Nakala za akiba',
      items: [
        'Chochote kilichofutwa kinaweza kubaki kwenye nakala zetu za akiba hadi zibadilishwe. Nakala hizo hutumika tu kurejesha huduma baada ya hitilafu.',
      ],
    },
  },
};
