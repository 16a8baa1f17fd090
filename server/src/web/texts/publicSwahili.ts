import type {publicEnglish} from './publicEnglish.ts';

export const publicSwahili: typeof publicEnglish = {
  languageName: 'Kiswahili',
  footer: {
    disclaimer:
      'Kabidhi hurekodi makabidhiano. Haishiki pesa, haisafirishi mizigo wala haitoi bima.',
    lookup: 'Angalia mzigo',
    privacy: 'Faragha',
  },
  home: {
    title: 'Ushahidi wa kila makabidhiano',
    introduction:
      'Kabidhi hurekodi nani alishika mzigo ukiwa safarini Tanzania. Weka namba ya mzigo uone kila makabidhiano.',
    stepsTitle: 'Inavyofanya kazi',
    photosCaption: 'Picha',
    pinCaption: 'Kwa SMS',
    steps: {
      register: {
        title: 'Muuzaji anasajili mzigo',
        body: 'Bidhaa hupigwa picha kwenye programu ya Kabidhi, na mzigo hupewa namba yake.',
      },
      pickup: {
        title: 'Msafirishaji anathibitisha',
        body: 'Hupokea namba ya uthibitisho kwa SMS na kumwonyesha muuzaji. Simu yoyote inafaa.',
      },
      collection: {
        title: 'Mnunuzi anathibitisha',
        body: 'Hupokea namba ya uthibitisho kwa SMS, na huitoa tu baada ya kupokea na kukagua mzigo.',
      },
    },
  },
  lookup: {
    label: 'Namba ya mzigo',
    hint: 'Ipo kwenye stika na kwenye SMS yako.',
    submit: 'Angalia mzigo',
    notFoundTitle: 'Mzigo haujapatikana',
    notFoundBody: 'Kama namba ni sahihi, mwombe muuzaji akutumie kiungo cha mzigo wako.',
    errors: {
      empty: 'Weka namba ya mzigo.',
      tooShort: 'Namba hii ni fupi mno. Namba ya mzigo ina alama 7, kama MWZ-7K4Q.',
      tooLong: 'Namba hii ni ndefu mno. Namba ya mzigo ina alama 7, kama MWZ-7K4Q.',
      malformed: 'Namba ya mzigo ina herufi 3, kisha alama 4 zisizo na A, E, I, O, U, 0 wala 1.',
      unknown: 'Hakuna mzigo wenye namba hii. Kagua kila alama.',
    },
  },
  parcel: {
    formatDestination: city => `Kwenda ${city}`,
    notHandedOver: 'Mzigo huu bado haujakabidhiwa.',
    pickedUp: 'Msafirishaji amethibitisha kupokea kwa namba ya SMS.',
    oneHandover: 'Mnunuzi amethibitisha kupokea kwa namba ya SMS.',
    twoHandovers: 'Makabidhiano yote mawili yamethibitishwa kwa namba ya SMS.',
    allHandovers: 'Makabidhiano yote yamethibitishwa kwa namba ya SMS.',
    lastWithSeller: 'Mara ya mwisho ulikuwa kwa muuzaji.',
    lastWithCarrier: 'Mara ya mwisho ulikuwa kwa msafirishaji.',
    history: 'Historia',
    timeZone: 'Muda wa Tanzania',
    formatWrongPinCount: count => `Namba ya uthibitisho imekosewa mara ${count}`,
    deletedSeller: 'Muuzaji amefunga akaunti yake.',
    disputeOpen: 'Mgogoro kuhusu mzigo huu unachunguzwa.',
    releasedPhotos: 'Picha zilizotolewa kwa ajili ya mgogoro',
    releasedPhotosBody: 'Mkaguzi wa Kabidhi ameziweka wazi hadi mgogoro utakapofungwa.',
    formatPhotoLabel: position => `Picha iliyotolewa ya ${position}`,
    problemTitle: 'Kuna tatizo na mzigo huu?',
    problemInstruction: 'Kama wewe ni mnunuzi au msafirishaji wake, tuma',
    problemKeyword: 'TATIZO',
    formatProblemRecipient: replyNumber =>
      `na kilichotokea kwenda ${replyNumber}, kwa simu iliyopokea SMS yetu.`,
    writeSms: 'Andika SMS',
  },
  seller: {
    formatMemberSince: month => `Mwanachama tangu ${month}`,
    formatDeliveries: count => (count === 1 ? 'Mzigo uliopokelewa' : 'Mizigo iliyopokelewa'),
    formatBuyers: count => (count === 1 ? 'Mnunuzi' : 'Wanunuzi tofauti'),
    countsExplanation:
      'Mzigo huhesabiwa mnunuzi anapothibitisha kwa namba iliyotumwa kwa SMS. Wanunuzi huhesabiwa kwa namba za simu.',
    badgesTitle: 'Maana ya beji',
    formatTrustedMeaning: (deliveryCount, damagedPercent) =>
      `Angalau mizigo ${deliveryCount} imepokelewa, na iliyoharibika haizidi asilimia ${damagedPercent}.`,
    verifiedMeaning:
      'Mkaguzi wa Kabidhi amehakiki namba ya NIDA, picha na leseni ya biashara ya muuzaji.',
    hasBadge: 'Muuzaji huyu anayo',
    lacksBadge: 'Muuzaji huyu hana',
    imageDescription: 'Mfuatano wa makabidhiano wa Kabidhi: muuzaji, msafirishaji na mnunuzi',
  },
  errors: {
    sellerNotFound: {
      title: 'Muuzaji hajapatikana',
      body: 'Hakuna muuzaji mwenye kiungo hiki. Huenda amebadili jina au amefunga akaunti, hivyo mwombe kiungo kipya.',
    },
    pageNotFound: {
      title: 'Ukurasa haujapatikana',
      body: 'Huenda kiungo hakijakamilika. Bado unaweza kutafuta mzigo kwa namba yake.',
    },
    rateLimited: {
      title: 'Majaribio yamezidi',
      formatBody: minuteCount =>
        `Namba nyingi zisizokuwepo zimejaribiwa kutoka mtandao wako. Jaribu tena baada ya dakika ${minuteCount}.`,
    },
    serverError: {
      title: 'Hitilafu imetokea',
      body: 'Tumeshindwa kufungua ukurasa huu. Rekodi ya mzigo wako haijaathirika. Jaribu tena baada ya muda mfupi.',
    },
    retry: 'Jaribu tena',
  },
};
