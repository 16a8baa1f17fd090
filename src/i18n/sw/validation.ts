import type {validation as english} from '../en/validation';

export const validation: typeof english = {
  required: 'Jaza sehemu hii.',
  tooLong: 'Tumia herufi zisizozidi {{max}}.',
  phone: {
    empty: 'Weka namba ya simu.',
    invalidCharacters: 'Tumia tarakimu pekee, kama 0712 345 678.',
    foreign: 'Tumia namba ya Tanzania (+255).',
    notMobile: 'Tumia namba ya mkononi inayoanza na 06 au 07. Simu ya mezani haipokei SMS.',
    tooShort: 'Namba hii ni fupi. Inahitaji tarakimu 10, kama 0712 345 678.',
    tooLong: 'Namba hii ni ndefu. Inahitaji tarakimu 10, kama 0712 345 678.',
  },
  amount: {
    empty: 'Weka thamani.',
    invalid: 'Tumia tarakimu pekee, kama 25,000.',
    fractional: 'Tumia shilingi kamili, kama 25,000.',
    tooSmall: 'Thamani iwe angalau TSh 1.',
    tooLarge: 'Thamani ya juu kabisa ni TSh 50,000,000.',
  },
};
