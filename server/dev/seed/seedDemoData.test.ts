import {expect, test} from 'vitest';
import {createTestServer, START_TIME} from '../../test/support/testServer.ts';
import {events, eventTypeEnum, parcels, parcelStatusEnum} from '../../src/db/schema/parcels.ts';
import {seedDemoData} from './seedDemoData.ts';

const server = await createTestServer();

test(
  'the demo data has every status and event type, all in the past',
  {timeout: 120_000},
  async () => {
    await seedDemoData(server.dependencies);

    const parcelRows = await server.database.select().from(parcels);
    const eventRows = await server.database.select().from(events);
    expect(new Set(parcelRows.map(({status}) => status))).toEqual(
      new Set(parcelStatusEnum.enumValues),
    );
    expect(new Set(eventRows.map(({type}) => type))).toEqual(new Set(eventTypeEnum.enumValues));
    expect(eventRows.filter(({at}) => at > START_TIME)).toEqual([]);
  },
);
