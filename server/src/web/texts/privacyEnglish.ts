import {retention} from './retention.ts';

export const privacyEnglish = {
  title: 'Privacy notice',
  introduction:
    'Kabidhi keeps what is needed to prove who held a parcel. This page says what that is, who can see it, and for how long.',
  formatOperator: (name: string) => `Kabidhi is run by ${name}, who is responsible for your data.`,
  contact: 'Questions or requests about your data:',
  sections: {
    public: {
      title: 'What anyone can see',
      items: [
        "With a parcel's code: its destination town, status, condition, the type and time of each event, and the seller's handle and badges.",
        "On a seller's page, and through our reputation API: the handle, city, badges, counts of deliveries and buyers, and when they joined.",
        'A photo is public only if a reviewer releases it during a dispute, and only until that dispute is closed. Phone numbers, notes and values are not shown.',
      ],
    },
    sellers: {
      title: 'If you are a seller',
      items: [
        'Until you delete your account, we keep your phone number, name, handle, city, inbox, the numbers and names that you enter, and each parcel with its description, value, photos, notes and history.',
        `We remove location and camera details from every photo. A photo that you upload but do not use is deleted after ${retention.unattachedUploadDays} days.`,
        'For a plan payment we keep the amount, date, reference and paying number. We never see your mobile money PIN.',
        `Sign-in codes are stored only in scrambled form, and are deleted ${retention.signInCodeHours} hours after your last attempt. A sign-in ends after ${retention.idleSessionDays} days without use.`,
        "The app never reads your phone's contacts or location. Signing out clears its parcels, drafts and photos from your phone.",
      ],
    },
    recipients: {
      title: 'If you are a buyer or carrier',
      items: [
        'The seller gives us your phone number, and sometimes your name, so that we can text you about their parcel. We keep them until the seller deletes their account. PINs are stored only in scrambled form.',
        "When you report a problem, your message becomes part of the parcel's history. The seller and our reviewers can read it. We keep your number with the dispute until it is closed, to send you the outcome.",
        `A cancellation request and its reply code are deleted ${retention.cancelRequestDays} days after it expires. Your answer stays in the history.`,
        `An SMS to you is deleted once it is sent, or after ${retention.queuedSmsHours} hours if it cannot be. A scrambled record of each SMS from you is kept for ${retention.smsReceiptDays} days, so that it counts only once.`,
      ],
    },
    verification: {
      title: 'If you verify your identity',
      items: [
        'Verification is optional, and we ask for your consent first.',
        `Your selfie and licence photo are deleted ${retention.verificationImageDays} days after the review, or sooner if you submit again.`,
        'Your national ID number is stored encrypted until you submit again or delete your account. Reviewers can see it only while your request is waiting.',
      ],
    },
    access: {
      title: 'Who else sees your data',
      items: [
        'Kabidhi reviewers can open parcels, photos and identity documents. Each view goes into a permanent audit log, which holds no phone numbers, notes or names of sellers, buyers or carriers.',
        "A seller can share a parcel's proof, with its photos, notes and partly hidden numbers, and can export their own parcels with full numbers.",
        'Our SMS provider receives each message and its number. Our payment provider receives the paying number and the amount.',
        'If the app crashes, Firebase Crashlytics, a Google service, receives where in the code it happened, the phone model and an installation identifier. We attach no names, numbers or parcel details.',
        'These public pages set no cookies and use no trackers.',
      ],
    },
    deletion: {
      title: 'When a seller deletes their account',
      items: [
        'Their phone number, name, contacts, inbox, identity documents, notes and photos are erased, and so are the numbers of their buyers and carriers. Parcels with no handover are deleted.',
        'Other parcels keep their code, destination, declared value, status, and event types and times, so their public pages still open.',
        'An open dispute keeps its photos and the numbers of those who reported a problem until it is closed.',
        'Payment amounts, dates and references stay, without the paying number.',
        'A scrambled form of the phone number and each handle stays, so that the free parcels do not reset and nobody else can take the name.',
      ],
    },
    backups: {
      title: 'Backups',
      items: [
        'Anything that is deleted can remain in our backups until they are replaced. Backups are used only to restore the service after a failure.',
      ],
    },
  },
};
