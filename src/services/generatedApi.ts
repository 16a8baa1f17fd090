import { api } from "./api";
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    sendSignInCode: build.mutation<
      SendSignInCodeApiResponse,
      SendSignInCodeApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/code`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    verifySignInCode: build.mutation<
      VerifySignInCodeApiResponse,
      VerifySignInCodeApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/verify`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    refreshTokens: build.mutation<
      RefreshTokensApiResponse,
      RefreshTokensApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/refresh`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
      query: (queryArg) => ({
        url: `/auth/sign-out`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    getSeller: build.query<GetSellerApiResponse, GetSellerApiArg>({
      query: () => ({ url: `/me` }),
    }),
    updateSeller: build.mutation<UpdateSellerApiResponse, UpdateSellerApiArg>({
      query: (queryArg) => ({
        url: `/me`,
        method: "PATCH",
        body: queryArg.sellerChanges,
      }),
    }),
    deleteAccount: build.mutation<
      DeleteAccountApiResponse,
      DeleteAccountApiArg
    >({
      query: (queryArg) => ({
        url: `/me`,
        method: "DELETE",
        body: queryArg.body,
      }),
    }),
    listCities: build.query<ListCitiesApiResponse, ListCitiesApiArg>({
      query: () => ({ url: `/cities` }),
    }),
    listContacts: build.query<ListContactsApiResponse, ListContactsApiArg>({
      query: () => ({ url: `/contacts` }),
    }),
    uploadMedia: build.mutation<UploadMediaApiResponse, UploadMediaApiArg>({
      query: (queryArg) => ({
        url: `/media`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    getMediaUrl: build.query<GetMediaUrlApiResponse, GetMediaUrlApiArg>({
      query: (queryArg) => ({
        url: `/media/${encodeURIComponent(String(queryArg.key))}/url`,
      }),
    }),
    registerParcel: build.mutation<
      RegisterParcelApiResponse,
      RegisterParcelApiArg
    >({
      query: (queryArg) => ({
        url: `/parcels`,
        method: "POST",
        body: queryArg.newParcel,
      }),
    }),
    listParcels: build.query<ListParcelsApiResponse, ListParcelsApiArg>({
      query: (queryArg) => ({
        url: `/parcels`,
        params: {
          status: queryArg.status,
          search: queryArg.search,
          cursor: queryArg.cursor,
        },
      }),
    }),
    getParcel: build.query<GetParcelApiResponse, GetParcelApiArg>({
      query: (queryArg) => ({
        url: `/parcels/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    deleteParcel: build.mutation<DeleteParcelApiResponse, DeleteParcelApiArg>({
      query: (queryArg) => ({
        url: `/parcels/${encodeURIComponent(String(queryArg.id))}`,
        method: "DELETE",
      }),
    }),
    sendPin: build.mutation<SendPinApiResponse, SendPinApiArg>({
      query: (queryArg) => ({
        url: `/parcels/${encodeURIComponent(String(queryArg.id))}/pin/send`,
        method: "POST",
        body: queryArg.pinRequest,
      }),
    }),
    resendPin: build.mutation<ResendPinApiResponse, ResendPinApiArg>({
      query: (queryArg) => ({
        url: `/parcels/${encodeURIComponent(String(queryArg.id))}/pin/resend`,
        method: "POST",
        body: queryArg.pinResendRequest,
      }),
    }),
    confirmPin: build.mutation<ConfirmPinApiResponse, ConfirmPinApiArg>({
      query: (queryArg) => ({
        url: `/parcels/${encodeURIComponent(String(queryArg.id))}/pin/confirm`,
        method: "POST",
        body: queryArg.pinConfirmation,
      }),
    }),
    changeCarrier: build.mutation<
      ChangeCarrierApiResponse,
      ChangeCarrierApiArg
    >({
      query: (queryArg) => ({
        url: `/parcels/${encodeURIComponent(String(queryArg.id))}/carrier`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    abandonCarrierChange: build.mutation<
      AbandonCarrierChangeApiResponse,
      AbandonCarrierChangeApiArg
    >({
      query: (queryArg) => ({
        url: `/parcels/${encodeURIComponent(String(queryArg.id))}/carrier/abandon`,
        method: "POST",
      }),
    }),
    changeOffice: build.mutation<ChangeOfficeApiResponse, ChangeOfficeApiArg>({
      query: (queryArg) => ({
        url: `/parcels/${encodeURIComponent(String(queryArg.id))}/office`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    changeEta: build.mutation<ChangeEtaApiResponse, ChangeEtaApiArg>({
      query: (queryArg) => ({
        url: `/parcels/${encodeURIComponent(String(queryArg.id))}/eta`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    changeBuyerPhone: build.mutation<
      ChangeBuyerPhoneApiResponse,
      ChangeBuyerPhoneApiArg
    >({
      query: (queryArg) => ({
        url: `/parcels/${encodeURIComponent(String(queryArg.id))}/buyer-phone`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    markNoShow: build.mutation<MarkNoShowApiResponse, MarkNoShowApiArg>({
      query: (queryArg) => ({
        url: `/parcels/${encodeURIComponent(String(queryArg.id))}/no-show`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    requestCancellation: build.mutation<
      RequestCancellationApiResponse,
      RequestCancellationApiArg
    >({
      query: (queryArg) => ({
        url: `/parcels/${encodeURIComponent(String(queryArg.id))}/cancel-request`,
        method: "POST",
      }),
    }),
    receiveSms: build.mutation<ReceiveSmsApiResponse, ReceiveSmsApiArg>({
      query: (queryArg) => ({
        url: `/webhooks/sms`,
        method: "POST",
        body: queryArg.body,
        params: {
          secret: queryArg.secret,
        },
      }),
    }),
    listNotifications: build.query<
      ListNotificationsApiResponse,
      ListNotificationsApiArg
    >({
      query: (queryArg) => ({
        url: `/notifications`,
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
    listNotificationUpdates: build.query<
      ListNotificationUpdatesApiResponse,
      ListNotificationUpdatesApiArg
    >({
      query: (queryArg) => ({
        url: `/notifications/updates`,
        params: {
          afterId: queryArg.afterId,
        },
      }),
    }),
    markNotificationRead: build.mutation<
      MarkNotificationReadApiResponse,
      MarkNotificationReadApiArg
    >({
      query: (queryArg) => ({
        url: `/notifications/${encodeURIComponent(String(queryArg.id))}/read`,
        method: "POST",
      }),
    }),
    markAllNotificationsRead: build.mutation<
      MarkAllNotificationsReadApiResponse,
      MarkAllNotificationsReadApiArg
    >({
      query: (queryArg) => ({
        url: `/notifications/read-all`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    getPlanOverview: build.query<
      GetPlanOverviewApiResponse,
      GetPlanOverviewApiArg
    >({
      query: () => ({ url: `/plans` }),
    }),
    startPayment: build.mutation<StartPaymentApiResponse, StartPaymentApiArg>({
      query: (queryArg) => ({
        url: `/plans/pay`,
        method: "POST",
        body: queryArg.paymentRequest,
      }),
    }),
    getLatestPayment: build.query<
      GetLatestPaymentApiResponse,
      GetLatestPaymentApiArg
    >({
      query: () => ({ url: `/plans/status` }),
    }),
    receivePaymentCallback: build.mutation<
      ReceivePaymentCallbackApiResponse,
      ReceivePaymentCallbackApiArg
    >({
      query: (queryArg) => ({
        url: `/webhooks/payments`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    listApiKeys: build.query<ListApiKeysApiResponse, ListApiKeysApiArg>({
      query: () => ({ url: `/api-keys` }),
    }),
    createApiKey: build.mutation<CreateApiKeyApiResponse, CreateApiKeyApiArg>({
      query: (queryArg) => ({
        url: `/api-keys`,
        method: "POST",
        body: queryArg.newApiKey,
      }),
    }),
    revokeApiKey: build.mutation<RevokeApiKeyApiResponse, RevokeApiKeyApiArg>({
      query: (queryArg) => ({
        url: `/api-keys/${encodeURIComponent(String(queryArg.id))}`,
        method: "DELETE",
      }),
    }),
    getReputation: build.query<GetReputationApiResponse, GetReputationApiArg>({
      query: (queryArg) => ({
        url: `/reputation/${encodeURIComponent(String(queryArg.handle))}`,
      }),
    }),
    getExportPage: build.query<GetExportPageApiResponse, GetExportPageApiArg>({
      query: (queryArg) => ({
        url: `/export`,
        params: {
          fromDate: queryArg.fromDate,
          toDate: queryArg.toDate,
          cursor: queryArg.cursor,
        },
      }),
    }),
    countExportRows: build.query<
      CountExportRowsApiResponse,
      CountExportRowsApiArg
    >({
      query: (queryArg) => ({
        url: `/export/count`,
        params: {
          fromDate: queryArg.fromDate,
          toDate: queryArg.toDate,
        },
      }),
    }),
    openDispute: build.mutation<OpenDisputeApiResponse, OpenDisputeApiArg>({
      query: (queryArg) => ({
        url: `/parcels/${encodeURIComponent(String(queryArg.id))}/disputes`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    getVerification: build.query<
      GetVerificationApiResponse,
      GetVerificationApiArg
    >({
      query: () => ({ url: `/verification` }),
    }),
    submitVerification: build.mutation<
      SubmitVerificationApiResponse,
      SubmitVerificationApiArg
    >({
      query: (queryArg) => ({
        url: `/verification`,
        method: "POST",
        body: queryArg.newVerification,
      }),
    }),
    sendDeletionCode: build.mutation<
      SendDeletionCodeApiResponse,
      SendDeletionCodeApiArg
    >({
      query: (queryArg) => ({
        url: `/me/deletion-code`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    getProof: build.query<GetProofApiResponse, GetProofApiArg>({
      query: (queryArg) => ({
        url: `/parcels/${encodeURIComponent(String(queryArg.id))}/proof`,
        params: {
          lang: queryArg.lang,
        },
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type SendSignInCodeApiResponse = /** status 200 Default Response */ {
  phone: string;
  resendInSeconds: number;
};
export type SendSignInCodeApiArg = {
  body: {
    /** A mobile number, as typed. */
    phone: string;
    language?: Language;
  };
};
export type VerifySignInCodeApiResponse =
  /** status 200 Default Response */ Tokens;
export type VerifySignInCodeApiArg = {
  body: {
    /** A mobile number, as typed. */
    phone: string;
    code: string;
  };
};
export type RefreshTokensApiResponse =
  /** status 200 Default Response */ Tokens;
export type RefreshTokensApiArg = {
  body: {
    refreshToken: string;
  };
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = {
  body: {
    refreshToken: string;
  };
};
export type GetSellerApiResponse = /** status 200 Default Response */ Seller;
export type GetSellerApiArg = void;
export type UpdateSellerApiResponse = /** status 200 Default Response */ Seller;
export type UpdateSellerApiArg = {
  sellerChanges: SellerChanges;
};
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = {
  body: {
    code: string;
  };
};
export type ListCitiesApiResponse = /** status 200 Default Response */ {
  items: City[];
};
export type ListCitiesApiArg = void;
export type ListContactsApiResponse = /** status 200 Default Response */ {
  items: Contact[];
};
export type ListContactsApiArg = void;
export type UploadMediaApiResponse = /** status 200 Default Response */ {
  key: string;
};
export type UploadMediaApiArg = {
  body: {
    /** JPEG, PNG or WebP; 10 MB and 50 megapixels at most. */
    file: Blob;
    source?: "camera" | "gallery";
    uploadId?: string;
  };
};
export type GetMediaUrlApiResponse = /** status 200 Default Response */ {
  url: string;
  thumbnailUrl: string;
  expiresInSeconds: number;
};
export type GetMediaUrlApiArg = {
  key: string;
};
export type RegisterParcelApiResponse =
  /** status 200 Default Response */ ParcelDetail;
export type RegisterParcelApiArg = {
  newParcel: NewParcel;
};
export type ListParcelsApiResponse =
  /** status 200 Default Response */ ParcelPage;
export type ListParcelsApiArg = {
  status?:
    | "registered"
    | "in_transit"
    | "delivered"
    | "cancelled"
    | "failed"
    | "needs_attention";
  /** A code, part of one, or its URL. */
  search?: string;
  cursor?: string;
};
export type GetParcelApiResponse =
  /** status 200 Default Response */ ParcelDetail;
export type GetParcelApiArg = {
  id: string;
};
export type DeleteParcelApiResponse = unknown;
export type DeleteParcelApiArg = {
  id: string;
};
export type SendPinApiResponse =
  /** status 200 Default Response */ PinChallenge;
export type SendPinApiArg = {
  id: string;
  pinRequest: PinRequest;
};
export type ResendPinApiResponse =
  /** status 200 Default Response */ PinChallenge;
export type ResendPinApiArg = {
  id: string;
  pinResendRequest: PinResendRequest;
};
export type ConfirmPinApiResponse =
  /** status 200 Default Response */ ParcelDetail;
export type ConfirmPinApiArg = {
  id: string;
  pinConfirmation: PinConfirmation;
};
export type ChangeCarrierApiResponse =
  /** status 200 Default Response */ ParcelDetail;
export type ChangeCarrierApiArg = {
  id: string;
  body: {
    /** A mobile number, as typed. */
    carrierPhone: string;
    carrierName?: string;
  };
};
export type AbandonCarrierChangeApiResponse =
  /** status 200 Default Response */ ParcelDetail;
export type AbandonCarrierChangeApiArg = {
  id: string;
};
export type ChangeOfficeApiResponse =
  /** status 200 Default Response */ ParcelDetail;
export type ChangeOfficeApiArg = {
  id: string;
  body: {
    office: string;
  };
};
export type ChangeEtaApiResponse =
  /** status 200 Default Response */ ParcelDetail;
export type ChangeEtaApiArg = {
  id: string;
  body: {
    etaDate: string;
  };
};
export type ChangeBuyerPhoneApiResponse =
  /** status 200 Default Response */ ParcelDetail;
export type ChangeBuyerPhoneApiArg = {
  id: string;
  body: {
    /** A mobile number, as typed. */
    buyerPhone: string;
  };
};
export type MarkNoShowApiResponse =
  /** status 200 Default Response */ ParcelDetail;
export type MarkNoShowApiArg = {
  id: string;
  body: {
    reason: NoShowReason;
  };
};
export type RequestCancellationApiResponse =
  /** status 200 Default Response */ ParcelDetail;
export type RequestCancellationApiArg = {
  id: string;
};
export type ReceiveSmsApiResponse = /** status 200 Default Response */ {
  received: boolean;
};
export type ReceiveSmsApiArg = {
  secret?: string;
  body: {
    id: string | number;
    from: string | number;
    text: string;
  };
};
export type ListNotificationsApiResponse =
  /** status 200 Default Response */ InboxPage;
export type ListNotificationsApiArg = {
  cursor?: string;
};
export type ListNotificationUpdatesApiResponse =
  /** status 200 Default Response */ InboxUpdates;
export type ListNotificationUpdatesApiArg = {
  afterId?: number;
};
export type MarkNotificationReadApiResponse =
  /** status 200 Default Response */ UnreadCount;
export type MarkNotificationReadApiArg = {
  id: number;
};
export type MarkAllNotificationsReadApiResponse =
  /** status 200 Default Response */ UnreadCount;
export type MarkAllNotificationsReadApiArg = {
  body: {
    throughId: number;
  };
};
export type GetPlanOverviewApiResponse =
  /** status 200 Default Response */ PlanOverview;
export type GetPlanOverviewApiArg = void;
export type StartPaymentApiResponse =
  /** status 200 Default Response */ Payment;
export type StartPaymentApiArg = {
  paymentRequest: PaymentRequest;
};
export type GetLatestPaymentApiResponse =
  /** status 200 Default Response */ Payment;
export type GetLatestPaymentApiArg = void;
export type ReceivePaymentCallbackApiResponse = unknown;
export type ReceivePaymentCallbackApiArg = {
  body: {
    reference: string;
  };
};
export type ListApiKeysApiResponse =
  /** status 200 Default Response */ ApiKeyList;
export type ListApiKeysApiArg = void;
export type CreateApiKeyApiResponse =
  /** status 200 Default Response */ CreatedApiKey;
export type CreateApiKeyApiArg = {
  newApiKey: NewApiKey;
};
export type RevokeApiKeyApiResponse = unknown;
export type RevokeApiKeyApiArg = {
  id: string;
};
export type GetReputationApiResponse =
  /** status 200 Default Response */ Reputation;
export type GetReputationApiArg = {
  handle: string;
};
export type GetExportPageApiResponse =
  /** status 200 Default Response */ ExportPage;
export type GetExportPageApiArg = {
  fromDate?: string;
  toDate?: string;
  cursor?: string;
};
export type CountExportRowsApiResponse =
  /** status 200 Default Response */ ExportCount;
export type CountExportRowsApiArg = {
  fromDate?: string;
  toDate?: string;
};
export type OpenDisputeApiResponse =
  /** status 200 Default Response */ ParcelDetail;
export type OpenDisputeApiArg = {
  id: string;
  body: {
    reason: string;
  };
};
export type GetVerificationApiResponse =
  /** status 200 Default Response */ Verification;
export type GetVerificationApiArg = void;
export type SubmitVerificationApiResponse =
  /** status 200 Default Response */ Verification;
export type SubmitVerificationApiArg = {
  newVerification: NewVerification;
};
export type SendDeletionCodeApiResponse = /** status 200 Default Response */ {
  resendInSeconds: number;
};
export type SendDeletionCodeApiArg = {
  body: {
    language?: Language;
  };
};
export type GetProofApiResponse = /** status 200 An A4 document. */ Blob;
export type GetProofApiArg = {
  lang?: "en" | "sw";
  id: string;
};
export type ErrorCode =
  | "validation_failed"
  | "payload_too_large"
  | "unauthorized"
  | "not_found"
  | "rate_limited"
  | "internal_error"
  | "service_unavailable"
  | "text_required"
  | "text_too_long"
  | "phone_invalid"
  | "phone_too_short"
  | "phone_too_long"
  | "phone_landline"
  | "phone_foreign"
  | "buyer_is_seller"
  | "carrier_is_seller"
  | "carrier_is_buyer"
  | "city_invalid"
  | "eta_in_past"
  | "date_range_invalid"
  | "code_wrong"
  | "code_expired"
  | "code_locked"
  | "code_limit_reached"
  | "sms_failed"
  | "handle_invalid"
  | "handle_reserved"
  | "handle_taken"
  | "handle_limit_reached"
  | "profile_incomplete"
  | "media_not_found"
  | "media_not_image"
  | "media_corrupt"
  | "media_too_large"
  | "media_too_many_pixels"
  | "media_limit_reached"
  | "quota_reached"
  | "parcel_id_taken"
  | "action_not_available"
  | "change_limit_reached"
  | "carrier_change_pending"
  | "buyer_phone_already_changed"
  | "buyer_phone_locked"
  | "cancel_request_open"
  | "cancel_limit_reached"
  | "eta_required"
  | "no_show_too_early"
  | "dispute_open"
  | "carrier_phone_required"
  | "pin_wrong"
  | "pin_locked"
  | "pin_expired"
  | "pin_not_active"
  | "pin_resend_too_early"
  | "pin_resend_limit_reached"
  | "pin_limit_reached"
  | "condition_required"
  | "note_required"
  | "plan_not_offered"
  | "business_plan_required"
  | "api_key_limit_reached"
  | "id_number_length"
  | "id_number_date"
  | "verification_exists";
export type ApiError = {
  code: ErrorCode;
  /** For developers. Clients translate `code`. */
  message: string;
  /** The request property at fault. */
  field?: string;
  maxLength?: number;
  attemptsLeft?: number;
  retryAfterSeconds?: number;
  missingKeys?: string[];
};
export type Language = "en" | "sw";
export type Tokens = {
  accessToken: string;
  /** Valid until its successor is first used. */
  refreshToken: string;
};
export type Plan = "free" | "pro" | "business";
export type Quota = {
  limit: number;
  used: number;
  remaining: number;
  resetDate: string | null;
};
export type VerificationState = "none" | "pending" | "verified" | "rejected";
export type Seller = {
  id: string;
  phone: string;
  displayName: string | null;
  /** Null until the profile is set up. */
  handle: string | null;
  city: string | null;
  publicUrl: string | null;
  smsLanguage: Language;
  plan: Plan;
  planExpiresAt: string | null;
  quota: Quota;
  confirmedDeliveries: number;
  damagedDeliveries: number;
  trusted: boolean;
  /** Intact deliveries needed for the badge. */
  deliveriesToTrusted: number;
  verification: VerificationState;
  unreadNotificationCount: number;
  createdAt: string;
};
export type SellerChanges = {
  displayName?: string;
  handle?: string;
  /** A listed city, an alias or any town. */
  city?: string;
  smsLanguage?: Language;
};
export type City = {
  prefix: string;
  name: string;
  region: string;
  aliases: string[];
};
export type Contact = {
  phone: string;
  label: string | null;
};
export type ParcelMode = "carrier" | "self";
export type ParcelStatus =
  "registered" | "in_transit" | "delivered" | "cancelled" | "failed";
export type CustodyState = "with_seller" | "with_carrier" | "with_buyer";
export type EventType =
  | "registered"
  | "pickup_confirmed"
  | "collection_confirmed"
  | "pin_wrong"
  | "pin_resent"
  | "sms_failed"
  | "carrier_change_started"
  | "carrier_change_abandoned"
  | "carrier_changed"
  | "office_changed"
  | "eta_changed"
  | "buyer_phone_changed"
  | "cancel_requested"
  | "cancel_confirmed"
  | "cancel_denied"
  | "cancel_expired"
  | "no_show"
  | "dispute_opened"
  | "problem_reported"
  | "dispute_closed";
export type CustodyNode = {
  role: "seller" | "carrier" | "buyer";
  state: "confirmed" | "pending" | "broken";
  at: string | null;
  phoneMasked: string | null;
};
export type ParcelAction =
  | "confirm_pickup"
  | "confirm_carrier_change"
  | "confirm_collection"
  | "change_carrier"
  | "abandon_carrier_change"
  | "change_office"
  | "change_eta"
  | "change_buyer_phone"
  | "request_cancel"
  | "mark_no_show"
  | "share_proof"
  | "open_dispute"
  | "delete";
export type PinPurpose = "pickup" | "collection" | "carrier_change";
export type Condition = "intact" | "damaged";
export type NoShowReason = "buyer_absent" | "carrier_absent" | "parcel_lost";
export type DisputeParty = "seller" | "buyer" | "carrier";
export type DisputeOutcome =
  | "delivery_confirmed"
  | "not_delivered"
  | "damaged_in_transit"
  | "settled"
  | "inconclusive";
export type EventData = {
  purpose?: PinPurpose;
  /** pin_wrong: 1 to pinAttemptLimit. */
  attemptNumber?: number;
  /** pin_resent: 1 to pinResendLimit. */
  resendNumber?: number;
  /** pickup_confirmed and carrier_changed. */
  waybillNumber?: string;
  condition?: Condition;
  /** collection_confirmed, problem_reported and dispute_*. */
  note?: string;
  /** A masked phone, office or date; absent if blank. */
  oldValue?: string;
  /** A masked phone, office or date. */
  newValue?: string;
  /** Changes used, if this event used one. */
  changeCount?: number;
  /** carrier_changed: confirmed by the carrier's PIN. */
  isHandover?: boolean;
  reason?: NoShowReason;
  openedBy?: DisputeParty;
  reportedBy?: DisputeParty;
  outcome?: DisputeOutcome;
};
export type ParcelEvent = {
  id: number;
  type: EventType;
  at: string;
  actorPhoneMasked: string | null;
  photoKeys: string[];
  data: EventData;
};
export type ParcelDetail = {
  id: string;
  code: string;
  description: string;
  photoKeys: string[];
  buyerPhoneMasked: string;
  destinationCity: string;
  mode: ParcelMode;
  status: ParcelStatus;
  condition: ("intact" | "damaged" | null) | null;
  noShowReason:
    ("buyer_absent" | "carrier_absent" | "parcel_lost" | null) | null;
  custodyState: CustodyState;
  attentionReason:
    | (
        | "sms_failed"
        | "cancel_pending"
        | "carrier_change_pending"
        | "past_eta"
        | null
      )
    | null;
  lastEventType: EventType;
  lastEventAt: string;
  publicUrl: string;
  buyerPhone: string;
  buyerName: string | null;
  declaredValueTzs: number;
  carrierPhone: string | null;
  pendingCarrierPhone: string | null;
  office: string | null;
  waybillNumber: string | null;
  etaDate: string | null;
  noShowAvailableDate: string | null;
  changeCount: number;
  changeLimit: number;
  pinAttemptLimit: number;
  pinResendLimit: number;
  cancelRequestExpiresInSeconds: number | null;
  hasOpenDispute: boolean;
  custodyChain: CustodyNode[];
  availableActions: ParcelAction[];
  blockedActions: {
    action: ParcelAction;
    reason: ErrorCode;
  }[];
  /** Oldest first. */
  events: ParcelEvent[];
  createdAt: string;
};
export type NewParcel = {
  id: string;
  description: string;
  photoKeys: string[];
  /** A mobile number, as typed. */
  buyerPhone: string;
  buyerName?: string;
  declaredValueTzs: number;
  /** A listed city, an alias or any town. */
  destinationCity: string;
  mode: ParcelMode;
  /** A mobile number, as typed. */
  carrierPhone?: string;
  carrierName?: string;
  office?: string;
  etaDate?: string;
};
export type ParcelSummary = {
  id: string;
  code: string;
  description: string;
  photoKeys: string[];
  buyerPhoneMasked: string;
  destinationCity: string;
  mode: ParcelMode;
  status: ParcelStatus;
  condition: ("intact" | "damaged" | null) | null;
  noShowReason:
    ("buyer_absent" | "carrier_absent" | "parcel_lost" | null) | null;
  custodyState: CustodyState;
  attentionReason:
    | (
        | "sms_failed"
        | "cancel_pending"
        | "carrier_change_pending"
        | "past_eta"
        | null
      )
    | null;
  lastEventType: EventType;
  lastEventAt: string;
};
export type ParcelPage = {
  items: ParcelSummary[];
  nextCursor: string | null;
  /** On the first page only. Counts all parcels, whatever the filter. */
  statusCounts?: {
    registered: number;
    in_transit: number;
    delivered: number;
    cancelled: number;
    failed: number;
    needs_attention: number;
  };
};
export type ChallengeState =
  "sending" | "sent" | "failed" | "locked" | "expired" | "verified";
export type PinChallenge = {
  challengeId: string;
  purpose: PinPurpose;
  recipientPhone: string;
  state: ChallengeState;
  attemptLimit: number;
  attemptsLeft: number;
  resendCount: number;
  resendsLeft: number;
  expiresInSeconds: number;
  /** Until a resend or, when resendsLeft is 0, until a new challenge can start. */
  nextSendInSeconds: number;
};
export type PinRequest = {
  purpose: PinPurpose;
  /** Used if the parcel has no carrier. */
  carrierPhone?: string;
};
export type PinResendRequest = {
  challengeId: string;
  /** resendCount + 1. Repeating a number returns the challenge and sends nothing. */
  resendNumber?: number;
};
export type PinConfirmation = {
  challengeId: string;
  attemptId: string;
  pin: string;
  photoKeys: string[];
  waybillNumber?: string;
  condition?: Condition;
  note?: string;
};
export type NotificationKind =
  | "cancel_confirmed"
  | "cancel_denied"
  | "cancel_expired"
  | "pin_expired"
  | "sms_failed"
  | "quota_warning"
  | "quota_reached"
  | "plan_activated"
  | "plan_expiring"
  | "plan_expired"
  | "payment_failed"
  | "trusted_earned"
  | "dispute_opened"
  | "dispute_closed"
  | "verification_approved"
  | "verification_rejected";
export type InboxItem = {
  id: number;
  kind: NotificationKind;
  data: {
    parcelCode?: string;
    purpose?: PinPurpose;
    plan?: Plan;
    remainingCount?: number;
    date?: string;
    openedBy?: DisputeParty;
    outcome?: DisputeOutcome;
  };
  targetParcelId: string | null;
  read: boolean;
  createdAt: string;
};
export type InboxPage = {
  /** Newest first. */
  items: InboxItem[];
  nextCursor: string | null;
  unreadCount: number;
};
export type InboxUpdates = {
  /** Up to 20 after afterId, newest first. */
  items: InboxItem[];
  /** The afterId of the next request. */
  latestId: number;
  unreadCount: number;
};
export type UnreadCount = {
  unreadCount: number;
};
export type PaidPlan = "pro" | "business";
export type PlanOffer = {
  plan: PaidPlan;
  kind: "new" | "renewal" | "upgrade" | "after_expiry";
  priceTzs: number;
  periodDays: number;
  parcelsPerMonth: number;
  pinsPerHour: number;
  hasReputationApi: boolean;
  /** The days of the current plan that are lost. */
  forfeitedDays: number;
  /** The expiry after payment. */
  expiresAt: string;
  /** This month's quota left after payment. */
  remainingParcels: number;
};
export type Payment = {
  id: string;
  plan: PaidPlan;
  payerPhone: string;
  amountTzs: number;
  reference: string;
  state: "pending" | "paid" | "failed";
  failureReason:
    ("rejected" | "declined" | "wrong_amount" | "unconfirmed" | null) | null;
  /** Until another payment can start; 0 when it can. */
  retryInSeconds: number;
  periodStart: string | null;
  periodEnd: string | null;
  createdAt: string;
};
export type PlanOverview = {
  plan: Plan;
  expiresAt: string | null;
  daysLeft: number | null;
  isExpiring: boolean;
  /** Paid Pro days that start after expiresAt. */
  deferredProDays: number;
  quota: Quota;
  isQuotaLow: boolean;
  offers: PlanOffer[];
  suggestedPlan: PaidPlan;
  /** The latest 50, newest first. */
  payments: Payment[];
  /** The email address or phone number for refunds. */
  supportContact: string;
};
export type PaymentRequest = {
  plan: PaidPlan;
  /** A mobile number, as typed. */
  payerPhone: string;
};
export type ApiKey = {
  id: string;
  name: string;
  /** The last 4 characters of the secret. */
  secretSuffix: string;
  createdAt: string;
  lastUsedAt: string | null;
};
export type ApiKeyList = {
  items: ApiKey[];
  /** False without an active Business plan. */
  isEnabled: boolean;
  keyLimit: number;
  requestsPerMinute: number;
  /** The URL of the seller's own reputation. */
  endpointUrl: string;
};
export type CreatedApiKey = {
  id: string;
  name: string;
  /** Returned only here; the server stores a hash. */
  secret: string;
};
export type NewApiKey = {
  id: string;
  name: string;
};
export type Reputation = {
  /** The current handle, also when a former one was requested. */
  handle: string;
  city: string;
  /** At least 20 deliveries, at most 10% of them damaged. */
  trusted: boolean;
  /** A reviewer approved the seller's identity. */
  verified: boolean;
  /** Parcels confirmed by the buyer's PIN. */
  confirmedDeliveries: number;
  /** Buyer phone numbers among those deliveries. */
  distinctBuyers: number;
  memberSince: string;
  publicUrl: string;
};
export type ExportRow = {
  code: string;
  status: ParcelStatus;
  condition: ("intact" | "damaged" | null) | null;
  description: string;
  buyerName: string | null;
  buyerPhone: string;
  declaredValueTzs: number;
  destinationCity: string;
  mode: ParcelMode;
  carrierPhone: string | null;
  office: string | null;
  waybillNumber: string | null;
  etaDate: string | null;
  noShowReason:
    ("buyer_absent" | "carrier_absent" | "parcel_lost" | null) | null;
  damageNote: string | null;
  changeCount: number;
  publicUrl: string;
  /** Oldest first. */
  events: {
    type: EventType;
    at: string;
  }[];
};
export type ExportPage = {
  /** In registration order. */
  items: ExportRow[];
  nextCursor: string | null;
};
export type ExportCount = {
  rowCount: number;
};
export type Verification = {
  state: VerificationState;
  /** The reviewer's reason for a rejection. */
  reason: string | null;
  submittedAt: string | null;
  reviewedAt: string | null;
  /** Counted from reviewedAt. */
  imageRetentionDays: number;
};
export type NewVerification = {
  hasConsented: true;
  /** A NIDA number, as typed. */
  idNumber: string;
  selfieKey: string;
  licenceKey: string;
};
export const {
  useSendSignInCodeMutation,
  useVerifySignInCodeMutation,
  useRefreshTokensMutation,
  useSignOutMutation,
  useGetSellerQuery,
  useLazyGetSellerQuery,
  useUpdateSellerMutation,
  useDeleteAccountMutation,
  useListCitiesQuery,
  useLazyListCitiesQuery,
  useListContactsQuery,
  useLazyListContactsQuery,
  useUploadMediaMutation,
  useGetMediaUrlQuery,
  useLazyGetMediaUrlQuery,
  useRegisterParcelMutation,
  useListParcelsQuery,
  useLazyListParcelsQuery,
  useGetParcelQuery,
  useLazyGetParcelQuery,
  useDeleteParcelMutation,
  useSendPinMutation,
  useResendPinMutation,
  useConfirmPinMutation,
  useChangeCarrierMutation,
  useAbandonCarrierChangeMutation,
  useChangeOfficeMutation,
  useChangeEtaMutation,
  useChangeBuyerPhoneMutation,
  useMarkNoShowMutation,
  useRequestCancellationMutation,
  useReceiveSmsMutation,
  useListNotificationsQuery,
  useLazyListNotificationsQuery,
  useListNotificationUpdatesQuery,
  useLazyListNotificationUpdatesQuery,
  useMarkNotificationReadMutation,
  useMarkAllNotificationsReadMutation,
  useGetPlanOverviewQuery,
  useLazyGetPlanOverviewQuery,
  useStartPaymentMutation,
  useGetLatestPaymentQuery,
  useLazyGetLatestPaymentQuery,
  useReceivePaymentCallbackMutation,
  useListApiKeysQuery,
  useLazyListApiKeysQuery,
  useCreateApiKeyMutation,
  useRevokeApiKeyMutation,
  useGetReputationQuery,
  useLazyGetReputationQuery,
  useGetExportPageQuery,
  useLazyGetExportPageQuery,
  useCountExportRowsQuery,
  useLazyCountExportRowsQuery,
  useOpenDisputeMutation,
  useGetVerificationQuery,
  useLazyGetVerificationQuery,
  useSubmitVerificationMutation,
  useSendDeletionCodeMutation,
  useGetProofQuery,
  useLazyGetProofQuery,
} = injectedRtkApi;
