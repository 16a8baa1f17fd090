import {Type} from 'typebox';
import type {RoutePlugin} from '../../dependencies.ts';
import {CalendarDate, defineBody, IdParams, NoContent, PhoneInput} from '../../lib/schemas.ts';
import {NoShowReasonSchema, OfficeInput, ParcelDetailSchema} from '../parcels/parcelSchemas.ts';
import type {ParcelReference} from '../parcels/parcelStore.ts';
import {toParcelDetail} from '../parcels/parcelViews.ts';
import {changeBuyerPhone} from './changeBuyerPhone.ts';
import {abandonCarrierChange, changeCarrier} from './changeCarrier.ts';
import {changeEta} from './changeEta.ts';
import {changeOffice} from './changeOffice.ts';
import {deleteParcel} from './deleteParcel.ts';
import {markNoShow} from './markNoShow.ts';

const parcelSchema = {params: IdParams, response: {200: ParcelDetailSchema}};
const CarrierBody = defineBody({
  carrierPhone: PhoneInput,
  carrierName: Type.Optional(Type.String({maxLength: 40})),
});
const OfficeBody = defineBody({office: OfficeInput});
const EtaBody = defineBody({etaDate: CalendarDate});
const BuyerPhoneBody = defineBody({buyerPhone: PhoneInput});
const NoShowBody = defineBody({reason: NoShowReasonSchema});

function getReference(request: {sellerId: string; params: {id: string}}): ParcelReference {
  return {sellerId: request.sellerId, parcelId: request.params.id};
}

export const changeRoutes: RoutePlugin = async (app, dependencies) => {
  const {config} = dependencies;

  app.post(
    '/parcels/:id/carrier',
    {schema: {...parcelSchema, operationId: 'changeCarrier', body: CarrierBody}},
    async request =>
      toParcelDetail(
        config,
        await changeCarrier(dependencies, getReference(request), request.body),
      ),
  );

  app.post(
    '/parcels/:id/carrier/abandon',
    {schema: {...parcelSchema, operationId: 'abandonCarrierChange'}},
    async request =>
      toParcelDetail(config, await abandonCarrierChange(dependencies, getReference(request))),
  );

  app.post(
    '/parcels/:id/office',
    {schema: {...parcelSchema, operationId: 'changeOffice', body: OfficeBody}},
    async request =>
      toParcelDetail(config, await changeOffice(dependencies, getReference(request), request.body)),
  );

  app.post(
    '/parcels/:id/eta',
    {schema: {...parcelSchema, operationId: 'changeEta', body: EtaBody}},
    async request =>
      toParcelDetail(config, await changeEta(dependencies, getReference(request), request.body)),
  );

  app.post(
    '/parcels/:id/buyer-phone',
    {schema: {...parcelSchema, operationId: 'changeBuyerPhone', body: BuyerPhoneBody}},
    async request =>
      toParcelDetail(
        config,
        await changeBuyerPhone(dependencies, getReference(request), request.body),
      ),
  );

  app.post(
    '/parcels/:id/no-show',
    {schema: {...parcelSchema, operationId: 'markNoShow', body: NoShowBody}},
    async request =>
      toParcelDetail(config, await markNoShow(dependencies, getReference(request), request.body)),
  );

  app.delete(
    '/parcels/:id',
    {schema: {operationId: 'deleteParcel', params: IdParams, response: {204: NoContent}}},
    async (request, reply) => {
      await deleteParcel(dependencies, getReference(request));
      return reply.status(204).send(null);
    },
  );
};
