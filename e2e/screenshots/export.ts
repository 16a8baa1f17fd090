import {createExportRow} from '../../test/planFixtures';
import {expect, test} from '../support/fixtures';
import {matchPath, stubResponse} from '../support/stubResponse';

test('export', async ({app, server, capture}) => {
  await stubResponse(app, server, '/export/count', {rowCount: 1240});
  await app.goto('/account/export');
  await expect(app.getByText('1,240 parcels')).toBeVisible();
  await capture('01-this-month');

  await app.getByRole('radio', {name: 'Choose dates'}).click();
  await expect(app.getByText('1,240 parcels')).toBeVisible();
  await capture('02-custom');

  await stubResponse(app, server, '/export', {
    items: Array(500).fill(createExportRow()),
    nextCursor: '500',
  });
  const heldRoutes = [];
  await app.route(/cursor=500/, route => {
    heldRoutes.push(route);
  });
  await app.getByRole('button', {name: 'Export and share'}).click();
  await expect(app.getByText('500 of 1,240 parcels')).toBeVisible();
  await capture('03-progress');

  await heldRoutes[0].abort();
  await expect(app.getByRole('alert')).toBeVisible();
  await capture('04-interrupted');
});

test('no rows', async ({app, server, capture}) => {
  await app.goto('/account/export');
  await expect(app.getByText('No parcels in these dates')).toBeVisible();
  await capture('05-empty');

  await app.getByRole('radio', {name: 'All', exact: true}).click();
  await expect(app.getByText('Nothing to export yet')).toBeVisible();
  await capture('06-empty-account');

  await app.route(matchPath(server, '/export/count'), () => {});
  await app.getByRole('radio', {name: 'Last month'}).click();
  await capture('07-loading');

  await app.route(matchPath(server, '/export/count'), route => route.abort());
  await app.reload();
  await expect(app.getByText("Can't reach server")).toBeVisible();
  await capture('08-unreachable');
});
