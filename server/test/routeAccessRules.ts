import {randomUUID} from 'node:crypto';

const UNAUTHORIZED = '401';
const NOT_FOUND = '404';
const SIGN_IN_REDIRECT = '303 /staff/sign-in';

/** Each rule holds a valid request, and the answers that the two callers must get. */
const open = (answer, body = undefined) => ({anonymous: answer, otherSeller: answer, body});
const ownData = (answer, body = undefined) => ({
  anonymous: UNAUTHORIZED,
  otherSeller: answer,
  body,
});
const ownerOnly = (body = undefined) => ({...ownData(NOT_FOUND, body), isOwnerOnly: true});
const otherCredentials = (body = undefined) => open(UNAUTHORIZED, body);
const staffOnly = open(SIGN_IN_REDIRECT);

/** The requests refer to the records of a first seller, who is neither caller. */
export function createAccessRules({parcel, challengeId, uploadKeys, notificationId, apiKeyId}) {
  const [selfieKey, licenceKey] = uploadKeys;
  return {
    'POST /auth/code': open('200', {phone: '0712 000 001'}),
    'POST /auth/verify': open('422', {phone: '0712 000 002', code: '000000'}),
    'POST /auth/refresh': otherCredentials({refreshToken: 'unknown'}),
    'POST /auth/sign-out': open('204', {refreshToken: 'unknown'}),
    'POST /webhooks/sms': otherCredentials({id: '1', from: parcel.buyerPhone, text: 'YES'}),
    'POST /webhooks/payments': otherCredentials({reference: 'ABC123'}),
    'GET /reputation/:handle': otherCredentials(),
    'GET /media/:key/files/:variant': open(NOT_FOUND),

    'GET /me': ownData('200'),
    'PATCH /me': ownData('200', {smsLanguage: 'sw'}),
    'DELETE /me': ownData('422', {code: '000000'}),
    'POST /me/deletion-code': ownData('200', {}),
    'GET /cities': ownData('200'),
    'GET /contacts': ownData('200'),
    'POST /media': ownData('400'),
    'GET /parcels': ownData('200'),
    'POST /parcels': ownData('409', {
      id: parcel.id,
      description: 'Honey',
      photoKeys: [selfieKey],
      buyerPhone: '0767 000 130',
      declaredValueTzs: 1000,
      destinationCity: 'Arusha',
      mode: 'self',
    }),
    'GET /export': ownData('200'),
    'GET /export/count': ownData('200'),
    'GET /notifications': ownData('200'),
    'GET /notifications/updates': ownData('200'),
    'POST /notifications/read-all': ownData('200', {throughId: notificationId}),
    'GET /plans': ownData('200'),
    'GET /plans/status': ownData(NOT_FOUND),
    'POST /plans/pay': ownData('200', {plan: 'business', payerPhone: '0767 000 130'}),
    'GET /api-keys': ownData('200'),
    'POST /api-keys': ownData('200', {id: randomUUID(), name: 'Website'}),
    'DELETE /api-keys/:id': {...ownData('204'), id: apiKeyId},
    'GET /verification': ownData('200'),
    'POST /verification': ownData('422', {
      hasConsented: true,
      idNumber: '19850214-11101-00001-22',
      selfieKey,
      licenceKey,
    }),

    'GET /media/:key/url': ownerOnly(),
    'POST /notifications/:id/read': {...ownerOnly(), id: notificationId},
    'GET /parcels/:id': ownerOnly(),
    'GET /parcels/:id/proof': ownerOnly(),
    'POST /parcels/:id/pin/send': ownerOnly({purpose: 'pickup'}),
    'POST /parcels/:id/pin/resend': ownerOnly({challengeId}),
    'POST /parcels/:id/pin/confirm': ownerOnly({
      challengeId,
      attemptId: randomUUID(),
      pin: '000000',
      photoKeys: [selfieKey],
    }),
    'POST /parcels/:id/carrier': ownerOnly({carrierPhone: '0688 000 014'}),
    'POST /parcels/:id/carrier/abandon': ownerOnly(),
    'POST /parcels/:id/office': ownerOnly({office: 'Buzuruga'}),
    'POST /parcels/:id/eta': ownerOnly({etaDate: '2027-01-15'}),
    'POST /parcels/:id/buyer-phone': ownerOnly({buyerPhone: '0767 000 130'}),
    'POST /parcels/:id/no-show': ownerOnly({reason: 'buyer_absent'}),
    'POST /parcels/:id/cancel-request': ownerOnly(),
    'POST /parcels/:id/disputes': ownerOnly({reason: 'Lost'}),
    'DELETE /parcels/:id': ownerOnly(),

    'GET /': open('200'),
    'GET /*': open(NOT_FOUND),
    'GET /p/:code': open('200'),
    'GET /p/:code/photos/:key': open(NOT_FOUND),
    'GET /s/:handle': open('200'),
    'GET /health': open('200'),
    'GET /privacy': open('200'),
    'GET /social-preview.png': open('200'),

    'GET /staff/sign-in': open('200'),
    'POST /staff/sign-in': open('403'),
    'POST /staff/sign-out': open('403'),
    'GET /staff/sign-in/code': staffOnly,
    'POST /staff/sign-in/code': staffOnly,
    'POST /staff/sign-in/resend': staffOnly,
    'GET /staff': staffOnly,
    'GET /staff/': staffOnly,
    'GET /staff/audit': staffOnly,
    'GET /staff/disputes': staffOnly,
    'POST /staff/disputes/:id/close': staffOnly,
    'POST /staff/disputes/:id/photos/:key/release': staffOnly,
    'POST /staff/disputes/:id/photos/:key/withdraw': staffOnly,
    'GET /staff/images/:key/:variant': staffOnly,
    'GET /staff/parcels': staffOnly,
    'GET /staff/parcels/:code': staffOnly,
    'GET /staff/parcels/:code/photos/:key': staffOnly,
    'GET /staff/verifications': staffOnly,
    'GET /staff/verifications/:id': staffOnly,
    'POST /staff/verifications/:id/approve': staffOnly,
    'POST /staff/verifications/:id/reject': staffOnly,
  };
}
