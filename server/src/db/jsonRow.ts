import {sql, type Column, type InferColumnsDataTypes} from 'drizzle-orm';

/**
 * Selects `columns` as one JSON value. For a frequent query with many fields, JSON.parse costs
 * less than the driver's and Drizzle's decoding of each field.
 */
export function selectJsonRow<Columns extends Record<string, Column>>(columns: Columns) {
  const entries = Object.entries(columns);
  const fields = entries.map(([name, column]) => sql`${column} as ${sql.identifier(name)}`);
  const instantNames = entries
    .filter(([, {dataType}]) => dataType === 'date')
    .map(([name]) => name);
  return sql`(select to_json(fields) from (select ${sql.join(fields, sql`, `)}) as fields)`.mapWith(
    (row): InferColumnsDataTypes<Columns> => {
      for (const name of instantNames) row[name] &&= new Date(row[name]);
      return row;
    },
  );
}
